import { createI18n } from '@bahi/i18n';

import { units } from './shop';
import { type Books, storeVersions, versionFromRow } from '../src/books';
import { type Day, monthPeriod, type Period } from '../src/dates';
import { issueBill, startReturn, withReturned } from '../src/documents';
import {
  cellText,
  exportGstr1Json,
  openReport,
  type ReportName,
  rowsWithTotals,
} from '../src/reports';

export const { t } = createI18n();

export const DECEMBER = monthPeriod('2026-12');
export const JANUARY = monthPeriod('2027-01');

/** A whole report. `lines` are its rows and totals as printed, and `figure` finds a row's amount. */
export async function readReport(books: Books, name: ReportName, period: Period = JANUARY) {
  const report = await openReport(books, { name, period }, t);
  const { columns, totals } = report;
  const rows = await report.rows.read({ offset: 0, limit: report.rows.count });
  const all = rowsWithTotals({ rows, totals });
  const placeOf = (place: string) => columns.findIndex((column) => column.place === place);
  return {
    ...report,
    rows,
    lines: all.map(({ cells }) =>
      columns
        .map((column, index) => cellText(cells[index], column.type))
        .filter(Boolean)
        .join(' | '),
    ),
    figure: (title: string) =>
      all.find(({ cells }) => cells[placeOf('title')] === title)?.cells[placeOf('figure')],
  };
}

/** Confirms every number as it was proposed, as the server does for a shop with one phone. */
export async function confirmNumbers(books: Books) {
  const rows = await books.db
    .selectFrom('records')
    .selectAll()
    .where('table', '=', 'document')
    .execute();
  const confirmed = rows.map(versionFromRow).flatMap((version) => {
    if (version.table !== 'document' || !version.data.number) return [];
    return {
      ...version,
      data: { ...version.data, number: { ...version.data.number, confirmed: true } },
    };
  });
  await storeVersions(books, confirmed);
  await books.db.deleteFrom('outbox').execute();
}

export async function uploadFor(books: Books, period: Period = JANUARY) {
  await confirmNumbers(books);
  return JSON.parse(String((await exportGstr1Json(books, period, { t })).content));
}

/** Takes back some of a bill's line, the first unless told. */
export async function takeBack(
  books: Books,
  bill: { id: string },
  count: number,
  { line = 1, date }: { line?: number; date?: Day } = {},
) {
  const note = withReturned(await startReturn(books, bill.id), line, units(count));
  return issueBill(books, { ...note, date: date ?? note.date });
}
