import { NIL } from 'uuid';

import {
  clashBetween,
  confirmedNumberOf,
  type DocumentNumber,
  isOwnSale,
  type Stamp,
  type Version,
  withNumber,
} from '@bahi/core/records';

import { type Applicant, applicantOf } from './numbering';

import type { Verdict } from './judge';
import type { Entry } from './records';
import type { Member } from '../auth/caller';

// What follows from a verdict: which version stands, under what number, and what is kept. Pure.

/** A version that was pushed, the one that stood when it came, and the verdict between them. */
export type Ruling = Verdict & { sent: Version; before: Version | undefined };

/** A ruling with the version that stands after it, under its final number. */
export type Settled = Ruling & { after: Version | undefined };

/** As with all that is made automatically, any person's version of the record beats it. */
const SERVER_STAMP: Stamp = { deleted: false, updatedAt: 0, deviceId: NIL, author: '', seen: {} };

/** Even a stale copy can bring back a number that a restore made the server forget. */
export function applicantFor(sender: Member, { outcome, sent, before }: Ruling): Applicant | [] {
  if (outcome === 'refused' || confirmedNumberOf(before)) return [];
  if (outcome === 'stored') return applicantOf(sent);

  const isTheirs = sender.role === 'owner' || (before && isOwnSale(before, sender.phone));
  return isTheirs && confirmedNumberOf(sent) ? applicantOf(sent) : [];
}

export function settle(ruling: Ruling, numbers: Map<string, DocumentNumber>): Settled {
  const winner = ruling.outcome === 'stored' ? ruling.sent : ruling.before;
  const number = confirmedNumberOf(ruling.before) ?? numbers.get(ruling.sent.id) ?? null;
  return { ...ruling, after: winner && withNumber(winner, number) };
}

export function entriesFor({ outcome, sent, before, after }: Settled): Entry[] {
  if (outcome === 'stored') return [{ version: after ?? sent, outcome }];

  const entries: Entry[] = outcome === 'repeat' ? [] : [{ version: sent, outcome }];
  if (after && confirmedNumberOf(after) && !confirmedNumberOf(before)) {
    entries.push({ version: after, outcome: 'numbered' });
  }
  return entries;
}

export function clashFor({ outcome, sent, before }: Ruling): Version | [] {
  if (!before || outcome === 'refused' || outcome === 'repeat') return [];
  const clash = outcome === 'stored' ? clashBetween(sent, before) : clashBetween(before, sent);
  return clash ? { ...SERVER_STAMP, ...clash } : [];
}
