import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { useBooks } from '@/providers/session';
import { i18n, useText } from '@/providers/text';
import { FIRST_PAGE, type Page, pageAfter } from '@bahi/core/books';
import {
  openReport,
  type Report,
  type ReportChoice,
  type ReportRow,
  rowsWithTotals,
} from '@bahi/core/reports';

import type { Query } from '@/providers/queries';

export interface ShownReport {
  report: Report;
  /** Those read so far, and the totals once they all are. */
  rows: ReportRow[];
}

const START: { page: Page; report?: Report } = { page: FIRST_PAGE };

/** The first page opens the report and hands it on, so the rows always agree with the headline. */
export function useReport(
  choice: ReportChoice,
): Query<ShownReport> & { stale: boolean; loadMore: () => void } {
  const books = useBooks();
  const t = useText();
  const { data, error, refetch, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['report', choice, i18n.language],
    queryFn: async ({ pageParam }) => {
      const report = pageParam.report ?? (await openReport(books, choice, t));
      return { report, rows: await report.rows.read(pageParam.page) };
    },
    initialPageParam: START,
    getNextPageParam: ({ report, rows }, _pages, last) => {
      const page = pageAfter(last.page, rows);
      return page && { page, report };
    },
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  const shown = useMemo(() => {
    const report = data?.pages[0]?.report;
    if (!report) return undefined;
    const rows = data.pages.flatMap((page) => page.rows);
    const complete = rows.length > 0 && rows.length >= report.rows.count;
    return { report, rows: complete ? rowsWithTotals({ rows, totals: report.totals }) : rows };
  }, [data]);

  function loadMore(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }
  return { data: shown, error, refetch, stale: isPlaceholderData, loadMore };
}
