import { type Query, useBooksQuery } from '@/providers/queries';
import { type ItemOnOffer, listBestSellers } from '@bahi/core/counter';

export function useBestSellers(limit = 8): Query<ItemOnOffer[]> {
  return useBooksQuery(['bestSellers', limit], (books) => listBestSellers(books, limit));
}
