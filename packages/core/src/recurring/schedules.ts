import { z } from 'zod';

import {
  type Books,
  getRecord,
  inTransaction,
  listRecords,
  type Saved,
  saveRecord,
} from '../books';
import { type Day, daysBetween, today } from '../dates';
import { Problem } from '../problems';
import { type Document, field, FREQUENCIES, type Schedule } from '../records';
import { dateOfTurn, turnFrom } from './calendar';
import { findTemplate, makeDraftsOf, upcomingDate } from './drafts';

export interface Recurring {
  schedule: Saved<Schedule>;
  template: Document;
  status: 'running' | 'paused' | 'ended';
  /** When it would next make a draft, were it running. */
  nextDate: Day;
}

export const recurringFormSchema = z
  .object({ frequency: z.enum(FREQUENCIES), nextDate: field.day, endDate: field.day.nullable() })
  .refine(({ nextDate, endDate }) => endDate === null || endDate >= nextDate, {
    path: ['endDate'],
    error: 'recurring.endsTooEarly',
  });

export type RecurringFormValues = z.infer<typeof recurringFormSchema>;

export interface RecurringSetup {
  template: Document;
  /** Null until the invoice has been set to repeat. */
  recurring: Recurring | null;
  values: RecurringFormValues;
}

function statusOf({ active, endDate }: Schedule, nextDate: Day): Recurring['status'] {
  if (endDate !== null && endDate < nextDate) return 'ended';
  return active ? 'running' : 'paused';
}

async function describe(
  books: Books,
  schedule: Saved<Schedule>,
  template: Document,
): Promise<Recurring> {
  const nextDate = await upcomingDate(books, schedule);
  return { schedule, template, nextDate, status: statusOf(schedule, nextDate) };
}

/** The running ones first, the soonest at the top. */
export async function listRecurring(books: Books): Promise<Recurring[]> {
  const all: Recurring[] = [];
  for (const schedule of await listRecords(books, 'schedule')) {
    const template = await findTemplate(books, schedule.templateId);
    if (template) all.push(await describe(books, schedule, template));
  }
  all.sort((a, b) => daysBetween(b.nextDate, a.nextDate));
  return ['running', 'paused', 'ended'].flatMap((status) =>
    all.filter((recurring) => recurring.status === status),
  );
}

/** The invoice's own day of the week or month, when it next comes round. */
export function suggestedDate(template: Document, frequency: Schedule['frequency'], now: Day): Day {
  const rhythm = { frequency, firstDate: template.date };
  return dateOfTurn(rhythm, Math.max(1, turnFrom(rhythm, now)));
}

export async function getRecurringSetup(books: Books, templateId: string): Promise<RecurringSetup> {
  const template = await findTemplate(books, templateId);
  if (!template) throw new Problem('common.notFound');
  if (template.kind !== 'invoice' || !template.party) throw new Problem('recurring.needsInvoice');

  const schedules = await listRecords(books, 'schedule');
  // Repeating an invoice that a schedule made hands that schedule new lines and prices to copy.
  const schedule = schedules.find(
    (each) => each.templateId === templateId || each.id === template.scheduleId,
  );
  if (!schedule) {
    const nextDate = suggestedDate(template, 'monthly', today(books.clock));
    return { template, recurring: null, values: { frequency: 'monthly', nextDate, endDate: null } };
  }

  const recurring = await describe(books, schedule, template);
  const { frequency, endDate } = schedule;
  return { template, recurring, values: { frequency, nextDate: recurring.nextDate, endDate } };
}

/** Sets an invoice to repeat, or changes how it does. Returns the schedule's id. */
export function saveRecurring(
  books: Books,
  templateId: string,
  { frequency, nextDate, endDate }: RecurringFormValues,
): Promise<string> {
  return inTransaction(books, async (books) => {
    if (nextDate < today(books.clock)) throw new Problem('recurring.dateHasPassed');
    const { template, recurring } = await getRecurringSetup(books, templateId);
    if (recurring) await makeDraftsOf(books, recurring.schedule);

    // A next date of 28 February may stand for the 31st, so a date in step keeps the old anchor.
    const rhythm = { frequency, firstDate: recurring?.schedule.firstDate ?? template.date };
    const inStep = dateOfTurn(rhythm, turnFrom(rhythm, nextDate)) === nextDate;

    const schedule: Saved<Schedule> = {
      id: recurring?.schedule.id ?? books.newId(),
      templateId,
      frequency,
      firstDate: inStep ? rhythm.firstDate : nextDate,
      notBefore: nextDate,
      endDate,
      active: recurring?.schedule.active ?? true,
    };
    await saveRecord(books, 'schedule', schedule, schedule.id);
    await makeDraftsOf(books, schedule);
    return schedule.id;
  });
}

/** Dates that came before the pause still get their drafts. */
export function pauseRecurring(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const schedule = await getRecord(books, 'schedule', id);
    await makeDraftsOf(books, schedule);
    await saveRecord(books, 'schedule', { ...schedule, active: false }, id);
  });
}

/** Dates that passed during the pause get none. */
export function resumeRecurring(books: Books, id: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const paused = await getRecord(books, 'schedule', id);
    const now = today(books.clock);
    const startsLater = paused.notBefore !== null && paused.notBefore > now;
    const schedule = { ...paused, active: true, notBefore: startsLater ? paused.notBefore : now };
    await saveRecord(books, 'schedule', schedule, id);
    await makeDraftsOf(books, schedule);
  });
}
