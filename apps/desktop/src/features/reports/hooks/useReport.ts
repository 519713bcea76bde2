import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { FIRST_PAGE, type Page, pageAfter } from '@bahi/core/books';
import { openReport, type Report, type ReportChoice, type ReportTable } from '@bahi/core/reports';

import type { Query } from '@/providers/queries';

/** A report with the rows that have been read so far. */
export type ShownReport = Omit<Report, 'rows'> & ReportTable;

const START: { page: Page; report?: Report } = { page: FIRST_PAGE };

/** The first page opens the report and hands it on, so the rows always agree with the headline. */
export function useReport(choice: ReportChoice): Query<ShownReport> & { loadMore: () => void } {
  const t = useText();
  const books = useBooks();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['report', choice],
    async queryFn({ pageParam: { page, report: opened } }) {
      const report = opened ?? (await openReport(books, choice, t));
      const rows = await report.rows.read(page);
      return { report, rows, next: pageAfter(page, rows) };
    },
    initialPageParam: START,
    getNextPageParam: ({ report, next }) => next && { page: next, report },
    placeholderData: keepPreviousData,
  });

  const report = data?.pages[0]?.report;
  return {
    data: report && { ...report, rows: data.pages.flatMap((page) => page.rows) },
    error,
    refetch,
    loadMore: () => hasNextPage && fetchNextPage({ cancelRefetch: false }),
  };
}
