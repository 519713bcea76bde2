import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import { i18n, useText } from '@/providers/text';
import {
  type ExpenseFormValues,
  expenseFormValues,
  type ExpenseRow,
  getMonthSpending,
  listCategories,
  listExpenses,
  type MonthSpending,
} from '@bahi/core/expenses';

import type { Saved } from '@bahi/core/books';
import type { Month } from '@bahi/core/dates';
import type { ExpenseCategory } from '@bahi/core/records';

export function useExpenses(month: Month): PagedQuery<ExpenseRow> {
  return useBooksPages(['expenses', month], (books, page) => listExpenses(books, month, page));
}

export function useMonthSpending(month: Month): Query<MonthSpending> {
  const t = useText();
  return useBooksQuery(['monthSpending', month], (books) => getMonthSpending(books, month, t));
}

/** Archived ones included. */
export function useCategories(): Query<Saved<ExpenseCategory>[]> {
  const t = useText();
  return useBooksQuery(['allExpenseCategories', i18n.language], (books) =>
    listCategories(books, t, { withArchived: true }),
  );
}

export function useExpenseFormValues(id?: string): Query<ExpenseFormValues> {
  return useBooksQuery(['expenseForm', id], (books) => expenseFormValues(books, id));
}
