import { type Query, useBooksQuery } from '@/providers/queries';
import { listNumbering, type Numbering } from '@bahi/core/documents';

export function useNumbering(): Query<Numbering[]> {
  return useBooksQuery(['numbering'], listNumbering);
}
