import { listOf } from '@bahi/core/books';
import { type DocumentNumber, type Version, withNumber } from '@bahi/core/records';

import { append, type Entry, readStanding, seriesOf, type Shop } from './records';

import type { BookTables } from '../storage/books';
import type { SelectQueryBuilder } from 'kysely';

/** A document that has no confirmed number on the server, with the one it came with. */
export interface Applicant {
  id: string;
  series: string;
  /** If this says confirmed, the server gave it before a restore and is asked to honour it. */
  number: DocumentNumber;
}

/** The number that each applicant now has, by id. */
type Numbers = Map<string, DocumentNumber>;

type SequenceQuery = SelectQueryBuilder<BookTables, 'records', { sequence: number | null }>;

export function applicantOf(version: Version): Applicant | [] {
  const series = seriesOf(version);
  if (!series || version.table !== 'document' || !version.data.number) return [];
  return { id: version.id, series, number: version.data.number };
}

function sequencesIn({ db, businessId }: Shop, series: string): SequenceQuery {
  return db
    .selectFrom('records')
    .select('sequence')
    .where('businessId', '=', businessId)
    .where('series', '=', series)
    .where('sequence', 'is not', null);
}

async function setOf(query: SequenceQuery): Promise<Set<number | null>> {
  return new Set((await query.execute()).map((row) => row.sequence));
}

/** Those who claim a sequence that nobody else has. */
async function soundClaims(shop: Shop, series: string, all: Applicant[]): Promise<Applicant[]> {
  const claimants = all.filter(({ number }) => number.confirmed);
  if (claimants.length === 0) return [];

  const claimed = listOf(claimants.map(({ number }) => number.sequence));
  const taken = await setOf(sequencesIn(shop, series).where('sequence', 'in', claimed));
  const sound: Applicant[] = [];
  for (const claimant of claimants) {
    if (!taken.has(claimant.number.sequence)) sound.push(claimant);
    taken.add(claimant.number.sequence);
  }
  return sound;
}

/** Gives each the lowest free sequence from `start`, and adds these to `given`. */
async function giveLowestFree(
  shop: Shop,
  { series, start }: { series: string; start: number },
  applicants: Applicant[],
  given: Numbers,
): Promise<void> {
  const key = { businessId: shop.businessId, series, start };
  const counter = await shop.db
    .selectFrom('counters')
    .select('next')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  let next = counter?.next ?? start;

  const taken = await setOf(sequencesIn(shop, series).where('sequence', '>=', next));
  for (const { sequence } of given.values()) taken.add(sequence);

  for (const { id, number } of applicants) {
    while (taken.has(next)) next += 1;
    given.set(id, { ...number, sequence: next, confirmed: true });
    next += 1;
  }
  await shop.db
    .insertInto('counters')
    .orReplace()
    .values({ ...key, next })
    .execute();
}

async function confirmInSeries(
  shop: Shop,
  series: string,
  applicants: Applicant[],
  areHeld: boolean,
): Promise<Numbers> {
  const claims = await soundClaims(shop, series, applicants);
  const given: Numbers = new Map(claims.map(({ id, number }) => [id, number]));
  if (areHeld) return given;

  const waiting = applicants.filter(({ id }) => !given.has(id));
  for (const start of new Set(waiting.map(({ number }) => number.start))) {
    const fromStart = waiting.filter(({ number }) => number.start === start);
    await giveLowestFree(shop, { series, start }, fromStart, given);
  }
  return given;
}

/** While numbers are held, claims are honoured and everyone else stays provisional. */
export async function decideNumbers(
  shop: Shop,
  applicants: Applicant[],
  { areHeld }: { areHeld: boolean },
): Promise<Numbers> {
  const numbers: Numbers = new Map();
  for (const series of new Set(applicants.map((applicant) => applicant.series))) {
    const inSeries = applicants.filter((applicant) => applicant.series === series);
    const confirmed = await confirmInSeries(shop, series, inSeries, areHeld);
    for (const { id, number } of inSeries) {
      numbers.set(id, confirmed.get(id) ?? { ...number, confirmed: false });
    }
  }
  return numbers;
}

/** Numbers the documents that came in while numbers were held, in the order they came. */
export async function numberThoseWaiting(shop: Shop, now: number): Promise<void> {
  const waiting = await shop.db
    .selectFrom('records')
    .select('id')
    .where('businessId', '=', shop.businessId)
    .where('series', 'is not', null)
    .where('sequence', 'is', null)
    .orderBy('position')
    .execute();
  const standing = await readStanding(
    shop,
    waiting.map(({ id }) => id),
  );
  const versions = waiting.flatMap(({ id }) => standing.get(id) ?? []);

  const numbers = await decideNumbers(shop, versions.flatMap(applicantOf), { areHeld: false });
  const entries = versions.map((version): Entry => ({
    version: withNumber(version, numbers.get(version.id) ?? null),
    outcome: 'numbered',
  }));
  await append(shop, entries, { receivedAt: now, sentBy: '' });
}
