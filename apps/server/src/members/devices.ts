import { Problem } from '@bahi/core/problems';

import { MINUTE } from '../durations';
import { chooseSuffix } from './suffix';

import type { Member, Visitor } from '../auth/caller';
import type { Services } from '../services';
import type { Device, JoinReply } from '@bahi/core/sync';

/** Noting every pull would cost a write to the disk for each. */
const LAST_SEEN_WITHIN = 10 * MINUTE;

export interface Arrival {
  deviceName: string;
  suffix: string | null;
  generation: string;
}

/** Gives a device its suffix. One that comes back gets the suffix it had. */
export function joinDevice(
  services: Services,
  { businessId, deviceId: id, phone }: Visitor,
  arrival: Arrival,
): Promise<JoinReply> {
  return services.accounts.transaction().execute(async (db) => {
    const devices = await db
      .selectFrom('devices')
      .select(['id', 'phone', 'suffix'])
      .where('businessId', '=', businessId)
      .execute();
    const known = devices.find((device) => device.id === id);
    if (known && known.phone !== phone) throw new Problem('sync.noAccess');

    const taken = new Set(devices.map((device) => device.suffix));
    const suffix = known?.suffix ?? chooseSuffix(taken, arrival.suffix);
    const { deviceName: name, generation } = arrival;
    const lastSeenAt = services.clock.now();
    await db
      .insertInto('devices')
      .orReplace()
      .values({ businessId, id, phone, name, suffix, generation, lastSeenAt, removed: 0 })
      .execute();
    return { suffix, generation: services.generation };
  });
}

/** A device pulls only once it has pushed all that it holds, so a pull shows it has caught up. */
export async function notePull(services: Services, { device }: Member): Promise<void> {
  const { generation } = services;
  const now = services.clock.now();
  if (device.generation === generation && now - device.lastSeenAt < LAST_SEEN_WITHIN) return;

  await services.accounts
    .updateTable('devices')
    .set({ generation, lastSeenAt: now })
    .where('businessId', '=', device.businessId)
    .where('id', '=', device.id)
    .execute();
}

/** After a restore, any device not yet heard from may hold numbers that the server has forgotten. */
export async function areNumbersHeld(services: Services, businessId: string): Promise<boolean> {
  const awaited = await services.accounts
    .selectFrom('devices')
    .select('id')
    .where('businessId', '=', businessId)
    .where('removed', '=', 0)
    .where('generation', '!=', services.generation)
    .executeTakeFirst();
  return awaited !== undefined;
}

export async function devicesOfOthers({ accounts }: Services, member: Member): Promise<string[]> {
  const devices = await accounts
    .selectFrom('devices')
    .select('id')
    .where('businessId', '=', member.businessId)
    .where('phone', '!=', member.phone)
    .execute();
  return devices.map(({ id }) => id);
}

export async function listDevices(services: Services, asker: Member): Promise<Device[]> {
  const devices = await services.accounts
    .selectFrom('devices')
    .select(['id', 'name', 'phone', 'suffix', 'lastSeenAt', 'generation'])
    .where('businessId', '=', asker.businessId)
    .where('removed', '=', 0)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('suffix')
    .execute();
  return devices.map(({ generation, ...device }) => ({
    ...device,
    isThisDevice: device.id === asker.deviceId,
    awaited: generation !== services.generation,
  }));
}

/** Another device is signed out too, or it would simply join again. */
export function removeDevice({ accounts }: Services, remover: Member, id: string): Promise<void> {
  return accounts.transaction().execute(async (db) => {
    const device = await db
      .updateTable('devices')
      .set({ removed: 1 })
      .where('businessId', '=', remover.businessId)
      .where('id', '=', id)
      .where('removed', '=', 0)
      .returning('phone')
      .executeTakeFirst();
    if (!device || id === remover.deviceId) return;

    await db
      .deleteFrom('tokens')
      .where('phone', '=', device.phone)
      .where('deviceId', '=', id)
      .execute();
  });
}
