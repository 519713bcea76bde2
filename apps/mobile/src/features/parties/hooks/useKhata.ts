import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import {
  type BookRow,
  getStanding,
  readKhata,
  type Standing,
  type StatementPeriods,
  statementPeriods,
} from '@bahi/core/parties';

export function useStanding(partyId: string): Query<Standing> {
  return useBooksQuery(['partyStanding', partyId], (books) => getStanding(books, partyId));
}

export function useKhata(partyId: string): PagedQuery<BookRow> {
  return useBooksPages(['khata', partyId], (books, page) => readKhata(books, partyId, page));
}

export function useStatementPeriods(partyId: string): Query<StatementPeriods> {
  return useBooksQuery(['statementPeriods', partyId], (books) => statementPeriods(books, partyId));
}
