import { type Query, useBooksQuery } from '@/providers/queries';
import { getRecord } from '@bahi/core/books';
import {
  newPartyFormValues,
  type PartyFormValues,
  partyFormValues,
  type PartyType,
} from '@bahi/core/parties';

interface Start {
  id?: string;
  type: PartyType;
}

export function usePartyFormValues({ id, type }: Start): Query<PartyFormValues> {
  return useBooksQuery(['partyForm', id, type], async (books) =>
    id ? partyFormValues(await getRecord(books, 'party', id)) : newPartyFormValues(books, type),
  );
}
