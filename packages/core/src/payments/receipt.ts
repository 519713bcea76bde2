import { balanceOf, type Books, getRecord, type Saved } from '../books';
import { getBusiness } from '../business';
import { formatDay, today } from '../dates';
import { formatMoney } from '../money';
import { entryHeading, type EntryKey, withEntries } from '../parties';

import type { Business, Party, Payment } from '../records';
import type { Labels } from '../text';

export type ReceiptLabels = Labels<
  | EntryKey
  | `common.${'date' | 'note'}`
  | `payments.${'party' | 'receipt'}.${Payment['direction']}`
  | `payments.receipt.${'dueOn' | 'advanceOn'}`
  | `payments.${'mode' | 'reference' | 'waived' | 'bills'}`
>;

export interface ReceiptLine {
  label: string;
  value: string;
}

/** A payment in words, as the screen, the message and the PDF all show it. */
export interface PaymentReceipt {
  payment: Saved<Payment>;
  shop: Business;
  party: Saved<Party>;
  title: string;
  amount: string;
  facts: ReceiptLine[];
  billsTitle: string;
  bills: ReceiptLine[];
}

async function balanceToday(
  books: Books,
  party: Saved<Party>,
  t: ReceiptLabels,
): Promise<ReceiptLine> {
  const balance = await balanceOf(books, 'party', party.id);
  const isAdvance = party.type === 'customer' ? balance < 0 : balance > 0;
  const date = formatDay(today(books.clock));
  return {
    label: t(isAdvance ? 'payments.receipt.advanceOn' : 'payments.receipt.dueOn', { date }),
    value: formatMoney(Math.abs(balance)),
  };
}

export async function getPaymentReceipt(
  books: Books,
  id: string,
  t: ReceiptLabels,
): Promise<PaymentReceipt> {
  const payment = await getRecord(books, 'payment', id);
  const party = await getRecord(books, 'party', payment.partyId);
  const settled = await withEntries(
    books,
    payment.allocations.map(({ debtId, amount }) => ({ id: debtId, amount })),
  );
  const facts = [
    { label: t(`payments.party.${payment.direction}`), value: party.name },
    { label: t('common.date'), value: formatDay(payment.date) },
    { label: t('payments.mode'), value: t(`common.modes.${payment.mode}`) },
    { label: t('payments.reference'), value: payment.reference },
    { label: t('payments.waived'), value: payment.waived > 0 ? formatMoney(payment.waived) : '' },
    { label: t('common.note'), value: payment.note },
    await balanceToday(books, party, t),
  ];

  return {
    payment,
    shop: await getBusiness(books),
    party,
    title: t(`payments.receipt.${payment.direction}`),
    amount: formatMoney(payment.amount),
    facts: facts.filter((fact) => fact.value !== ''),
    billsTitle: t('payments.bills'),
    bills: settled.map((bill) => ({
      label: entryHeading(bill, t),
      value: formatMoney(bill.amount),
    })),
  };
}

function linesAsText(lines: ReceiptLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

export function paymentReceiptText({ shop, title, amount, facts }: PaymentReceipt): string {
  return `${shop.name}\n${linesAsText([{ label: title, value: amount }, ...facts])}`;
}
