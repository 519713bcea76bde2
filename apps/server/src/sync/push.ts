import { Problem } from '@bahi/core/problems';
import { confirmedNumberOf, type Envelope, type Version } from '@bahi/core/records';

import { billerView } from './biller-view';
import { type Change, readChange } from './change';
import { trackCredit } from './credit';
import { judge, type Sender } from './judge';
import { decideNumbers } from './numbering';
import { append, type Entry, readStanding, type Shop } from './records';
import { applicantFor, clashFor, entriesFor, type Ruling, settle, type Settled } from './rulings';
import { areNumbersHeld, devicesOfOthers } from '../members/devices';

import type { Member } from '../auth/caller';
import type { Services } from '../services';
import type { PushReply, PushResult } from '@bahi/core/sync';

export interface Pushed {
  reply: PushReply;
  /** Whether any document was confirmed under another number than it proposed. */
  renumbered: boolean;
}

async function ruleOn(shop: Shop, sender: Sender, versions: Version[]): Promise<Ruling[]> {
  const standing = await readStanding(
    shop,
    versions.map(({ id }) => id),
  );
  return versions.map((sent) => {
    const before = standing.get(sent.id);
    return { ...judge(sender, sent, before), sent, before };
  });
}

/** A clash that is known already, and perhaps settled, is left as it is. */
async function newClashes(shop: Shop, rulings: Ruling[]): Promise<Entry[]> {
  const clashes = rulings.flatMap(clashFor);
  const known = await readStanding(
    shop,
    clashes.map(({ id }) => id),
  );
  return clashes
    .filter(({ id }) => !known.has(id))
    .map((version) => ({ version, outcome: 'stored' }));
}

async function store(services: Services, sender: Member, versions: Version[]): Promise<Settled[]> {
  const areHeld = await areNumbersHeld(services, sender.businessId);
  const othersDevices = await devicesOfOthers(services, sender);
  const receipt = { receivedAt: services.clock.now(), sentBy: sender.phone };

  return services.commit(async (db) => {
    const shop = { db, businessId: sender.businessId };
    const rulings = await ruleOn(shop, { ...sender, othersDevices }, versions);
    const applicants = rulings.flatMap((ruling) => applicantFor(sender, ruling));
    const numbers = await decideNumbers(shop, applicants, { areHeld });
    const settled = rulings.map((ruling) => settle(ruling, numbers));

    const stored = rulings.filter(({ outcome }) => outcome === 'stored');
    await trackCredit(
      shop,
      stored.map(({ before, sent }) => ({ before, after: sent })),
    );
    await append(shop, settled.flatMap(entriesFor), receipt);
    await append(shop, await newClashes(shop, rulings), receipt);
    return settled;
  });
}

function copyFor({ role, phone }: Member, standing: Version | undefined): Envelope | null {
  if (!standing) return null;
  return role === 'owner' ? standing : billerView(standing, phone);
}

function resultOf(sender: Member, settled: Settled): PushResult {
  const { sent, after } = settled;
  if (settled.outcome === 'stored' || settled.outcome === 'repeat') {
    return { id: sent.id, outcome: 'stored', number: confirmedNumberOf(after) };
  }

  const copy = copyFor(sender, after);
  if (settled.outcome !== 'refused') return { id: sent.id, outcome: 'stale', copy };
  return { id: sent.id, outcome: 'refused', reason: settled.reason, copy };
}

function isRenumbered({ outcome, sent, after }: Settled): boolean {
  const confirmed = confirmedNumberOf(after);
  const proposed = sent.table === 'document' ? sent.data.number : null;
  if (outcome === 'refused' || !confirmed || !proposed) return false;
  return confirmed.sequence !== proposed.sequence;
}

export async function push(services: Services, sender: Member, changes: Change[]): Promise<Pushed> {
  const results = new Map<string, PushResult>();
  const versions: Version[] = [];
  const faults = new Map<string, Problem>();
  for (const change of changes) {
    const read = readChange(change, sender, services.generation);
    if (read instanceof Problem) faults.set(change.id, read);
    else versions.push(read);
  }

  const settled = await store(services, sender, versions);
  for (const each of settled) results.set(each.sent.id, resultOf(sender, each));

  const shop = { db: services.books, businessId: sender.businessId };
  const standing = await readStanding(shop, [...faults.keys()]);
  for (const [id, { code }] of faults) {
    results.set(id, {
      id,
      outcome: 'refused',
      reason: code,
      copy: copyFor(sender, standing.get(id)),
    });
  }

  return {
    reply: { role: sender.role, results: changes.flatMap(({ id }) => results.get(id) ?? []) },
    renumbered: settled.some(isRenumbered),
  };
}
