import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Chips, type Option, Segments, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import {
  type Bill,
  paidInFullBy,
  paidNowFormSchema,
  paidNowFormValues,
  payWayFor,
  withFullPayment,
  withMoney,
  withParty,
} from '@bahi/core/documents';
import { formatRupees, type Paise } from '@bahi/core/money';
import { DOCUMENT_RULES, moneyWith, PAYMENT_MODES, type PaymentMode } from '@bahi/core/records';

import { paidNowLabel, partyTypeOf } from '../../wording';
import { FormSheet } from '../FormSheet';

import type { BillSheetProps } from './TotalSheets';
import type { Editing } from '../../hooks/useEditedBill';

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
        options={PAYMENT_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }))}
        value={mode}
        onChange={chooseMode}
      />
      <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
    </FormSheet>
  );
}

type Choice = 'khata' | 'cash' | 'upi' | 'other';

function choiceOf(bill: Bill): Choice {
  const mode = paidInFullBy(bill)?.mode;
  if (bill.money.length > 0) return 'other';
  if (!mode) return 'khata';
  return mode === 'cash' || mode === 'upi' ? mode : 'other';
}

/** How the bill is paid, always in sight above Save. */
export function PayChoice({ bill, change, total }: Editing & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const [sheet, setSheet] = useState<'party' | 'other' | null>(null);
  const choice = choiceOf(bill);

  async function choose(chosen: Choice): Promise<void> {
    if (chosen === 'other') setSheet('other');
    else if (chosen !== 'khata') {
      const way = await payWayFor(books, chosen);
      change((bill) => withFullPayment(bill, way));
    } else if (bill.party) change((bill) => withMoney(bill, []));
    else setSheet('party');
  }

  function otherLabel(): string {
    const way = paidInFullBy(bill);
    if (choice !== 'other' || (way && bill.money.length > 0)) return t('documents.money.other');
    return way
      ? t(`common.modes.${way.mode}`)
      : t('documents.money.partPaid', { amount: formatRupees(moneyWith(bill)) });
  }

  const { isReturn } = DOCUMENT_RULES[bill.kind];
  const options: Option<Choice>[] = [
    {
      value: 'khata',
      label: t(isReturn ? 'documents.money.adjust' : 'documents.statuses.onCredit'),
    },
    { value: 'cash', label: t('common.modes.cash') },
    { value: 'upi', label: t('common.modes.upi') },
    { value: 'other', label: otherLabel() },
  ];

  return (
    <>
      <Segments options={options} value={choice} onChange={choose} />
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
