import { z } from 'zod';

import { PULL_PAGE, type PullReply } from '@bahi/core/sync';

import { billerView } from './biller-view';
import { guardGeneration } from './compatibility';
import { freeCredit } from './credit';
import { numberThoseWaiting } from './numbering';
import { lastPosition, type Shop, versionOf } from './records';
import { areNumbersHeld, notePull } from '../members/devices';

import type { Member } from '../auth/caller';
import type { Services } from '../services';

const PAGE_BYTES = 5 * 1024 * 1024;

export const pullQuery = z.object({
  /** `generation.position`. Blank or 0 is the start. */
  since: z
    .string()
    .regex(/^(0|\w+\.\d{1,15})?$/)
    .default(''),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE).default(PULL_PAGE),
});

interface Page {
  /** Versions as JSON. */
  bodies: string[];
  done: number;
  total: number;
}

function positionOf(services: Services, cursor: string): number {
  const [generation = '', position] = cursor.split('.');
  if (position === undefined) return 0;
  guardGeneration(services, generation);
  return Number(position);
}

/** Sizes are read first, so that a run of very long bills is never loaded only to be cut off. */
async function readPage(shop: Shop, after: number, limit: number): Promise<Page> {
  const total = await lastPosition(shop);
  if (after >= total) return { bodies: [], done: total, total };

  const standing = shop.db
    .selectFrom('records')
    .select('position')
    .where('businessId', '=', shop.businessId)
    .where('position', '>', after)
    .orderBy('position')
    .limit(limit);
  const next = shop.db
    .selectFrom('versions')
    .where('businessId', '=', shop.businessId)
    .where('position', 'in', standing)
    .orderBy('position');
  const sizes = await next
    .select(({ fn }) => ['position', fn<number>('octet_length', ['body']).as('size')])
    .execute();

  const fitting: number[] = [];
  let bytes = 0;
  for (const { position, size } of sizes) {
    bytes += size;
    if (bytes > PAGE_BYTES && fitting.length > 0) break;
    fitting.push(position);
  }

  const rows = await next.select('body').limit(fitting.length).execute();
  const isLast = fitting.length === sizes.length && sizes.length < limit;
  const done = isLast ? total : Math.max(...fitting);
  return { bodies: rows.map(({ body }) => body), done, total };
}

function bodiesFor({ role, phone }: Member, bodies: string[]): string[] {
  if (role === 'owner') return bodies;
  const views = bodies.flatMap((body) => billerView(versionOf({ body }), phone) ?? []);
  return views.map((view) => JSON.stringify(view));
}

/** Returns the reply as JSON text, so that an owner's records go out without being parsed. */
export async function pull(
  services: Services,
  member: Member,
  { since, limit }: z.infer<typeof pullQuery>,
): Promise<string> {
  const { businessId, role } = member;
  const after = positionOf(services, since);
  await notePull(services, member);
  const numbersHeld = await areNumbersHeld(services, businessId);

  return services.books.transaction().execute(async (db) => {
    const shop = { db, businessId };
    if (!numbersHeld) await numberThoseWaiting(shop, services.clock.now());

    const { bodies, done, total } = await readPage(shop, after, limit);
    const rest: Omit<PullReply, 'changes'> = {
      role,
      cursor: `${services.generation}.${done}`,
      done,
      total,
      numbersHeld,
      freeCredit: role === 'biller' && done === total ? await freeCredit(shop) : undefined,
    };
    return `{"changes":[${bodiesFor(member, bodies).join(',')}],${JSON.stringify(rest).slice(1)}`;
  });
}
