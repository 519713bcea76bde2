import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useText } from '@/providers/text';
import { leaveQuestion } from '@bahi/i18n';

import { Button } from '../Button';
import { submitForm } from './refusal';
import { confirm } from '../feedback/Dialog';
import { Row } from '../layout/Stacks';
import { Sheet, type SheetProps } from '../sheet/Sheet';

import type { ReactNode } from 'react';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'footer' | 'beforeClose'
> {
  form: UseFormReturn<Values, unknown, Output>;
  onDone: (output: Output) => unknown;
  doneLabel?: string;
  /** Stays above the buttons, such as a total. */
  summary?: ReactNode;
  onRemove?: () => void;
}

/** A small form in a sheet. It closes itself once done, and asks before changes are thrown away. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onDone,
  doneLabel,
  summary,
  onRemove,
  ...sheet
}: FormSheetProps<Values, Output>): ReactNode {
  const t = useText();
  const { isDirty } = useFormState({ control: form.control });
  const askToLeave = isDirty ? () => confirm(leaveQuestion(t)) : undefined;

  async function done(output: Output): Promise<void> {
    await onDone(output);
    sheet.onClose();
  }

  function remove(): void {
    onRemove?.();
    sheet.onClose();
  }

  const footer = (
    <>
      {summary}
      <Row>
        {onRemove && (
          <Button fill variant="tinted" tone="bad" label={t('common.remove')} onPress={remove} />
        )}
        <Button fill label={doneLabel ?? t('common.done')} onPress={() => submitForm(form, done)} />
      </Row>
    </>
  );
  return <Sheet {...sheet} footer={footer} beforeClose={askToLeave} />;
}
