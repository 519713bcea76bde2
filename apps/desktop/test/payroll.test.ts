import { expect, test } from 'vitest';

import { balanceOf, listRecords } from '@bahi/core/books';
import { finalisePayroll, saveEmployee } from '@bahi/core/payroll';
import { rupees } from '@bahi/core/test/shop';

import { openShop } from './desk';

const dayOf = (desk, label) => desk.page.getByRole('button', { name: `Raju, ${label}` });

async function openShopWithEmployee() {
  const shop = await openShop();
  await saveEmployee(shop.phone.books, {
    name: 'Raju',
    paidPer: 'month',
    wage: rupees(12_000),
    joinedOn: '2027-01-01',
    leaveAllowance: 2,
  });
  return shop;
}

async function pressKeys(desk, ...keys) {
  for (const key of keys) await desk.page.keyboard.press(key);
}

async function finalise(desk) {
  await desk.press('Finalise');
  await desk.save('Finalise');
  await desk.see('Unpaid');
}

test('a month of ₹12,000 with 2.5 unpaid days and an advance is paid, and the phone’s books agree', async () => {
  const { phone, openDesk, onPhone } = await openShop();
  const desk = await openDesk();

  await desk.press('Employees');
  await desk.press('Add employee');
  await desk.fill({ Name: 'Raju', 'Starting pay': '12,000', 'Joining date': '1/1/2027' });
  await desk.choose('Weekly off', 'Sun');
  await desk.save();
  await desk.openRow('Raju');
  await desk.press('Salary advance');
  await desk.fill({ Amount: '2000', 'Recover each month': '1000' });
  await desk.save();

  await desk.press('Attendance');
  await dayOf(desk, '04/01/2027').focus();
  await pressKeys(desk, 'a', 'ArrowRight', 'u', 'ArrowRight', 'h');
  await dayOf(desk, '06/01/2027, Half day').waitFor();

  await desk.press('Payroll');
  const costs = {
    'Calendar days': '₹11,032.26',
    '26-day month': '₹10,846.15',
    '30-day month': '₹11,000.00',
  };
  for (const [basis, cost] of Object.entries(costs)) {
    await desk.tick(basis);
    await expect.poll(() => desk.figure('Salary cost')).toBe(cost);
  }
  await finalise(desk);
  await desk.press('Pay everyone');
  await desk.save('Pay');

  await expect.poll(() => desk.figure('Paid')).toBe('₹10,000.00');
  await onPhone(phone.shop.cash).toBe(rupees(-12_000));
  const [employee] = await listRecords(phone.books, 'employee');
  expect(await balanceOf(phone.books, 'salaries')).toBe(rupees(11_000));
  expect(await balanceOf(phone.books, 'staffAdvances', employee.id)).toBe(rupees(1000));
});

test('running the month on two computers makes one payslip', async () => {
  const { phone, openDesk, onPhone } = await openShopWithEmployee();
  const desks = [await openDesk(), await openDesk()];

  for (const desk of desks) {
    await desk.page.route('**/sync/**', (route) => route.abort());
    await desk.press('Payroll');
    await finalise(desk);
  }
  for (const desk of desks) {
    await Promise.all([
      desk.page.waitForResponse(/sync\/push/),
      desk.page.unrouteAll().then(desk.sync),
    ]);
  }

  await onPhone(() => listRecords(phone.books, 'payslip')).toHaveLength(1);
  expect(await balanceOf(phone.books, 'salaries')).toBe(rupees(12_000));
});

test('leave marked over several days is unpaid beyond the allowance', async () => {
  const desk = await (await openShopWithEmployee()).openDesk();
  await desk.press('Attendance');

  await dayOf(desk, '04/01/2027').click();
  await desk.tick('Paid leave');
  await desk.fill({ To: '06/01/2027' });
  await desk.save();

  await expect
    .poll(async () => (await dayOf(desk, '').allInnerTexts()).slice(0, 7).join(''))
    .toBe('PPPLLUP');
});

test('a finalised month’s attendance is locked until it is reopened', async () => {
  const { phone, openDesk } = await openShopWithEmployee();
  await finalisePayroll(phone.books, '2027-01');
  const desk = await openDesk();

  await desk.press('Attendance');
  await dayOf(desk, '04/01/2027').press('a');
  await desk.page.getByRole('alert').getByText('This month is finalised.').waitFor();

  await desk.press('Payroll');
  await desk.press('Reopen');
  await desk.press('Attendance');
  await dayOf(desk, '05/01/2027').press('a');
  await desk.press('Payroll');
  await expect.poll(() => desk.figure('Net pay')).toBe('₹11,600.00');
});

test('overtime, a bonus, a deduction and a part payment reach the payslip and the register', async () => {
  const desk = await (await openShopWithEmployee()).openDesk();
  await desk.press('Attendance');
  await dayOf(desk, '04/01/2027').press('2');

  await desk.press('Payroll');
  await desk.openRow('Raju');
  await desk.fill({ Bonus: '500', Deductions: '200', Note: '<b>Broken jar</b>' });
  await desk.save();
  await finalise(desk);
  await desk.openRow('Raju');
  await desk.fill({ Amount: '5000' });
  await desk.save('Pay');
  await desk.see('Part paid');

  await desk.press('Payslips');
  await expect
    .poll(desk.printed)
    .toMatch(/Net pay ?₹12,400.00 ?Paid ?₹5,000.00 ?Balance due ?₹7,400.00.*<b>Broken jar<\/b>/);
  await desk.press('Salary register');
  await expect
    .poll(desk.printed)
    .toMatch(/Raju ?30 ?12,000.00 ?100.00 ?500.00 ?200.00 ?0.00 ?12,400.00/);
});

test('a deduction of more than the pay is refused beside its field, which keeps it', async () => {
  const { openDesk } = await openShopWithEmployee();
  const desk = await openDesk();
  await desk.press('Payroll');
  await desk.openRow('Raju');

  await desk.fill({ Deductions: '13000' });
  await desk.press('Save');

  const refused = desk.page.getByRole('dialog').locator('[aria-invalid=true]:focus');
  expect(await refused.inputValue()).toBe('13000');
});
