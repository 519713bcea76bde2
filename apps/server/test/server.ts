import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { accountPhone } from '@bahi/core/sync';

import { type AppOptions, buildApp } from '../src/app';
import { codeRules } from '../src/auth/code-rules';
import { backUp, restore } from '../src/storage/backup';
import { closeStorage, filesIn, openStorage, type StorageFiles } from '../src/storage/storage';

import type { Services } from '../src/services';

export type TestServerOptions = Partial<
  Pick<Services, 'clock' | 'codeRules' | 'sms'> & AppOptions & { files: StorageFiles }
>;

/** The real server, in memory and with no limits on requests unless told. It is not listening. */
export async function buildTestServer(options: TestServerOptions = {}) {
  const { files, clock, codeRules: rules, sms, ...appOptions } = options;
  const codes = new Map<string, string>();
  const folders: string[] = [];

  const services: Services = {
    ...(await openStorage(files ?? { accounts: ':memory:', books: ':memory:' })),
    clock: clock ?? Date,
    codeRules: rules ?? { ...codeRules(), admit: () => Promise.resolve() },
    sms: sms ?? {
      async sendCode(phone, code) {
        codes.set(phone, code);
        return 'accepted';
      },
    },
  };
  const requestsPerMinute = Number.MAX_SAFE_INTEGER;
  const app = await buildApp(services, { requestsPerMinute, ...appOptions });

  function scratchFolder() {
    const folder = mkdtempSync(path.join(tmpdir(), 'bahi-server-'));
    folders.push(folder);
    return folder;
  }

  return {
    app,
    services,
    /** The code that was last sent to this number. */
    codeFor: (phone: string) => codes.get(accountPhone(phone)) ?? '',
    /** Starts listening on a free loopback port, and returns the URL. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),

    /** Returns the backup's folder. */
    async backUp() {
      const folder = scratchFolder();
      await backUp(services, folder);
      return folder;
    },

    /** As if the server were stopped, restored and started again. */
    async restore(backup: string, { diskLost = false } = {}) {
      const folder = scratchFolder();
      await restore(backup, folder);
      const restored = await openStorage(filesIn(folder));
      const [kept, dropped] = diskLost ? [restored, services] : [services, restored];
      await closeStorage({ ...services, accounts: dropped.accounts });
      Object.assign(services, { ...restored, accounts: kept.accounts });
    },

    async close() {
      await app.close();
      await closeStorage(services);
      for (const folder of folders) rmSync(folder, { recursive: true });
    },
  };
}

/** The same, listening at `url`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const server = await buildTestServer(options);
  return { ...server, url: await server.listen() };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
