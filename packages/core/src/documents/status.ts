import { DOCUMENT_RULES, type DocumentKind } from '../records';

import type { Tables } from '../books';
import type { Day } from '../dates';
import type { Paise } from '../money';

/** Its words are `documents.statuses.<status>`. */
export type BillStatus =
  | 'draft'
  | 'open'
  | 'converted'
  | 'unpaid'
  | 'partlyPaid'
  | 'overdue'
  | 'paid'
  | 'onCredit'
  | 'returned'
  | 'cancelled';

export interface BillFacts {
  kind: DocumentKind;
  state: Tables['documents']['state'];
  total: Paise;
  due: Paise;
  dueDate: Day | null;
  /** What the returns against it come to. */
  returned: Paise;
  convertedToId: string | null;
}

export function statusOf(bill: BillFacts, today: Day): BillStatus {
  const { convertsTo, isReturn } = DOCUMENT_RULES[bill.kind];
  if (bill.state === 'draft') return 'draft';
  if (bill.state !== 'issued') return 'cancelled';
  if (convertsTo) return bill.convertedToId ? 'converted' : 'open';
  if (isReturn) return 'returned';

  const kept = bill.total - bill.returned;
  if (bill.due === 0) return bill.returned > 0 && kept <= 0 ? 'returned' : 'paid';
  if (bill.dueDate !== null && bill.dueDate < today) return 'overdue';
  return bill.due < kept ? 'partlyPaid' : 'unpaid';
}
