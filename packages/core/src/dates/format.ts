import { type Day, dayAt, indianTime } from './day';

/** `07/01/2027`, the same in every language. */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('/');
}

/** `18:05`, in Indian time. */
export function formatTime(instant: number): string {
  return indianTime(instant).slice(11);
}

/** `07/01/2027 18:05` */
export function formatInstant(instant: number): string {
  return `${formatDay(dayAt(instant))} ${formatTime(instant)}`;
}
