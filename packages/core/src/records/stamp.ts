import { z } from 'zod';

import * as field from './fields';

/** Who saved a version of a record, when, and on top of what. */
export const stampSchema = z.object({
  deleted: z.boolean(),
  updatedAt: z.int().min(0),
  deviceId: field.id,
  /** The phone number that was signed in. */
  author: field.shortText,
  /** Each device's count of saves of this record, as far as this version had seen them. */
  seen: z.record(field.id, z.int().min(1)),
});

export type Stamp = z.infer<typeof stampSchema>;

interface Saver {
  deviceId: string;
  author: string;
  now: number;
}

/** An edit beats the version it was made on, whatever the clocks say. */
export function nextStamp(previous: Stamp | undefined, saver: Saver, deleted: boolean): Stamp {
  const { deviceId, author, now } = saver;
  const seen = previous?.seen ?? {};
  return {
    deleted,
    updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
    deviceId,
    author,
    seen: { ...seen, [deviceId]: (seen[deviceId] ?? 0) + 1 },
  };
}

/** Whether `later` was made with knowledge of every save that led to `earlier`. */
export function hasSeen(later: Stamp, earlier: Stamp): boolean {
  return Object.entries(earlier.seen).every(
    ([deviceId, saves]) => (later.seen[deviceId] ?? 0) >= saves,
  );
}

export function isSameSave(a: Stamp, b: Stamp): boolean {
  return (
    a.deviceId === b.deviceId &&
    a.updatedAt === b.updatedAt &&
    a.seen[a.deviceId] === b.seen[b.deviceId]
  );
}
