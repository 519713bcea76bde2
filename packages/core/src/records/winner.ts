import { isSameSave } from './stamp';

import type { Version } from './version';

/** Stages only rise, so a stale draft can never erase an issued bill. */
export const STAGES = { draft: 0, deletedDraft: 1, issued: 2, cancelled: 3, deleted: 4 } as const;

/** Records other than documents count as issued from the start. */
export function stageOf(version: Version): number {
  const state = version.table === 'document' ? version.data.state : 'issued';
  if (!version.deleted) return STAGES[state];
  return state === 'draft' ? STAGES.deletedDraft : STAGES.deleted;
}

/** Decides between two versions of one record, the same way on every device and on the server. */
export function beats(challenger: Version, holder: Version): boolean {
  if (stageOf(challenger) !== stageOf(holder)) return stageOf(challenger) > stageOf(holder);
  if (challenger.updatedAt !== holder.updatedAt) return challenger.updatedAt > holder.updatedAt;
  return challenger.deviceId > holder.deviceId;
}

/** Whether two copies of a record come from one save. Their numbers may still differ. */
export function isSameVersion(a: Version, b: Version): boolean {
  return a.table === b.table && stageOf(a) === stageOf(b) && isSameSave(a, b);
}
