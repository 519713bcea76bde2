import { sql } from 'kysely';

import { balanceOf, type Books, type Due, getRecord, listRecords, saveRecord } from '../books';
import { getBusiness } from '../business';
import { type Day, formatDay, today } from '../dates';
import { formatRupees, type Paise, sumOf } from '../money';
import { Problem } from '../problems';
import { idFromCause, TO_GET } from '../records';
import { entryHeading, type EntryTitle, withEntries } from './entries';
import { ALL_DUES } from './over-refunded';

import type { Labels } from '../text';

export type ReminderLabels = Labels<
  EntryTitle | `parties.reminder.${'opening' | 'more' | 'upi' | 'thanks'}`
>;

const BILLS_IN_A_REMINDER = 3;

async function oldestBills(books: Books, partyId: string, t: ReminderLabels): Promise<string> {
  const { rows: dues } = await sql<Due>`
    select * from (${ALL_DUES}) where partyId = ${partyId} order by date, id`.execute(books.db);
  const oldest = await withEntries(books, dues.slice(0, BILLS_IN_A_REMINDER));
  const lines = oldest.map(
    (debt) => `• ${entryHeading(debt, t)}, ${formatDay(debt.date)}: ${formatRupees(debt.due)}`,
  );
  const count = dues.length - oldest.length;
  if (count > 0) lines.push(t('parties.reminder.more', { count }));
  return lines.join('\n');
}

/** The UPI ID goes as text, because UPI apps refuse tap-to-pay links to small shops. */
export async function writeReminder(
  books: Books,
  partyId: string,
  t: ReminderLabels,
): Promise<{ phone: string; text: string }> {
  const { name, phone } = await getRecord(books, 'party', partyId);
  const { name: shop, upiId } = await getBusiness(books);
  const balance = await balanceOf(books, 'party', partyId);
  if (balance <= 0) throw new Problem('parties.nothingDue');

  const paragraphs = [
    t('parties.reminder.opening', { name, shop, amount: formatRupees(balance) }),
    await oldestBills(books, partyId, t),
    upiId && t('parties.reminder.upi', { upiId }),
    t('parties.reminder.thanks'),
  ];
  return { phone, text: paragraphs.filter(Boolean).join('\n\n') };
}

export async function noteReminded(books: Books, partyId: string): Promise<void> {
  const reminder = { partyId, date: today(books.clock) };
  await saveRecord(books, 'reminder', reminder, idFromCause(partyId, 'reminder'));
}

export interface LatePayer {
  id: string;
  name: string;
  overdue: Paise;
  /** The date of the oldest overdue debt. */
  dueSince: Day;
  remindedOn: Day | null;
}

export interface ToCollect {
  total: Paise;
  /** The longest overdue first. */
  parties: LatePayer[];
}

export async function listToCollect(books: Books): Promise<ToCollect> {
  const { rows } = await sql<Omit<LatePayer, 'remindedOn'>>`
    select id, name, overdue, dueSince
    from (
      select partyId, sum(due) as overdue, min(date) as dueSince from (${ALL_DUES})
      where side = ${TO_GET} and dueDate < ${today(books.clock)} group by partyId
    ) cross join parties on id = partyId
    order by dueSince, name`.execute(books.db);
  const reminders = await listRecords(books, 'reminder');
  const remindedOn = new Map(reminders.map(({ partyId, date }) => [partyId, date]));

  return {
    total: sumOf(rows, (row) => row.overdue),
    parties: rows.map((row) => ({ ...row, remindedOn: remindedOn.get(row.id) ?? null })),
  };
}

/** Whose turn it is in today's round of reminders. */
export function nextToRemind(
  parties: readonly LatePayer[],
  day: Day,
  skippedIds: readonly string[],
): LatePayer | undefined {
  return parties.find((party) => party.remindedOn !== day && !skippedIds.includes(party.id));
}
