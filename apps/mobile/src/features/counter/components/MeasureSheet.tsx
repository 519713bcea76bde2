import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import {
  BAR_TEXT_SCALE,
  Button,
  FormSheet,
  Pair,
  Row,
  showError,
  TextField,
  TextScaleLimit,
  usePress,
} from '@/components';
import { QuantityField } from '@/features/items/components/QuantityField';
import { useText } from '@/providers/text';
import {
  commonMeasures,
  type Measure,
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
  const form = useForm({
    resolver: zodResolver(measureFormSchema),
    defaultValues: measureFormValues(opened),
  });
  const { control, setValue } = form;

  function apply(measure: Measure): Promise<void> {
    return till.change((bill) => withMeasure(bill, line, measure));
  }

  // A common weight and the keypad's Enter both stand in for Done.
  const { press: submit } = usePress(form.handleSubmit((measure) => apply(measure).then(onClose)));

  function take(qty: Quantity): Promise<void> {
    setValue('qty', quantityText(qty));
    setValue('worth', '');
    return submit();
  }

  function choose(changed: BillLine): void {
    setLine(changed);
    if (changed.rate !== line.rate) setValue('rate', moneyText(changed.rate));
  }

  function remove(): void {
    till.change((bill) => withoutLine(bill, line.key)).catch(showError);
  }

  return (
    <FormSheet title={line.name} form={form} onDone={apply} onRemove={remove} onClose={onClose}>
      {measures.length > 0 && (
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          <Row gap="sm" align="stretch">
            {measures.map(({ label, qty }) => (
              <Button key={qty} fill variant="tinted" label={label} onPress={() => take(qty)} />
            ))}
          </Row>
        </TextScaleLimit>
      )}
      <Pair>
        <QuantityField
          control={control}
          name="qty"
          label={t('common.quantity')}
          unit={line.unit}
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
    </FormSheet>
  );
}
