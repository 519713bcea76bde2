import { sql } from 'kysely';

import {
  type Books,
  type Edit,
  listRecords,
  readVersions,
  saveAutomaticRecords,
  type Saved,
} from '../books';
import { type Day, plusDays, today } from '../dates';
import { copyOf, draftOf } from '../documents';
import { type Document, idFromCause, type Schedule } from '../records';
import { dateOfTurn, firstTurnOf, turnFrom } from './calendar';

import type { Paise } from '../money';

export interface WaitingDraft {
  id: string;
  date: Day;
  partyName: string;
  grandTotal: Paise;
}

function draftId(schedule: Saved<Schedule>, date: Day): string {
  return idFromCause(schedule.id, 'draft', date);
}

/** A draft that has since been issued or deleted still counts as made. */
async function wasDrafted(books: Books, schedule: Saved<Schedule>, date: Day): Promise<boolean> {
  const versions = await readVersions(books, [draftId(schedule, date)]);
  return versions.size > 0;
}

/** The dates that have come since the last draft. Looking backwards keeps old schedules quick. */
async function missedDates(books: Books, schedule: Saved<Schedule>): Promise<Day[]> {
  const { endDate } = schedule;
  const now = today(books.clock);
  const lastDay = endDate !== null && endDate < now ? endDate : now;
  const firstTurn = firstTurnOf(schedule);
  const lastTurn = turnFrom(schedule, plusDays(lastDay, 1)) - 1;

  const dates: Day[] = [];
  for (let turn = lastTurn; turn >= firstTurn; turn -= 1) {
    const date = dateOfTurn(schedule, turn);
    if (await wasDrafted(books, schedule, date)) break;
    dates.unshift(date);
  }
  return dates;
}

/** The first of its dates from today that has no draft, whatever the end date says. */
export async function upcomingDate(books: Books, schedule: Saved<Schedule>): Promise<Day> {
  let turn = Math.max(firstTurnOf(schedule), turnFrom(schedule, today(books.clock)));
  while (await wasDrafted(books, schedule, dateOfTurn(schedule, turn))) turn += 1;
  return dateOfTurn(schedule, turn);
}

/** The invoice that a schedule repeats. Cancelling or deleting that one bill does not stop it. */
export async function findTemplate(books: Books, templateId: string): Promise<Document | null> {
  const version = (await readVersions(books, [templateId])).get(templateId);
  return version?.table === 'document' ? version.data : null;
}

export async function makeDraftsOf(books: Books, schedule: Saved<Schedule>): Promise<number> {
  const dates = schedule.active ? await missedDates(books, schedule) : [];
  const template = dates.length > 0 ? await findTemplate(books, schedule.templateId) : null;
  if (!template) return 0;

  const drafts: Edit[] = [];
  for (const date of dates) {
    const bill = await copyOf(books, template, 'invoice', date);
    const data = draftOf(books, { ...bill, scheduleId: schedule.id });
    drafts.push({ table: 'document', id: draftId(schedule, date), data });
  }
  return saveAutomaticRecords(books, drafts);
}

/** Makes every draft whose date has come, and returns how many. It is safe to run at any time. */
export async function makeDueDrafts(books: Books): Promise<number> {
  if (books.user.role !== 'owner') return 0;

  let made = 0;
  for (const schedule of await listRecords(books, 'schedule')) {
    made += await makeDraftsOf(books, schedule);
  }
  return made;
}

/** Drafts that schedules have made and nobody has issued or deleted, the oldest first. */
export function listWaitingDrafts(books: Books): Promise<WaitingDraft[]> {
  return books.db
    .selectFrom('documents')
    .innerJoin('records', 'records.key', 'documents.source')
    .select(['documents.id', 'documents.date', 'partyName', 'grandTotal'])
    .where('state', '=', sql.lit('draft'))
    .where(sql`records.data ->> 'scheduleId'`, 'is not', null)
    .orderBy('documents.date')
    .orderBy('documents.id')
    .execute();
}
