import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { IoAlertCircleOutline } from 'react-icons/io5';

import { i18n, useText } from '@/providers/text';
import { Problem } from '@bahi/core/problems';
import { describeCode, describeError } from '@bahi/i18n';

import { Notice } from '../feedback/Notice';

import type { ReactNode } from 'react';

const REFUSED = 'refused';

/** A schema's message is a problem code. A refusal is in words already, with its details. */
export function errorText({ type, message = '' }: Partial<FieldError>): string {
  return type === REFUSED ? message : describeCode(i18n, message);
}

function isOnScreen<Values extends FieldValues>(
  values: Values,
  name: unknown,
): name is FieldPath<Values> {
  return typeof name === 'string' && name in values && document.getElementsByName(name).length > 0;
}

/** Puts what a save threw beside the field that it names, or else in the form's `FormFailure`. */
export function showRefusal<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  if (!(error instanceof Problem)) reportError(error);
  const field = error instanceof Problem && error.details.field;
  form.setError(
    isOnScreen(form.getValues(), field) ? field : 'root',
    { type: REFUSED, message: describeError(i18n, error) },
    { shouldFocus: true },
  );
}

/** Why a form was not saved. It stands by the form's buttons. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const t = useText();
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;

  const message = errors.root?.message ?? t('common.problems.checkForm');
  return <Notice tone="bad" icon={IoAlertCircleOutline} message={message} />;
}
