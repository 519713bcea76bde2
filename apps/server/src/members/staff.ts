import { Problem } from '@bahi/core/problems';

import type { Services } from '../services';
import type { AccountsDatabase } from '../storage/accounts';
import type { StaffMember } from '@bahi/core/sync';

export async function listStaff(db: AccountsDatabase, businessId: string): Promise<StaffMember[]> {
  const rows = await db
    .selectFrom('roles')
    .select(['phone', 'name', 'role'])
    .where('businessId', '=', businessId)
    .orderBy('role', 'desc')
    .orderBy('name')
    .execute();
  return rows.flatMap(({ role, ...person }) => (role ? { ...person, role } : []));
}

async function guardLastOwner(db: AccountsDatabase, businessId: string): Promise<void> {
  const staff = await listStaff(db, businessId);
  if (!staff.some(({ role }) => role === 'owner')) throw new Problem('sync.lastOwner');
}

export function saveStaff(
  { accounts }: Services,
  businessId: string,
  member: StaffMember,
): Promise<void> {
  return accounts.transaction().execute(async (db) => {
    await db
      .insertInto('roles')
      .orReplace()
      .values({ businessId, ...member })
      .execute();
    await guardLastOwner(db, businessId);
  });
}

export function removeStaff(
  { accounts }: Services,
  businessId: string,
  phone: string,
): Promise<void> {
  return accounts.transaction().execute(async (db) => {
    await db
      .updateTable('roles')
      .set({ role: null })
      .where('businessId', '=', businessId)
      .where('phone', '=', phone)
      .execute();
    await db
      .updateTable('devices')
      .set({ removed: 1 })
      .where('businessId', '=', businessId)
      .where('phone', '=', phone)
      .execute();
    await guardLastOwner(db, businessId);
  });
}
