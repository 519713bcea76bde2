import { type Query, useBooksQuery } from '@/providers/queries';
import { accountForMode } from '@bahi/core/banking';

/** Where staff are paid from, unless the owner says otherwise. */
export function useCashAccountId(): Query<string> {
  return useBooksQuery(['cashAccountId'], (books) => accountForMode(books, 'cash'));
}
