import { expect, test } from 'vitest';

import { rupees } from '@bahi/core/test/shop';

import { openShop } from './desk';

/** ₹1,800 of electricity is typed, without the mouse, and not yet saved. */
async function typeExpense() {
  const shop = await openShop();
  const desk = await shop.openDesk();
  await desk.press('Expenses');
  await desk.press('Add expense');
  await desk.page.locator('input:focus').waitFor();

  for (const text of ['1800', 'elec']) {
    await desk.page.keyboard.type(text);
    await desk.page.keyboard.press('Tab');
  }
  return { ...shop, desk };
}

test("an expense typed here comes out of the phone's cash", async () => {
  const { desk, phone, onPhone } = await typeExpense();

  await desk.page.keyboard.press('Enter');

  await expect
    .poll(() => desk.rows('Expenses'))
    .toEqual([['07/01/2027', 'Electricity', '', '₹1,800.00']]);
  await onPhone(() => phone.shop.cash()).toBe(rupees(-1800));
});

test('opening a list and moving on leaves its choice alone', async () => {
  const { desk } = await typeExpense();

  await desk.field('Category').click();
  await desk.page.keyboard.press('Tab');

  expect(await desk.field('Category').inputValue()).toBe('Electricity');
});

test('a day that does not exist is refused', async () => {
  const { desk } = await typeExpense();

  await desk.fill({ Date: '31/02/2027' });
  await desk.press('Save');

  await desk.see('Choose a proper date.');
});

test('a budget shows how far the month is over it', async () => {
  const { desk } = await typeExpense();
  await desk.save();

  await desk.press('Set budgets');
  await desk.openRow('Electricity');
  await desk.fill({ 'Monthly budget': '1500' });
  await desk.save();

  await desk.see('₹300 over budget');
});
