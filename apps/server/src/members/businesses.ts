import { readBusiness } from '../sync/records';

import type { Visitor } from '../auth/caller';
import type { Services } from '../services';
import type { RolesReply } from '@bahi/core/sync';

/** Makes the visitor the owner of a new business. An id that is already known changes nothing. */
export function foundBusiness(services: Services, { businessId, phone }: Visitor): Promise<void> {
  return services.accounts.transaction().execute(async (db) => {
    const accountId = db.selectFrom('accounts').select('id').where('phone', '=', phone);
    const founded = await db
      .insertInto('businesses')
      .orIgnore()
      .values({ id: businessId, accountId, createdAt: services.clock.now() })
      .returning('id')
      .executeTakeFirst();
    if (!founded) return;
    await db.insertInto('roles').values({ businessId, phone, name: '', role: 'owner' }).execute();
  });
}

export async function listRoles(services: Services, phone: string): Promise<RolesReply> {
  const held = await services.accounts
    .selectFrom('roles')
    .select(['businessId', 'role'])
    .where('phone', '=', phone)
    .orderBy('businessId')
    .execute();

  const roles: RolesReply['roles'] = [];
  for (const { businessId, role } of held) {
    if (!role) continue;
    const business = await readBusiness({ db: services.books, businessId });
    roles.push({ businessId, name: business?.name ?? '', role });
  }
  return { roles };
}
