import { v7 } from 'uuid';

import { openBooks } from '@bahi/core/books';
import {
  createOffice,
  createSyncEngine,
  foundReplica,
  type Send,
  sendFor,
  type SettingsStore,
  withHeaders,
} from '@bahi/core/sync';
import { openTestDatabase } from '@bahi/core/test/database';

import { tradeDemoShop } from './demo';
import { DEMO_BILLER, DEMO_OWNER } from './logins';
import { beginLogin } from '../src/auth/tokens';

import type { Services } from '../src/services';

function passingSettings(): SettingsStore {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

export async function hasBusinesses({ accounts }: Services): Promise<boolean> {
  return (await accounts.selectFrom('businesses').select('id').limit(1).execute()).length > 0;
}

/** Trades on a device of the demo owner's, and syncs it as any phone would. */
export async function seedDemoShop(services: Services, http: Send): Promise<void> {
  const books = await openBooks({
    db: openTestDatabase(),
    businessId: v7(),
    user: { phone: DEMO_OWNER, role: 'owner' },
    device: { id: v7(), suffix: 'A' },
    clock: services.clock,
    newId: () => v7(),
  });
  await foundReplica(books);
  await tradeDemoShop(books);

  const { token } = await beginLogin(services, DEMO_OWNER);
  const send = withHeaders(http, { authorization: `Bearer ${token}` });
  const sync = await createSyncEngine({
    books,
    send,
    settings: passingSettings(),
    deviceName: 'Counter phone',
    isOnScreen: () => false,
  });
  await sync.syncNow();
  await sync.stop();

  const { problem } = sync.status.getState();
  if (problem) throw problem;
  const refusal = await books.db.selectFrom('refusals').select('reason').executeTakeFirst();
  if (refusal) throw new Error(`The server refused part of the demo shop: ${refusal.reason}`);

  const office = createOffice(sendFor(books, send));
  await office.saveStaff({ phone: DEMO_BILLER, name: 'Counter staff', role: 'biller' });
  await office.removeDevice(books.device.id);
  await books.db.destroy();
}
