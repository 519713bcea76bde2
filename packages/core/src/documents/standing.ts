import { Problem } from '../problems';
import { type Document, DOCUMENT_RULES } from '../records';
import { mayChange } from './reopen';
import { returnableLines } from './return-pricing';
import { returnsAgainst } from './returns';
import { type BillRow, readRows } from './rows';
import { type PaymentOnBill, paymentsOn } from './ties';

import type { Books, Saved } from '../books';

const ACTIONS = [
  'pay',
  'convert',
  'edit',
  'return',
  'duplicate',
  'repeat',
  'history',
  'cancel',
  'delete',
] as const;

export type DocumentAction = (typeof ACTIONS)[number];

/** Where a document stands, what it is tied to, and what this person can do with it. */
export interface Standing extends BillRow {
  /** What it was made from or into, the bill that it returns, and the returns against it. */
  linked: BillRow[];
  payments: PaymentOnBill[];
  actions: DocumentAction[];
  /** The one of them that it is waiting for. */
  nextStep: DocumentAction | undefined;
}

function rowsOf(books: Books, ids: string[]): Promise<BillRow[]> {
  return readRows(books, { index: 'id', each: ids }, [], { offset: 0, limit: ids.length });
}

function actionsOn(
  books: Books,
  document: Document,
  row: BillRow,
  returns: Document[],
): DocumentAction[] {
  const { returnedBy, isReturn } = DOCUMENT_RULES[document.kind];
  const isOwner = books.user.role === 'owner';
  const isIssued = document.state === 'issued';
  const isFree = mayChange(books, document) && row.status !== 'converted';
  const lines = [...returnableLines({ original: document, returns }).values()];

  const allowed: Record<DocumentAction, boolean> = {
    pay: isOwner && row.due > 0,
    convert: row.status === 'open',
    edit: isFree && document.state !== 'cancelled',
    return: isIssued && !!returnedBy && lines.some(({ left }) => left > 0),
    duplicate: !isReturn,
    repeat: isOwner && isIssued && document.kind === 'invoice' && document.party !== null,
    history: isOwner && document.state !== 'draft',
    cancel: isFree && isIssued,
    delete: isFree,
  };
  return ACTIONS.filter((action) => allowed[action]);
}

export async function standingOf(books: Books, document: Saved<Document>): Promise<Standing> {
  const [row] = await rowsOf(books, [document.id]);
  if (!row) throw new Problem('common.notFound');

  const returns = await returnsAgainst(books, document.id);
  const ties = [document.sourceId, document.original?.id, row.convertedToId];
  const linkedIds = [
    ...ties.filter((id) => typeof id === 'string'),
    ...returns.map(({ id }) => id),
  ];
  const actions = actionsOn(books, document, row, returns);
  const awaited: DocumentAction[] = row.status === 'draft' ? ['edit'] : ['pay', 'convert'];
  return {
    ...row,
    linked: await rowsOf(books, linkedIds),
    payments: await paymentsOn(books, document.id),
    actions,
    nextStep: actions.find((action) => awaited.includes(action)),
  };
}
