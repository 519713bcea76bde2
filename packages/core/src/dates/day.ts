import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A business date, `YYYY-MM-DD` in Indian time. It is never an instant, and sorts as text. */
export type Day = string;

/** `YYYY-MM` */
export type Month = string;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

const INDIA_AHEAD_OF_UTC_MS = 5.5 * 60 * 60 * 1000;

/** What a wall clock in India shows at an instant, as `YYYY-MM-DDTHH:mm`. */
export function indianTime(instant: number): string {
  return new Date(instant + INDIA_AHEAD_OF_UTC_MS).toISOString().slice(0, 16);
}

export function dayAt(instant: number): Day {
  return indianTime(instant).slice(0, 10);
}

export function today(clock: Clock): Day {
  return dayAt(clock.now());
}

/** Midnight of that day in the device's own zone, which is how date pickers and date-fns count. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function fromLocalDate(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function plusDays(day: Day, days: number): Day {
  return fromLocalDate(addDays(toLocalDate(day), days));
}

/** A day that the later month lacks becomes its last: 31 January and a month is 28 February. */
export function plusMonths(day: Day, months: number): Day {
  return fromLocalDate(addMonths(toLocalDate(day), months));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(toLocalDate(later), toLocalDate(earlier));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return toLocalDate(day).getDay();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}
