import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';
import { openTill, type Till } from '@bahi/core/counter';

import type { Query } from '@/providers/queries';

/** Opened once for as long as the counter is on screen: a save or a sync must not open another. */
export function useTill(): Query<Till> {
  const books = useBooks();
  const { settings } = useServices();
  return useQuery({
    queryKey: ['till'],
    queryFn: () => openTill(books, settings),
    staleTime: 'static',
  });
}
