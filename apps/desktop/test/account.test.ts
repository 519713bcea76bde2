import { test } from 'vitest';

import { getBusiness } from '@bahi/core/business';

import { openShop } from './desk';

test('business details changed here reach the phone', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const desk = await openDesk();

  await desk.press('Settings');
  await desk.press('Edit');
  await desk.fill({ 'UPI ID': 'shree@bank' });
  await desk.save();

  await onPhone(() => getBusiness(phone.books)).toMatchObject({ upiId: 'shree@bank' });
});
