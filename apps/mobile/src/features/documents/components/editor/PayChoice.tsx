import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Chips, FormSheet, Segments, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import {
  type Editing,
  paidNowFormSchema,
  paidNowFormValues,
  paidNowLabel,
  partyTypeOf,
  type PayOption,
  payOptionOf,
  payOptions,
  payWayFor,
  withFullPayment,
  withMoney,
  withParty,
} from '@bahi/core/documents';
import { modeOptions } from '@bahi/core/payments';

import type { BillSheetProps } from './TotalSheets';
import type { Paise } from '@bahi/core/money';
import type { PaymentMode } from '@bahi/core/records';

function PaidNowSheet({
  bill,
  change,
  total,
  onClose,
}: BillSheetProps & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const form = useForm({
    resolver: zodResolver(paidNowFormSchema(bill, total)),
    defaultValues: paidNowFormValues(bill, total),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  async function chooseMode(chosen: PaymentMode): Promise<void> {
    form.setValue('accountId', await accountForMode(books, chosen));
    form.setValue('mode', chosen);
  }

  return (
    <FormSheet
      title={paidNowLabel(t, bill)}
      form={form}
      onDone={(next) => change(() => next)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="amount"
        kind="money"
        label={t('common.amount')}
        autoFocus
      />
      <Chips
        label={t('documents.money.mode')}
        options={modeOptions(t)}
        value={mode}
        onChange={chooseMode}
      />
      <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
    </FormSheet>
  );
}

/** How the bill is paid, always in sight above Save. */
export function PayChoice({ bill, change, total }: Editing & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const [sheet, setSheet] = useState<'party' | 'other' | null>(null);

  async function choose(chosen: PayOption): Promise<void> {
    if (chosen === 'other') setSheet('other');
    else if (chosen !== 'khata') {
      const way = await payWayFor(books, chosen);
      change((bill) => withFullPayment(bill, way));
    } else if (bill.party) change((bill) => withMoney(bill, []));
    else setSheet('party');
  }

  return (
    <>
      <Segments options={payOptions(t, bill)} value={payOptionOf(bill)} onChange={choose} />
      {sheet === 'other' && (
        <PaidNowSheet bill={bill} change={change} total={total} onClose={() => setSheet(null)} />
      )}
      {sheet === 'party' && (
        <PartyPicker
          type={partyTypeOf(bill)}
          onPick={(party) => change((bill) => withMoney(withParty(bill, party), []))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
