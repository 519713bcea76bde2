import { describe, expect, test } from 'vitest';

import { finalisePayroll, reopenPayroll, saveEmployee, setPayBasis } from '.';
import { rupees } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';
import { accountTotals, deleteRecord } from '../books';

describe('a payslip', () => {
  test('costs ₹11,000, pays ₹10,000 and leaves ₹1,000 of a ₹2,000 advance owed', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000);
    await shop.mark('absent', '2027-01-04', '2027-01-05');
    await shop.mark('halfDay', '2027-01-06');
    await shop.adjust({ recovery: rupees(1000) });

    await finalisePayroll(shop.books, JANUARY);
    await shop.paySalary(10_000);

    expect((await shop.payOf()).status).toBe('paid');
    expect(await shop.salaryCost()).toBe(rupees(11_000));
    expect(await shop.advanceOwed()).toBe(rupees(1000));
    expect(await shop.cash()).toBe(rupees(-12_000));
  });

  test('posts on the last day of its month, with the bonus and less the deductions', async () => {
    const shop = await openShopWithEmployee();
    await shop.adjust({ bonus: rupees(500), deduction: rupees(200) });

    await finalisePayroll(shop.books, JANUARY);

    expect(await accountTotals(shop.books, { from: '2027-01-31', to: '2027-01-31' })).toMatchObject(
      [
        { account: 'salaries', debit: rupees(12_300) },
        { account: 'salariesPayable', credit: rupees(12_300) },
      ],
    );
  });

  test('keeps its figures when the salary and the basis change', async () => {
    const shop = await openShopWithEmployee();
    await shop.mark('absent', '2027-01-04');
    await finalisePayroll(shop.books, JANUARY);
    const { employee } = await shop.payOf();

    await saveEmployee(shop.books, { ...employee, wage: rupees(20_000) }, employee.id);
    await setPayBasis(shop.books, JANUARY, 'days26');

    expect((await shop.payOf()).net).toBe(rupees(11_600));
  });

  test('locks its month', async () => {
    const shop = await openShopWithEmployee();
    await finalisePayroll(shop.books, JANUARY);

    await expect(shop.mark('absent', '2026-12-31', '2027-01-01')).rejects.toThrow(
      'payroll.finalised',
    );
    await expect(shop.adjust({ bonus: 100 })).rejects.toThrow('payroll.finalised');
  });

  test('can be reopened, corrected and finalised again', async () => {
    const shop = await openShopWithEmployee();
    await finalisePayroll(shop.books, JANUARY);

    await reopenPayroll(shop.books, JANUARY);
    await shop.mark('absent', '2027-01-04');
    await finalisePayroll(shop.books, JANUARY);

    expect(await shop.salaryCost()).toBe(rupees(11_600));
  });

  test('cannot be reopened until its payments are deleted', async () => {
    const shop = await openShopWithEmployee();
    await finalisePayroll(shop.books, JANUARY);
    const paymentId = await shop.paySalary(100);

    await expect(reopenPayroll(shop.books, JANUARY)).rejects.toThrow('payroll.alreadyPaid');

    await deleteRecord(shop.books, paymentId);
    await reopenPayroll(shop.books, JANUARY);
    expect(await shop.salaryCost()).toBe(0);
  });

  test('cannot be made for a month that has not begun', async () => {
    const shop = await openShopWithEmployee();

    await expect(finalisePayroll(shop.books, '2027-05')).rejects.toThrow('payroll.monthNotBegun');
  });
});
