import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { OWNER_PHONE } from '@bahi/core/test/shop';

import { LOOPBACK_URL, runScript } from './script';
import { buildTestServer } from './server';
import { smsVendor } from './sms-vendor';
import { folderForTest, openPhone, serverForTest } from './world';
import { serveDesktop } from '../src/desktop';
import { restore } from '../src/storage/backup';
import { lockFolder } from '../src/storage/lock';
import { filesIn } from '../src/storage/storage';

const PARTNER_PHONE = '+919800000005';

/** The production entry, sending its codes to a stand-in vendor. */
async function startProduction(DATA_DIR: string) {
  const vendor = await smsVendor({ status: 200, body: '' });
  const sms = { SMS_URL: vendor.url, SMS_FIELDS: '{"to":"{phone}","code":"{code}"}' };
  const main = runScript('src/main.ts', [], { DATA_DIR, PORT: '0', ...sms });
  onTestFinished(async () => void (await main.kill()));

  const codeFor = () => new URLSearchParams(vendor.requests.at(-1)?.body).get('code') ?? '';
  return { url: await main.printed(LOOPBACK_URL), codeFor, stop: () => main.kill('SIGTERM') };
}

test('the server refuses to start without an SMS gateway', async () => {
  const { exitCode, errors } = await runScript('src/main.ts', [], {
    DATA_DIR: folderForTest(),
    PORT: '0',
  }).ended;

  expect(exitCode).toBe(1);
  expect(errors).toContain('SMS_URL');
});

test('SIGTERM closes the databases and ends the server cleanly', async () => {
  const folder = folderForTest();
  const server = await startProduction(folder);

  const { exitCode } = await server.stop();

  expect(exitCode).toBe(0);
  expect(existsSync(`${filesIn(folder).books}-wal`)).toBe(false);
});

test('a backup of a running server brings the shop back on a new disk', async () => {
  const [oldDisk, backup, newDisk] = [folderForTest(), folderForTest(), folderForTest()];
  const a = await openPhone(await startProduction(oldDisk));
  await a.signIn(OWNER_PHONE);
  await a.addBusiness();
  const bill = await a.shop.sell(await a.shop.addItem(), 1);
  await a.sync();
  await a.office.saveStaff({ phone: PARTNER_PHONE, name: 'Partner', role: 'owner' });

  await runScript('src/admin.ts', ['backup', backup], { DATA_DIR: oldDisk }).ended;
  await runScript('src/admin.ts', ['restore', backup], { DATA_DIR: newDisk }).ended;

  const b = await openPhone(await startProduction(newDisk));
  await b.signIn(PARTNER_PHONE);
  expect(await b.numberOf(bill)).toBe('INV-0001');
});

test('a backup cannot be restored under a running server', async () => {
  const backup = await (await serverForTest()).backUp();
  const folder = folderForTest();
  onTestFinished(lockFolder(folder));

  await expect(restore(backup, folder)).rejects.toThrow('Stop it first');
});

test('a damaged backup is refused, and the books stay as they were', async () => {
  const server = await serverForTest();
  const [backup, live] = [await server.backUp(), await server.backUp()];
  const whole = readFileSync(filesIn(live).books);
  writeFileSync(filesIn(backup).books, whole.subarray(0, whole.length / 2));

  await expect(restore(backup, live)).rejects.toThrow(/damaged|malformed/);

  expect(readFileSync(filesIn(live).books).equals(whole)).toBe(true);
});

test('the desktop app is served with no script but its own, and only its assets are cached', async () => {
  const build = folderForTest();
  mkdirSync(path.join(build, 'assets'));
  writeFileSync(path.join(build, 'index.html'), '<title>Pakki Bahi</title>');
  writeFileSync(path.join(build, 'assets', 'sqlite.wasm'), '');
  const { app, close } = await buildTestServer();
  onTestFinished(close);
  await serveDesktop(app, build);

  const [page, asset] = [await app.inject('/'), await app.inject('/assets/sqlite.wasm')];

  expect(page.headers['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(page.headers['cache-control']).toBe('no-cache');
  expect(asset.headers['cache-control']).toContain('immutable');
});
