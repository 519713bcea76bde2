import { expect, test } from 'vitest';

import { sendInProcess } from './in-process';
import { DEMO_BILLER, DEMO_CODE, DEMO_OWNER, demoCodeRules } from './logins';
import { seedDemoShop } from './seed';
import { openPhone, serverForTest } from '../test/world';

test('both demo logins open the demo shop with the demo code', async () => {
  const server = await serverForTest({ codeRules: demoCodeRules() });
  await seedDemoShop(server.services, sendInProcess(server.app));
  const phone = await openPhone({ url: server.url, codeFor: () => DEMO_CODE });

  await phone.signIn(DEMO_OWNER);
  const owners = phone.books;
  await phone.signIn(DEMO_BILLER);

  expect(owners.user.role).toBe('owner');
  expect(phone.books).toMatchObject({ businessId: owners.businessId, user: { role: 'biller' } });
});
