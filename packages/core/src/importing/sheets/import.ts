import { cellsOf } from './cells';
import { planItems } from './items';
import { planParties } from './parties';
import { SHEET_VOCABULARY } from './vocabulary';
import { type Books, inTransaction, saveRecords } from '../../books';
import { type Paise, sumOf } from '../../money';
import { Problem } from '../../problems';
import { inSteps, type OnProgress } from '../progress';
import { findColumns } from '../table/headings';
import { type BadRow, badRow, cellAt, type TableRow } from '../table/row';
import { readTable } from '../table/table';

import type { Outcome } from './plan';
import type { Question, Sheet, SheetKind } from './sheet';

/** Something that the sheet leaves unsaid, with the name on the first row that raised it. */
export interface Asked {
  question: Question;
  name: string;
}

export interface SheetPreview {
  added: number;
  updated: number;
  unchanged: number;
  /** The value of the sheet's stock, or what its parties owe the shop. */
  worth: Paise;
  /** What the shop owes the sheet's parties. */
  owed: Paise;
  badRows: BadRow[];
  questions: Asked[];
  /** Whether every question has its answer. */
  settled: boolean;
}

interface ImportOptions {
  /** Unless this is set, one bad row stops the whole import. */
  leaveOutBadRows?: boolean;
  onProgress?: OnProgress;
}

const PLANNERS = { items: planItems, parties: planParties };

/** Checking the rows is about this much of an import, and saving them is the rest. */
const CHECKING_SHARE = 0.3;

export function openSheet(kind: SheetKind, bytes: Uint8Array): Sheet {
  const table = readTable(bytes, SHEET_VOCABULARY[kind]);
  return { kind, table, columns: findColumns(table.headings, SHEET_VOCABULARY[kind]), answers: {} };
}

function isTotal({ cells }: TableRow): boolean {
  return /^(grand |sub[ -]?)?totals? ?:?$/i.test(cells.find(Boolean) ?? '');
}

function isBare({ cells }: TableRow): boolean {
  return cells.filter(Boolean).length === 1;
}

async function planSheet(
  books: Books,
  sheet: Sheet,
  onProgress?: OnProgress,
): Promise<{ preview: SheetPreview; outcomes: Outcome[] }> {
  const { table, columns, answers } = sheet;
  if (columns.name === undefined) throw new Problem('importing.noNameColumn');

  const planner = await PLANNERS[sheet.kind](books, sheet);
  const isListOfNames = table.rows.every(isBare);
  const asked = new Map<Question, Asked>();
  const badRows: BadRow[] = [];

  async function add(row: TableRow): Promise<void> {
    const cells = cellsOf(sheet, row, (question) => {
      if (!asked.has(question)) asked.set(question, { question, name: cellAt(row, columns.name) });
    });
    if (isTotal(row) && !cells.isOurs) return;

    const name = cells.text('name');
    if (name === undefined) throw new Problem('importing.noName');
    if (row.cells.slice(table.headings.length).some(Boolean)) {
      throw new Problem('importing.extraCells');
    }
    const isANote = !isListOfNames && isBare(row) && cells.ask('bareNames') === 'leaveOut';
    if (!isANote) await planner.add(cells, name);
  }

  await inSteps(table.rows, onProgress, async (rows) => {
    for (const row of rows) {
      try {
        await add(row);
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        badRows.push(badRow(row, error.code, error.details));
      }
    }
  });

  const outcomes = planner.outcomes();
  const added = outcomes.filter((outcome) => outcome.isNew).length;
  const unchanged = outcomes.filter((outcome) => outcome.edits.length === 0).length;
  const preview = {
    added,
    updated: outcomes.length - added - unchanged,
    unchanged,
    worth: sumOf(outcomes, (outcome) => Math.max(outcome.amount, 0)),
    owed: sumOf(outcomes, (outcome) => Math.max(-outcome.amount, 0)),
    badRows,
    questions: [...asked.values()],
    settled: [...asked.keys()].every((question) => answers[question] !== undefined),
  };
  return { preview, outcomes };
}

/** What importing the sheet would do. Nothing is saved. */
export async function previewSheet(
  books: Books,
  sheet: Sheet,
  onProgress?: OnProgress,
): Promise<SheetPreview> {
  return (await planSheet(books, sheet, onProgress)).preview;
}

/** Imports the sheet, all or nothing. It is read afresh, since sync may have changed the books. */
export function importSheet(
  books: Books,
  sheet: Sheet,
  { leaveOutBadRows = false, onProgress }: ImportOptions = {},
): Promise<SheetPreview> {
  return inTransaction(books, async (books) => {
    const { preview, outcomes } = await planSheet(books, sheet, (share) =>
      onProgress?.(share * CHECKING_SHARE),
    );
    if (!preview.settled) throw new Problem('importing.unanswered');
    if (preview.badRows.length > 0 && !leaveOutBadRows) throw new Problem('importing.hasBadRows');

    // Every row that names a new godown makes it, and it may be saved only once.
    const edits = new Map(outcomes.flatMap(({ edits }) => edits.map((edit) => [edit.id, edit])));
    await inSteps(
      [...edits.values()],
      (share) => onProgress?.(CHECKING_SHARE + share * (1 - CHECKING_SHARE)),
      (chunk) => saveRecords(books, chunk),
    );
    return preview;
  });
}
