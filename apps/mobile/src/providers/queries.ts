import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { type Books, FIRST_PAGE, type Page, pageAfter } from '@bahi/core/books';

import { useBooks, useSync } from './session';

/** Something being read. `data` is undefined until it first arrives. */
export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Row> extends Query<Row[]> {
  loadMore: () => void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite on the phone: they need no signal, and go stale only when it changes.
      // Nothing is kept once its screen closes, so a form never opens on old values.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

/**
 * Reads from the books, and again after every save or sync. A screen that is covered waits until
 * it shows. The key must hold every value that `read` depends on.
 */
export function useBooksQuery<Data>(
  queryKey: readonly unknown[],
  read: (books: Books) => Promise<Data>,
): Query<Data> {
  const books = useBooks();
  return useQuery({
    queryKey,
    queryFn: () => read(books),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** The same for a long list, read a page at a time as it is scrolled. */
export function useBooksPages<Row>(
  queryKey: readonly unknown[],
  read: (books: Books, page: Page) => Promise<Row[]>,
): PagedQuery<Row> {
  const books = useBooks();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(books, pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: (rows, _pages, page) => pageAfter(page, rows),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data: useMemo(() => data?.pages.flat(), [data]), error, refetch, loadMore };
}

/**
 * Binds a core function that changes the books. Once it has run, screens read again and sync
 * sends the change. If it throws, the button that awaited it shows why.
 */
export function useBooksAction<Args extends unknown[], Result>(
  action: (books: Books, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const books = useBooks();
  const sync = useSync();
  const queryClient = useQueryClient();

  return useCallback(
    async (...args) => {
      const result = await action(books, ...args);
      await sync.noteLocalChange();
      void queryClient.invalidateQueries();
      return result;
    },
    [action, books, sync, queryClient],
  );
}
