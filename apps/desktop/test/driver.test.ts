import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, inject, onTestFinished, test } from 'vitest';

import { checkDriver } from '@bahi/core/test/driver-contract';
import { openTestShop } from '@bahi/core/test/shop';

import { openComputer, openServer } from './desk';
import { databasesIn } from '../src/services/databases';

/** The built worker runs in Chromium, and its messages are carried to and from this process. */
async function openInChromium() {
  const { page } = await openComputer(await openServer());
  const script = readdirSync(path.join(inject('build'), 'assets')).find((name) =>
    name.startsWith('sqlite.worker'),
  );
  const { port1: near, port2: far } = new MessageChannel();
  onTestFinished(() => near.close());

  await page.exposeFunction('reply', (message) => far.postMessage(message));
  const worker = await page.evaluateHandle(
    (url) =>
      Object.assign(new Worker(url, { type: 'module' }), {
        onmessage: ({ data }) => globalThis.reply(data),
      }),
    `/assets/${script}`,
  );
  far.onmessage = ({ data }) => worker.evaluate((to, message) => to.postMessage(message), data);

  return databasesIn(near).open('books');
}

describe('SQLite in the browser', () => {
  checkDriver(openInChromium, { test, expect });

  test('it keeps a write-ahead log that is flushed at every commit', async () => {
    const { books } = await openTestShop({}, await openInChromium());

    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(
      books.db,
    );

    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
  });
});
