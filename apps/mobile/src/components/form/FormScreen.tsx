import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { goBack } from '@/navigation/go-back';
import { useText } from '@/providers/text';

import { Button } from '../Button';
import { submitForm } from './refusal';
import { useLeaveGuard } from './useLeaveGuard';
import { showToast } from '../feedback/toast';
import { Screen, type ScreenProps } from '../layout/Screen';
import { Text } from '../Text';

import type { ReactNode } from 'react';

interface FormScreenProps<Values extends FieldValues, Output, Result> extends Omit<
  ScreenProps,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** A last question, such as a warning. False keeps the form open. */
  beforeSave?: (values: Output) => Promise<boolean>;
  onSave: (values: Output) => Promise<Result>;
  /** Unless given, a toast confirms the save and the form closes. */
  onSaved?: (result: Result) => void;
  saveLabel?: string;
  /** Stays above the Save button, such as a total. */
  summary?: ReactNode;
}

/** A form with Save above the keyboard, which asks before its changes are thrown away. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  beforeSave,
  onSave,
  onSaved,
  saveLabel,
  summary,
  ...screen
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const t = useText();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const markSaved = useLeaveGuard(isDirty);

  function close(): void {
    showToast(t('common.saved'));
    goBack();
  }

  async function save(values: Output): Promise<void> {
    if (beforeSave && !(await beforeSave(values))) return;
    const result = await onSave(values);
    markSaved();
    (onSaved ?? close)(result);
  }

  // The field at fault may be scrolled out of sight.
  const reminder = isSubmitted && Object.keys(errors).length > 0 && (
    <Text variant="smallStrong" tone="bad" align="center">
      {t('common.problems.checkForm')}
    </Text>
  );

  const footer = (
    <>
      {summary}
      {reminder}
      <Button label={saveLabel ?? t('common.save')} onPress={() => submitForm(form, save)} />
    </>
  );
  return <Screen exit="close" footer={footer} {...screen} />;
}
