import { version as uuidVersion } from 'uuid';

import {
  beats,
  billerMaySave,
  confirmedNumberOf,
  hasSeen,
  isSameVersion,
  type Version,
} from '@bahi/core/records';

import { seriesOf } from './records';

import type { Member } from '../auth/caller';
import type { Problem } from '@bahi/core/problems';

/** `repeat` is the standing version over again, as when a reply was lost. */
export type Verdict =
  { outcome: 'stored' | 'repeat' | 'stale' } | { outcome: 'refused'; reason: Problem['code'] };

export interface Sender extends Member {
  /** The ids of the devices on which other people have joined the business. */
  othersDevices: string[];
}

/** Far beyond any clock, and far enough below 2^53 that the owner's next edit can count past it. */
const HIGHEST_BILLER_COUNT = 2 ** 50;

function refused(reason: Problem['code']): Verdict {
  return { outcome: 'refused', reason };
}

function belongsInBooks(sender: Member, sent: Version, standing: Version | undefined): boolean {
  if (sent.table === 'outline' || (standing && standing.table !== sent.table)) return false;
  return (sent.table === 'business') === (sent.id === sender.businessId);
}

/**
 * An owner's device passes on others' work after a restore. A biller speaks only for themselves,
 * though their new phone may bring what they saved on the old one.
 */
function isBillersOwnSave(biller: Sender, sent: Version): boolean {
  const counts = [sent.updatedAt, ...Object.values(sent.seen)];
  return (
    !biller.othersDevices.includes(sent.deviceId) &&
    sent.author === biller.phone &&
    counts.every((count) => count <= HIGHEST_BILLER_COUNT)
  );
}

function billerMaySend(biller: Sender, sent: Version, standing: Version | undefined): boolean {
  if (!isBillersOwnSave(biller, sent)) return false;
  // Ids worked out from a cause are reserved for what the owner's devices will make.
  if (!standing) return uuidVersion(sent.id) !== 5 && billerMaySave(biller.phone, undefined, sent);

  // Sending once more what the server has already taken changes nothing, so it is no edit.
  const isOldNews = hasSeen(standing, sent) && !beats(sent, standing);
  return billerMaySave(biller.phone, isOldNews ? undefined : standing, sent);
}

function differInSeries(sent: Version, standing: Version): boolean {
  const [a, b] = [seriesOf(sent), seriesOf(standing)];
  return a !== null && b !== null && a !== b;
}

/** Decides what becomes of one version that was pushed. */
export function judge(sender: Sender, sent: Version, standing: Version | undefined): Verdict {
  const isBiller = sender.role === 'biller';
  if (isBiller && !billerMaySend(sender, sent, standing)) return refused('common.ownerOnly');
  if (!belongsInBooks(sender, sent, standing)) return refused('common.invalid');
  if (!standing) return { outcome: 'stored' };

  // A confirmed number ties a document to its kind and year, whichever version is the later.
  if (differInSeries(sent, standing)) {
    if (confirmedNumberOf(standing) || isBiller) return refused('sync.yearChanged');
    if (confirmedNumberOf(sent)) return { outcome: 'stored' };
  }

  if (isSameVersion(sent, standing)) return { outcome: 'repeat' };
  return { outcome: beats(sent, standing) ? 'stored' : 'stale' };
}
