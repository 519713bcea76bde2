import { useText } from '@/providers/text';

import { Button } from '../Button';
import { Sheet, type SheetProps } from '../layout/Sheet';
import { Row } from '../layout/Stacks';

import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<SheetProps, 'footer'> {
  form: UseFormReturn<Values, unknown, Output>;
  onDone: (output: Output) => unknown;
  /** Stays above the buttons, such as a total. */
  summary?: ReactNode;
  onRemove?: () => void;
}

/** A small form in a sheet, which closes itself once it is done. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onDone,
  summary,
  onRemove,
  ...sheet
}: FormSheetProps<Values, Output>): ReactNode {
  const t = useText();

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
        <Button fill label={t('common.done')} onPress={form.handleSubmit(done)} />
      </Row>
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
