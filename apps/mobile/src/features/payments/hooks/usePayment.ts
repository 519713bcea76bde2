import { type Query, useBooksQuery } from '@/providers/queries';
import { i18n, useText } from '@/providers/text';
import { getRecord } from '@bahi/core/books';
import {
  getPaymentReceipt,
  type KhataEntryFormValues,
  khataEntryFormValues,
  type NamedDebts,
  newPaymentFormValues,
  type PaymentFormValues,
  paymentFormValues,
  type PaymentReceipt,
  type PaymentStart,
  type PaymentTarget,
  readNamedDebts,
} from '@bahi/core/payments';

export function usePaymentFormValues(
  id: string | undefined,
  start: PaymentStart,
): Query<PaymentFormValues> {
  return useBooksQuery(['paymentForm', id, start], async (books) =>
    id
      ? paymentFormValues(await getRecord(books, 'payment', id))
      : newPaymentFormValues(books, start),
  );
}

/** Null until a party is chosen. */
export function useOpenDebts(target: PaymentTarget): Query<NamedDebts | null> {
  return useBooksQuery(['openDebts', target], async (books) =>
    target.partyId ? readNamedDebts(books, target) : null,
  );
}

export function usePaymentReceipt(id: string): Query<PaymentReceipt> {
  const t = useText();
  return useBooksQuery(['paymentReceipt', id, i18n.language], (books) =>
    getPaymentReceipt(books, id, t),
  );
}

export function useKhataEntryFormValues(id: string): Query<KhataEntryFormValues> {
  return useBooksQuery(['khataEntryForm', id], async (books) =>
    khataEntryFormValues(await getRecord(books, 'khataEntry', id)),
  );
}
