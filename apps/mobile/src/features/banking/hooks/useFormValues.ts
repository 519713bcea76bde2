import { type Query, useBooksQuery } from '@/providers/queries';
import {
  type AccountFormValues,
  accountFormValues,
  type GstFormValues,
  gstFormValues,
  type MoneyEntryFormValues,
  moneyEntryFormValues,
  type TransferFormValues,
  transferFormValues,
} from '@bahi/core/banking';

import type { MoneyPurpose } from '@bahi/core/records';

export function useAccountFormValues(id?: string): Query<AccountFormValues> {
  return useBooksQuery(['accountForm', id], (books) => accountFormValues(books, id));
}

export function useTransferFormValues(id?: string): Query<TransferFormValues> {
  return useBooksQuery(['moneyTransferForm', id], (books) => transferFormValues(books, id));
}

export function useMoneyEntryFormValues(start: {
  id?: string;
  purpose: MoneyPurpose;
}): Query<MoneyEntryFormValues> {
  return useBooksQuery(['moneyEntryForm', start], (books) => moneyEntryFormValues(books, start));
}

export function useGstFormValues(id?: string): Query<GstFormValues> {
  return useBooksQuery(['gstPaymentForm', id], (books) => gstFormValues(books, id));
}
