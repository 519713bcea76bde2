import { type Query, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { listCategories } from '@bahi/core/expenses';

import type { Saved } from '@bahi/core/books';
import type { ExpenseCategory } from '@bahi/core/records';

/** Archived ones included. */
export function useCategories(): Query<Saved<ExpenseCategory>[]> {
  const t = useText();
  return useBooksQuery(['expenseCategories'], (books) =>
    listCategories(books, t, { withArchived: true }),
  );
}
