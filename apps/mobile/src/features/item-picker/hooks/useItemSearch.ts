import { useEffect, useRef, useState } from 'react';

import { type PagedQuery, useBooksPages, useBooksQuery } from '@/providers/queries';
import { findItems, findSimilarItems, type ItemOnOffer, rankBestSellers } from '@bahi/core/counter';

const TYPING_PAUSE_MS = 400;

function useHasPaused(search: string): boolean {
  const [settled, setSettled] = useState(search);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return settled === search;
}

/** Best sellers are ranked once, so that items keep their places from one sale to the next. */
export function useItemSearch(search: string): PagedQuery<ItemOnOffer> {
  const ranking = useRef<string[]>(undefined);
  const found = useBooksPages(['findItems', search], async (books, page) => {
    ranking.current ??= await rankBestSellers(books);
    return findItems(books, { search, ranking: ranking.current }, page);
  });

  const misspelt = useHasPaused(search) && found.data?.length === 0 ? search : '';
  const similar = useBooksQuery(['similarItems', misspelt], (books) =>
    findSimilarItems(books, misspelt),
  );
  return misspelt === '' ? found : { ...found, data: similar.data, error: similar.error };
}
