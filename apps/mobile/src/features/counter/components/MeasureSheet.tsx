import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button, Pair, Row, Sheet, TextField, usePress } from '@/components';
import { useText } from '@/providers/text';
import {
  commonMeasures,
  measureFormSchema,
  measureFormValues,
  type Till,
  withMeasure,
} from '@bahi/core/counter';
import { type BillLine, rateUnit, withoutLine } from '@bahi/core/documents';
import { moneyText, type Quantity, quantityText } from '@bahi/core/money';
import { unitLabel } from '@bahi/i18n';

import { LineChoices } from './LineChoices';

interface MeasureSheetProps {
  till: Till;
  opened: BillLine;
  onClose: () => void;
}

/** Sets a line by its weight or count, or by the amount that the customer wants to spend. */
export function MeasureSheet({ till, opened, onClose }: MeasureSheetProps): ReactNode {
  const t = useText();
  const cart = useStore(till.state, (state) => state.cart);
  const [line, setLine] = useState(opened);
  const measures = commonMeasures(t, line.unit);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(measureFormSchema),
    defaultValues: measureFormValues(opened),
  });

  const { press: submit } = usePress(
    handleSubmit(async (measure) => {
      await till.change((bill) => withMeasure(bill, line, measure));
      onClose();
    }),
  );

  function take(qty: Quantity): Promise<void> {
    setValue('qty', quantityText(qty));
    setValue('worth', '');
    return submit();
  }

  function choose(changed: BillLine): void {
    setLine(changed);
    if (changed.rate !== line.rate) setValue('rate', moneyText(changed.rate));
  }

  function remove(): Promise<void> {
    onClose();
    return till.change((bill) => withoutLine(bill, line.key));
  }

  const footer = (
    <Row>
      <Button fill variant="tinted" tone="bad" label={t('common.remove')} onPress={remove} />
      <Button fill label={t('common.done')} onPress={submit} />
    </Row>
  );

  return (
    <Sheet title={line.name} onClose={onClose} footer={footer}>
      {measures.length > 0 && (
        <Row gap="sm" align="stretch">
          {measures.map(({ label, qty }) => (
            <Button key={qty} fill variant="tinted" label={label} onPress={() => take(qty)} />
          ))}
        </Row>
      )}
      <Pair>
        <TextField
          control={control}
          name="qty"
          kind="quantity"
          label={t('common.quantity')}
          suffix={unitLabel(t, line.unit)}
          autoFocus
          onChangeText={() => setValue('worth', '')}
          onSubmitEditing={submit}
        />
        <TextField
          control={control}
          name="worth"
          kind="money"
          label={t('counter.worth')}
          onChangeText={() => setValue('qty', '')}
          onSubmitEditing={submit}
        />
      </Pair>
      <LineChoices cart={cart} line={line} onChange={choose} />
      <TextField
        control={control}
        name="rate"
        kind="money"
        label={t('counter.picker.pricePer', { unit: unitLabel(t, rateUnit(line).unit) })}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
