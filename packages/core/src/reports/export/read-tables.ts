import { sumOf } from '../../money';
import { Problem } from '../../problems';
import { openReport, type ReportChoice } from '../registry';

import type { Books } from '../../books';
import type { ReportLabels } from '../labels';
import type { Report } from '../report';
import type { ReportRow, ReportTable } from '../table';

const ROWS_PER_STEP = 1000;

export interface ExportProgress {
  /** Rows read so far. */
  done: number;
  /** Zero until the rows have been counted. */
  total: number;
}

export interface ExportJob {
  t: ReportLabels;
  /** Awaited between steps, which lets an app draw and take a tap on Cancel. */
  onProgress?: (progress: ExportProgress) => unknown;
  /** An AbortSignal. Once it is aborted the export throws `reports.exportStopped`. */
  signal?: { aborted: boolean };
}

export interface RowLimit {
  rows: number;
  problem: Problem['code'];
}

export async function step(
  job: ExportJob,
  progress: ExportProgress = { done: 0, total: 0 },
): Promise<void> {
  await job.onProgress?.(progress);
  if (job.signal?.aborted) throw new Problem('reports.exportStopped');
}

/** Reads reports whole. Too many rows are refused before any is read. */
export async function readTables(
  books: Books,
  choices: ReportChoice[],
  limit: RowLimit,
  job: ExportJob,
): Promise<ReportTable[]> {
  const reports: Report[] = [];
  for (const choice of choices) {
    await step(job);
    reports.push(await openReport(books, choice, job.t));
  }
  const total = sumOf(reports, (report) => report.rows.count);
  if (total > limit.rows) throw new Problem(limit.problem, { limit: limit.rows });

  const tables: ReportTable[] = [];
  let done = 0;
  for (const report of reports) {
    const rows: ReportRow[] = [];
    for (let offset = 0; offset < report.rows.count; offset += ROWS_PER_STEP) {
      const page = await report.rows.read({ offset, limit: ROWS_PER_STEP });
      rows.push(...page);
      done += page.length;
      await step(job, { done, total });
    }
    tables.push({ ...report, rows });
  }
  return tables;
}
