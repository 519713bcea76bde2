import { describe, expect, test } from 'vitest';

import { finalisePayroll, getPayroll, payEveryone, saveEmployee } from '.';
import { rupees } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';
import { withEntries } from '../parties';
import { payslipId } from '../records';

describe('paying', () => {
  test('in part leaves the rest due, and no more can be paid', async () => {
    const shop = await openShopWithEmployee();
    await finalisePayroll(shop.books, JANUARY);

    await shop.paySalary(5000);

    expect(await shop.payOf()).toMatchObject({ status: 'partlyPaid', due: rupees(7000) });
    await expect(shop.paySalary(7000.01)).rejects.toThrow('payroll.moreThanOwed');
  });

  test('everyone pays each what is still due', async () => {
    const shop = await openShopWithEmployee();
    await saveEmployee(shop.books, {
      name: 'Sita',
      paidPer: 'month',
      wage: rupees(9000),
      joinedOn: '2026-01-01',
    });
    await finalisePayroll(shop.books, JANUARY);
    await shop.paySalary(5000);

    await payEveryone(shop.books, JANUARY, {
      amount: rupees(16_000),
      accountId: shop.bankId,
      date: '2027-02-01',
      note: '',
    });

    expect((await getPayroll(shop.books, JANUARY)).totals.due).toBe(0);
    expect(await shop.bank()).toBe(rupees(-16_000));
  });

  test('names the employee in the Day Book and the cash book', async () => {
    const shop = await openShopWithEmployee();
    await finalisePayroll(shop.books, JANUARY);
    const ids = [
      await shop.advance(100),
      payslipId(shop.employeeId, JANUARY),
      await shop.paySalary(100),
    ];

    expect(
      await withEntries(
        shop.books,
        ids.map((id) => ({ id })),
      ),
    ).toMatchObject([
      { title: 'payroll.entries.given', name: 'Raju' },
      { title: 'payroll.entries.payslip', name: 'Raju' },
      { title: 'payroll.entries.payment', name: 'Raju' },
    ]);
  });
});
