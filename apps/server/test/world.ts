import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { getRecord } from '@bahi/core/books';
import { createBusiness } from '@bahi/core/business';
import { numberText } from '@bahi/core/records';
import { createSession } from '@bahi/core/session';
import { listConcerns } from '@bahi/core/sync';
import { testClock } from '@bahi/core/test/clock';
import { testDevice } from '@bahi/core/test/device';
import { openLink } from '@bahi/core/test/link';
import { OWNER_PHONE, shopOver, STARTER_NAMES, TEST_BUSINESS } from '@bahi/core/test/shop';

import { startTestServer, type TestServer, type TestServerOptions } from './server';

export const BILLER_PHONE = '+919800000002';

export function folderForTest() {
  const folder = mkdtempSync(path.join(tmpdir(), 'bahi-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A real server that lasts for one test, with a clock that the test can move. */
export async function serverForTest(options: TestServerOptions = {}) {
  const clock = testClock();
  const server = await startTestServer({ clock, ...options });
  onTestFinished(server.close);
  return { ...server, clock };
}

/** A phone with the app started and nobody signed in. It lasts for one test. */
export async function openPhone(server: Pick<TestServer, 'url' | 'codeFor'>, name?: string) {
  const link = await openLink(server.url);
  const device = testDevice(link, name);

  const phone = {
    link,
    device,
    session: createSession(device),

    get state() {
      return phone.session.state.getState();
    },
    get business() {
      const { business, stage, problem } = phone.state;
      if (!business) throw new Error(`No business is open: ${stage}`, { cause: problem });
      return business;
    },
    get books() {
      return phone.business.books;
    },
    get office() {
      return phone.business.office;
    },
    get shop() {
      return shopOver(phone.books);
    },
    get status() {
      return phone.business.sync.status.getState();
    },

    async signIn(number: string) {
      await phone.session.requestCode(number);
      await phone.session.signIn(number, server.codeFor(number));
    },
    addBusiness: (businessName = TEST_BUSINESS.name) =>
      phone.session.addBusiness((books) =>
        createBusiness(books, { ...TEST_BUSINESS, name: businessName }, STARTER_NAMES),
      ),
    /** Runs a round, and lets the session act on how it ended. */
    async sync() {
      await phone.business.sync.syncNow();
      await phone.session.countUnsent();
    },
    async restart() {
      await phone.session.stop();
      phone.session = createSession(device);
      await phone.session.start();
    },

    read: ({ id }: { id: string }) => getRecord(phone.books, 'document', id),
    numberOf: async (bill: { id: string }) => numberText((await phone.read(bill)).number),
    concerns: () => listConcerns(phone.books),
  };

  onTestFinished(async () => {
    await phone.session.stop();
    await link.close();
  });
  await phone.session.start();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Syncs each phone in the order given, twice over, so that all have heard from all. */
export async function syncAll(...phones: Phone[]) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/**
 * A synced shop with 100 bulbs and one customer, on the owner's phone `a`. Its phones sync only
 * when a test tells them to, so between syncs they are as good as offline.
 */
export async function openWorld(options: TestServerOptions = {}) {
  const server = await serverForTest(options);

  async function addPhone(number = OWNER_PHONE, name?: string) {
    const phone = await openPhone(server, name);
    await phone.signIn(number);
    return phone;
  }

  const a = await addPhone(OWNER_PHONE, 'Counter phone');
  await a.addBusiness();
  const bulb = await a.shop.addItem({ openingStock: 100 });
  const customer = await a.shop.addParty();
  await a.sync();

  async function addBiller(phone = BILLER_PHONE) {
    await a.office.saveStaff({ phone, name: 'Counter staff', role: 'biller' });
    return addPhone(phone, 'Staff phone');
  }

  return { server, a, bulb, customer, addPhone, addBiller };
}
