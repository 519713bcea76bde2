import { i18n } from '@/providers/text';
import { Problem } from '@bahi/core/problems';
import { describeCode, describeError } from '@bahi/i18n';

import type { FieldError, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

const REFUSED = 'refused';

/** A schema's message is a problem code. A refusal is in words already, with its details. */
export function errorText(error: Partial<FieldError> | undefined): string | undefined {
  if (!error) return undefined;
  return error.type === REFUSED ? error.message : describeCode(i18n, error.message ?? '');
}

function isFieldOf<Values extends FieldValues>(
  values: Values,
  name: unknown,
): name is FieldPath<Values> {
  return typeof name === 'string' && name in values;
}

/**
 * Checks and saves a form. A refusal of something that the person changed goes beside that field.
 * Any other failure is thrown on, since its field may not be on the screen.
 */
export async function submitForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<void>,
): Promise<void> {
  try {
    await form.handleSubmit(save)();
  } catch (error) {
    const field = error instanceof Problem && error.details.field;
    if (!isFieldOf(form.getValues(), field) || !form.getFieldState(field).isDirty) throw error;
    const message = describeError(i18n, error);
    form.setError(field, { type: REFUSED, message }, { shouldFocus: true });
  }
}
