import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import { v7 } from 'uuid';
import { expect, onTestFinished, test } from 'vitest';

import { countPending, listRecords } from '@bahi/core/books';
import { createBusiness } from '@bahi/core/business';
import { ask, hasCode, pushReply, type Send, sendTo, withHeaders } from '@bahi/core/sync';
import {
  openTestShop,
  OWNER_PHONE,
  rupees,
  STARTER_NAMES,
  TEST_BUSINESS,
} from '@bahi/core/test/shop';

import { openTill } from './till';
import { filesIn } from '../../src/storage/storage';
import { bearer, callerWith, logIn, naming } from '../caller';
import { LOOPBACK_URL, runScript } from '../script';
import { startTestServer } from '../server';
import { folderForTest, openPhone, serverForTest } from '../world';

import type { Document } from '@bahi/core/records';

const KILLS = Number(process.env.KILLS ?? 3);
const BILLS_PER_PUSH = 3;

/** Spreads the kills over different moments of the work. */
function momentOf(kill: number) {
  return sleep((kill * 7) % 40);
}

/** A data folder with one shop in it, and the headers of a device that has joined. */
async function folderWithShop() {
  const folder = folderForTest();
  const server = await startTestServer({ files: filesIn(folder) });
  const phone = await openPhone(server);
  await phone.signIn(OWNER_PHONE);
  await phone.addBusiness();
  await phone.sync();

  const headers = {
    ...bearer(await logIn(server, OWNER_PHONE)),
    ...naming(phone.books.businessId),
  };
  await callerWith(server, headers)('POST /devices', { deviceName: 'Script' });
  await phone.session.stop();
  await server.close();
  return { folder, headers };
}

async function pushBills(send: Send, data: Document, acknowledged: Map<string, unknown>) {
  const changes = Array.from({ length: BILLS_PER_PUSH }, () => ({
    table: 'document',
    id: v7(),
    updatedAt: 1,
    data,
  }));
  const { results } = await ask(send, pushReply, {
    method: 'POST',
    url: '/sync/push',
    data: { changes },
  });
  for (const result of results) {
    if (result.outcome === 'stored') acknowledged.set(result.id, result.number?.sequence);
  }
}

async function untilUnreachable(work: () => Promise<void>) {
  try {
    for (;;) await work();
  } catch (error) {
    if (!hasCode(error, 'sync.unreachable')) throw error;
  }
}

test(
  'killing the server loses no acknowledged bill and splits no push',
  { timeout: 0 },
  async () => {
    const { folder, headers } = await folderWithShop();
    const sampleShop = await openTestShop();
    const sale = await sampleShop.sell(await sampleShop.addItem(), 1);
    const acknowledged = new Map<string, unknown>();

    for (let kill = 0; kill < KILLS; kill += 1) {
      const server = runScript('test/serve.ts', [folder]);
      onTestFinished(async () => void (await server.kill()));
      const send = withHeaders(sendTo(await server.printed(LOOPBACK_URL)), headers);
      const push = () => pushBills(send, sale, acknowledged);
      await push();
      const pushing = Promise.all([push, push, push].map(untilUnreachable));
      await momentOf(kill);
      await server.kill();
      await pushing;
    }

    const phone = await openPhone(await serverForTest({ files: filesIn(folder) }));
    await phone.signIn(OWNER_PHONE);
    const bills = await listRecords(phone.books, 'document');
    const kept = new Map(bills.map(({ id, number }) => [id, number?.sequence]));
    expect(acknowledged.size).toBeGreaterThanOrEqual(KILLS * BILLS_PER_PUSH);
    expect([...acknowledged].filter(([id, sequence]) => kept.get(id) !== sequence)).toEqual([]);
    expect(new Set(kept.values())).toEqual(new Set(bills.map((_, index) => index + 1)));
    expect(bills.length % BILLS_PER_PUSH).toBe(0);
  },
);

test(
  'killing a device as it saves loses no saved bill and leaves no half of one',
  { timeout: 0 },
  async () => {
    const file = path.join(folderForTest(), 'till.sqlite');
    const fresh = await openTill(file);
    await createBusiness(fresh.books, TEST_BUSINESS, STARTER_NAMES);
    const items = [await fresh.addItem(), await fresh.addItem()];
    const pendingAtFirst = await countPending(fresh.books);
    await fresh.books.db.destroy();
    const saved: string[] = [];

    for (let kill = 0; kill < KILLS; kill += 1) {
      const seller = runScript('test/kills/sell-forever.ts', [file]);
      await seller.printed(/.+/);
      await momentOf(kill);
      await seller.kill();
      saved.push(...seller.lines);
    }

    const till = await openTill(file);
    onTestFinished(() => till.books.db.destroy());
    const ids = (await listRecords(till.books, 'document')).map(({ id }) => id);
    expect((await sql`pragma integrity_check`.execute(till.books.db)).rows).toEqual([
      { integrity_check: 'ok' },
    ]);
    expect(ids).toEqual(expect.arrayContaining(saved));
    expect(await till.cash()).toBe(ids.length * rupees(236));
    expect(await Promise.all(items.map(till.stockOf))).toEqual([-ids.length, -ids.length]);
    expect(await countPending(till.books)).toBe(pendingAtFirst + ids.length);
  },
);
