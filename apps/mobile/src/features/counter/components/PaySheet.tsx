import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button, Chip, Row, Segments, Sheet, TextField } from '@/components';
import { useText } from '@/providers/text';
import {
  likelyCash,
  TENDER_WAYS,
  type TenderWay,
  reckon,
  type Tender,
  tenderFormSchema,
  tenderFormValues,
  type Till,
} from '@bahi/core/counter';
import { formatRupees, moneyText, type Paise } from '@bahi/core/money';

import { CustomerField } from './CustomerField';
import { Outcome } from './Outcome';
import { SplitFields } from './SplitFields';
import { UpiRequest } from './UpiRequest';
import { useSell } from '../hooks/useSell';

import type { ReactNode } from 'react';

const WAY_LABELS = {
  cash: 'common.modes.cash',
  upi: 'common.modes.upi',
  card: 'common.modes.card',
  udhaar: 'counter.pay.udhaar',
  split: 'counter.pay.split',
} as const satisfies Record<TenderWay, string>;

interface PaySheetProps {
  till: Till;
  total: Paise;
  firstWay: TenderWay;
  onClose: () => void;
}

export function PaySheet({ till, total, firstWay, onClose }: PaySheetProps): ReactNode {
  const t = useText();
  const sell = useSell(till);
  const schema = tenderFormSchema(total);
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: tenderFormValues(firstWay),
  });
  const typed = useWatch({ control });
  const tender = schema.safeParse(typed).data;
  const { change = 0, udhaar = 0 } = tender ? reckon(total, tender) : {};

  async function save(given: Tender): Promise<void> {
    if (await sell(total, given)) onClose();
  }

  const footer = (
    <>
      {change > 0 && <Outcome tone="good" label={t('counter.pay.change')} amount={change} />}
      {udhaar > 0 && <Outcome tone="warning" label={t('counter.pay.udhaar')} amount={udhaar} />}
      <Button label={t('counter.pay.save')} onPress={handleSubmit(save)} />
    </>
  );

  return (
    <Sheet
      title={t('counter.pay.title', { amount: formatRupees(total) })}
      onClose={onClose}
      footer={footer}
    >
      <Segments
        options={TENDER_WAYS.map((way) => ({ value: way, label: t(WAY_LABELS[way]) }))}
        value={typed.way}
        onChange={(way) => reset(tenderFormValues(way))}
      />
      {typed.way === 'cash' && (
        <>
          <TextField
            control={control}
            name="cash"
            kind="money"
            label={t('counter.pay.cashGiven')}
            placeholder={moneyText(total)}
          />
          <Row gap="sm" wrap style={{ rowGap: 0 }}>
            {likelyCash(total).map((amount) => (
              <Chip
                key={amount}
                label={formatRupees(amount)}
                selected={tender?.cash === amount}
                onPress={() => setValue('cash', moneyText(amount), { shouldValidate: true })}
              />
            ))}
          </Row>
        </>
      )}
      {typed.way === 'upi' && total > 0 && <UpiRequest amount={total} />}
      {typed.way === 'split' && <SplitFields control={control} upiPart={tender?.upi ?? 0} />}
      <CustomerField till={till} needed={udhaar > 0} />
    </Sheet>
  );
}
