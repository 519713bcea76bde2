import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type Books, FIRST_PAGE, type Page, pageAfter } from '@bahi/core/books';

import { useBooks, useOpenBusiness } from './session';

/** Something being read. `data` is undefined until it first arrives. */
export interface Query<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Row> extends Query<Row[]> {
  loadMore: () => void;
}

/**
 * Reads from the books, and again after every save or sync. The key must hold every value that
 * `read` depends on. When the key changes, the old data shows until the new has come.
 */
export function useBooksQuery<Data>(
  queryKey: readonly unknown[],
  read: (books: Books) => Promise<Data>,
): Query<Data> {
  const books = useBooks();
  return useQuery({ queryKey, queryFn: () => read(books), placeholderData: keepPreviousData });
}

/** The same for a long table, read a page at a time as it is scrolled. */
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
    placeholderData: keepPreviousData,
  });

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return { data: data?.pages.flat(), error, refetch, loadMore };
}

/** Binds a core function that changes the books. Once it has run, pages read again and sync sends it. */
export function useBooksAction<Args extends unknown[], Result>(
  action: (books: Books, ...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const { books, sync } = useOpenBusiness();
  const queryClient = useQueryClient();

  return async (...args) => {
    const result = await action(books, ...args);
    await sync.noteLocalChange();
    void queryClient.invalidateQueries();
    return result;
  };
}
