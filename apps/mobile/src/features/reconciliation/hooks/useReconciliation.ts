import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import {
  getMatchChoices,
  getReconciliation,
  listStatementLines,
  type MatchChoices,
  type Reconciliation,
  type StatementRow,
} from '@bahi/core/reconciliation';

import type { StatementLineState } from '@bahi/core/records';

export function useReconciliation(accountId: string): Query<Reconciliation> {
  return useBooksQuery(['reconciliation', accountId], (books) =>
    getReconciliation(books, accountId),
  );
}

export function useStatementLines(
  accountId: string,
  state: StatementLineState,
): PagedQuery<StatementRow> {
  return useBooksPages(['statementLines', accountId, state], (books, page) =>
    listStatementLines(books, { accountId, state }, page),
  );
}

export function useMatchChoices(lineId: string, daysBack: number): Query<MatchChoices> {
  return useBooksQuery(['matchChoices', lineId, daysBack], (books) =>
    getMatchChoices(books, lineId, daysBack),
  );
}
