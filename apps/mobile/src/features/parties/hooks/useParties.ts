import { type PagedQuery, type Query, useBooksPages, useBooksQuery } from '@/providers/queries';
import { partyTotals } from '@bahi/core/business';
import {
  hasArchivedParties,
  listParties,
  partiesToPick,
  type PartyFilter,
  type PartyRow,
  type PartyType,
} from '@bahi/core/parties';

import type { Saved } from '@bahi/core/books';
import type { Paise } from '@bahi/core/money';
import type { Party } from '@bahi/core/records';

export function useParties(filter: PartyFilter): PagedQuery<PartyRow> {
  return useBooksPages(['parties', filter], (books, page) => listParties(books, filter, page));
}

export function usePartiesToPick(type: PartyType, search: string): PagedQuery<Saved<Party>> {
  return useBooksPages(['partiesToPick', type, search], (books, page) =>
    partiesToPick(books, { type, search }, page),
  );
}

export function usePartyTotals(): Query<{ toGet: Paise; toGive: Paise }> {
  return useBooksQuery(['partyTotals'], partyTotals);
}

export function useHasArchivedParties(): boolean {
  return useBooksQuery(['hasArchivedParties'], hasArchivedParties).data ?? false;
}
