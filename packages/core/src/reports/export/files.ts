import { type ExportJob, readTables, type RowLimit, step } from './read-tables';
import { tableSheet } from './table-sheet';
import { type Books, inTransaction } from '../../books';
import { getBusiness } from '../../business';
import { checked, Problem } from '../../problems';
import { schemesOf } from '../../records';
import { safeFileName } from '../../text';
import { WORKBOOK_TYPE, type Worksheet, writeWorkbook } from '../../workbooks';
import { BLOCKING_CHECKS, refuseIfBlocked } from '../filing/blockers';
import { gstr1Uploads } from '../gstr1/json';
import { returnPeriodSchema, returnPeriodsIn } from '../gstr1/periods';
import { type Gstr1, readGstr1ByGstin } from '../gstr1/return';
import { gstr1Workbooks } from '../gstr1/sheets';
import { reportHtml, reportPaper } from '../html';
import { filesGstr1, reportsFor } from '../names';
import { type ReportChoice, REPORTS } from '../registry';

import type { Period } from '../../dates';
import type { PageSize } from '../../printing';

// Each export reads inside one transaction, so a sync cannot change the books between its pages.

export interface ExportFile {
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

const PDF_LIMIT: RowLimit = { rows: 5000, problem: 'reports.tooLongForPdf' };
const WORKBOOK_LIMIT: RowLimit = { rows: 200_000, problem: 'reports.tooLongForExcel' };

function datesInName({ from, to }: Period): string {
  return from === to ? to : `${from} to ${to}`;
}

function reportFileName({ name, period }: ReportChoice, { t }: ExportJob): string {
  return `${t(`reports.titles.${name}`)} ${REPORTS[name].asOn ? period.to : datesInName(period)}`;
}

function returnFileName({ gstin, period }: Gstr1, index = 0, parts = 1): string {
  const name = `GSTR1 ${gstin} ${datesInName(period)}`;
  return parts > 1 ? `${name} part ${index + 1} of ${parts}` : name;
}

async function workbookFile(name: string, sheets: Worksheet[]): Promise<ExportFile> {
  return {
    name: safeFileName(name, 'xlsx'),
    mimeType: WORKBOOK_TYPE,
    content: await writeWorkbook(sheets),
  };
}

async function zipFile(name: string, files: ExportFile[]): Promise<ExportFile> {
  const { strToU8, zipSync } = await import('fflate');
  const entries = files.map(({ name, content }) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return {
    name: safeFileName(name, 'zip'),
    mimeType: 'application/zip',
    content: zipSync(Object.fromEntries(entries)),
  };
}

function uploadFiles(gstr1: Gstr1): ExportFile[] {
  return gstr1Uploads(gstr1).map((content, index, parts) => ({
    name: safeFileName(returnFileName(gstr1, index, parts.length), 'json'),
    mimeType: 'application/json',
    content,
  }));
}

/** None when nothing was issued, since the portal refuses a file with no section. */
async function fileableReturns(books: Books, period: Period, job: ExportJob): Promise<Gstr1[]> {
  await step(job);
  for (const check of BLOCKING_CHECKS) refuseIfBlocked(await check(books, period));
  const returns = await readGstr1ByGstin(books, period);
  await step(job);
  return returns.filter((gstr1) => gstr1.issued.length > 0);
}

/** A return that had to be split, by size or by GSTIN, comes as one zip of its parts. */
async function exportGstr1(
  books: Books,
  period: Period,
  job: ExportJob,
  filesOf: (gstr1: Gstr1) => ExportFile[] | Promise<ExportFile[]>,
): Promise<ExportFile> {
  if (!filesGstr1(schemesOf(await getBusiness(books)))) throw new Problem('reports.notForThisShop');
  const returns = await inTransaction(books, (books) =>
    fileableReturns(books, checked(returnPeriodSchema, period), job),
  );
  if (!returns[0]) throw new Problem('reports.nothingToFile');

  const files: ExportFile[] = [];
  for (const gstr1 of returns) files.push(...(await filesOf(gstr1)));
  return files[0] && files.length === 1 ? files[0] : zipFile(returnFileName(returns[0]), files);
}

export function exportGstr1Json(books: Books, period: Period, job: ExportJob): Promise<ExportFile> {
  return exportGstr1(books, period, job, uploadFiles);
}

export function exportGstr1Workbook(
  books: Books,
  period: Period,
  job: ExportJob,
): Promise<ExportFile> {
  return exportGstr1(books, period, job, (gstr1) => {
    const parts = gstr1Workbooks(gstr1);
    return Promise.all(
      parts.map((sheets, index) =>
        workbookFile(returnFileName(gstr1, index, parts.length), sheets),
      ),
    );
  });
}

/** The page for the app's PDF maker, and a name for it without an extension. */
export async function exportReportPage(
  books: Books,
  choice: ReportChoice,
  job: ExportJob,
): Promise<{ name: string; html: string; page: PageSize }> {
  const [table] = await inTransaction(books, (books) =>
    readTables(books, [choice], PDF_LIMIT, job),
  );
  if (!table) throw new Problem('common.notFound');
  return { name: reportFileName(choice, job), html: reportHtml(table), page: reportPaper(table) };
}

export async function exportReportWorkbook(
  books: Books,
  choice: ReportChoice,
  job: ExportJob,
): Promise<ExportFile> {
  const tables = await inTransaction(books, (books) =>
    readTables(books, [choice], WORKBOOK_LIMIT, job),
  );
  return workbookFile(reportFileName(choice, job), tables.map(tableSheet));
}

/** One zip: a workbook with a sheet for every report, and the GSTR-1 of each return in the period. */
export async function exportForAccountant(
  books: Books,
  period: Period,
  job: ExportJob,
): Promise<ExportFile> {
  const business = await getBusiness(books);
  const schemes = schemesOf(business);
  const choices = reportsFor(schemes).map((name) => ({ name, period }));
  const returns = filesGstr1(schemes) ? returnPeriodsIn(period) : [];

  const uploads: ExportFile[] = [];
  const tables = await inTransaction(books, async (books) => {
    for (const returnPeriod of returns) {
      uploads.push(...(await fileableReturns(books, returnPeriod, job)).flatMap(uploadFiles));
    }
    return readTables(books, choices, WORKBOOK_LIMIT, job);
  });

  const workbook = await workbookFile(`Books ${datesInName(period)}`, tables.map(tableSheet));
  return zipFile(`${datesInName(period)} ${business.name}`, [workbook, ...uploads]);
}
