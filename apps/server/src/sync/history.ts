import { isSameVersion } from '@bahi/core/records';

import { versionOf } from './records';

import type { Services } from '../services';
import type { HistoryReply } from '@bahi/core/sync';

/** Each save of a record once, oldest first, with what became of it when it first came. */
export async function historyOf(
  { books, accounts }: Services,
  businessId: string,
  id: string,
): Promise<HistoryReply> {
  const rows = await books
    .selectFrom('versions')
    .select(['outcome', 'receivedAt', 'body'])
    .where('id', '=', id)
    .where('businessId', '=', businessId)
    .orderBy('position')
    .execute();
  const devices = await accounts
    .selectFrom('devices')
    .select(['id', 'name'])
    .where('businessId', '=', businessId)
    .execute();

  const saves = rows.flatMap(({ outcome, receivedAt, body }) => {
    if (outcome === 'numbered') return [];
    const version = versionOf({ body });
    const deviceName = devices.find((device) => device.id === version.deviceId)?.name ?? '';
    return { outcome, receivedAt, deviceName, version };
  });
  const firstArrivals = saves.filter(
    (save) => save === saves.find(({ version }) => isSameVersion(version, save.version)),
  );
  return { versions: firstArrivals };
}
