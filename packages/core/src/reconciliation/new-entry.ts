import { getOpenLine, matchLine, noteFrom } from './matching';
import { type Books, inTransaction, saveRecord } from '../books';
import { type CategoryLabels, keepCategory } from '../expenses';
import { savePayment } from '../payments';

import type { Paise } from '../money';
import type { MoneyPurpose, PaymentMode, StatementLine } from '../records';

/** What a line that the books lack really was. Its date, amount and account are the line's. */
export type NewEntry =
  | { kind: 'payment'; partyId: string }
  | { kind: 'expense'; categoryId: string }
  | { kind: 'transfer'; otherAccountId: string }
  | { kind: MoneyPurpose };

/** What a line of this amount can be. */
export function entryKindsFor(amount: Paise): NewEntry['kind'][] {
  return amount > 0
    ? ['payment', 'transfer', 'otherIncome', 'ownerIn', 'loanTaken']
    : ['payment', 'expense', 'transfer', 'ownerOut', 'loanRepaid'];
}

function modeNamedIn(description: string): PaymentMode {
  if (/\bupi\b/i.test(description)) return 'upi';
  return /\b(chq|cheque|clg)\b/i.test(description) ? 'cheque' : 'bank';
}

async function saveEntry(
  books: Books,
  line: StatementLine,
  entry: NewEntry,
  t: CategoryLabels,
): Promise<string> {
  const { accountId, date } = line;
  const isIn = line.amount > 0;
  const details = { accountId, date, amount: Math.abs(line.amount), note: noteFrom(line) };

  switch (entry.kind) {
    case 'payment':
      return savePayment(books, {
        ...details,
        direction: isIn ? 'in' : 'out',
        partyId: entry.partyId,
        mode: modeNamedIn(line.description),
        waived: 0,
        chosenIds: [],
        reference: '',
      });
    case 'expense':
      await keepCategory(books, entry.categoryId, t);
      return saveRecord(books, 'expense', { ...details, categoryId: entry.categoryId });
    case 'transfer':
      return saveRecord(books, 'transfer', {
        ...details,
        fromAccountId: isIn ? entry.otherAccountId : accountId,
        toAccountId: isIn ? accountId : entry.otherAccountId,
      });
    default:
      return saveRecord(books, 'moneyEntry', { ...details, purpose: entry.kind });
  }
}

/** Enters a line in the books and matches it with its entry, all or nothing. */
export function createEntryFromLine(
  books: Books,
  lineId: string,
  entry: NewEntry,
  t: CategoryLabels,
): Promise<void> {
  return inTransaction(books, async (books) => {
    const line = await getOpenLine(books, lineId);
    const id = await saveEntry(books, line, entry, t);
    await matchLine(books, lineId, [{ id, date: line.date, amount: line.amount }], t);
  });
}
