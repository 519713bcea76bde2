import { guessStatement } from './mapping';
import {
  type BankLine,
  lacksStatementColumns,
  previewStatement,
  type Statement,
  type StatementPreview,
} from './preview';
import { STATEMENT_VOCABULARY } from './vocabulary';
import {
  type Books,
  type Edit,
  findRecord,
  getRecord,
  inTransaction,
  saveAutomaticRecords,
  saveRecord,
} from '../../books';
import { Problem } from '../../problems';
import { idFromCause, type StatementMapping } from '../../records';
import { inSteps, type OnProgress } from '../progress';
import { plainKey } from '../table/headings';
import { readTable, type Table } from '../table/table';

export interface StatementFile {
  table: Table;
  preview: StatementPreview;
}

const LONGEST_HEADINGS = 2000;

/** Reads a bank statement as the mapping says, or as seems likeliest when none is given. */
export function readStatement(bytes: Uint8Array, mapping?: StatementMapping): Statement {
  const table = readTable(bytes, STATEMENT_VOCABULARY);
  const read = mapping ? previewStatement(table, mapping) : guessStatement(table);
  if (lacksStatementColumns(read.mapping)) throw new Problem('importing.noStatementColumns');
  return { mapping: read.mapping, lines: read.lines, unreadable: read.unreadable };
}

function layoutId(accountId: string): string {
  return idFromCause(accountId, 'statementLayout');
}

function headingsKey({ headings }: Table): string {
  return headings.map(plainKey).join().slice(0, LONGEST_HEADINGS);
}

/** Opens a statement for a person to check, with the mapping that they last confirmed if it fits. */
export async function openStatement(
  books: Books,
  accountId: string,
  bytes: Uint8Array,
): Promise<StatementFile> {
  const table = readTable(bytes, STATEMENT_VOCABULARY);
  const layout = await findRecord(books, 'statementLayout', layoutId(accountId));
  const earlier = layout?.headings === headingsKey(table) ? layout.mapping : undefined;
  return { table, preview: guessStatement(table, earlier) };
}

/** Adds the lines that the account does not have yet, and returns how many those were. */
export function importStatement(
  books: Books,
  accountId: string,
  { table, preview }: StatementFile,
  onProgress?: OnProgress,
): Promise<number> {
  const copies = new Map<string, number>();

  function editFor(line: BankLine): Edit {
    const cause = `${line.date} ${line.amount} ${plainKey(line.description)}`;
    const copy = (copies.get(cause) ?? 0) + 1;
    copies.set(cause, copy);
    const id = idFromCause(accountId, 'statementLine', cause, copy);
    return { table: 'statementLine', id, data: { accountId, ...line } };
  }

  return inTransaction(books, async (books) => {
    await getRecord(books, 'moneyAccount', accountId);
    const layout = { accountId, headings: headingsKey(table), mapping: preview.mapping };
    await saveRecord(books, 'statementLayout', layout, layoutId(accountId));

    let added = 0;
    await inSteps(preview.lines, onProgress, async (lines) => {
      added += await saveAutomaticRecords(books, lines.map(editFor));
    });
    return added;
  });
}
