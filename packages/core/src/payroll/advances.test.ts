import { describe, expect, test } from 'vitest';

import { deleteAdvance, finalisePayroll, listStaffEntries, reopenPayroll } from '.';
import { rupees } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';

describe('an advance', () => {
  test('comes back by its instalment until nothing is owed', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2500, { instalment: rupees(1000) });

    for (const month of ['2027-01', '2027-02', '2027-03', '2027-04'])
      await finalisePayroll(shop.books, month);

    const entries = await listStaffEntries(shop.books, shop.employeeId);
    expect(entries.map((entry) => entry.advance / 100)).toEqual([0, -500, -1000, -1000, 2500]);
  });

  test('keeps its own instalment beside a small one that comes back at once', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(10_000, { instalment: rupees(1000) });
    await shop.advance(500, { date: '2027-01-20' });

    await finalisePayroll(shop.books, JANUARY);

    expect((await shop.payOf()).recovery).toBe(rupees(1500));
    expect((await shop.payOf('2027-02')).recovery).toBe(rupees(1000));
  });

  test('takes no more than the pay', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(20_000);

    expect(await shop.payOf()).toMatchObject({ recovery: rupees(12_000), net: 0 });
    await expect(shop.adjust({ recovery: rupees(12_001) })).rejects.toThrow('payroll.moreThanPay');
  });

  test('takes no more than is owed', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000);

    await expect(shop.adjust({ recovery: rupees(2001) })).rejects.toThrow('payroll.moreThanOwed');
  });

  test('takes less than was typed when absence then lowers the pay', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000);
    await shop.adjust({ recovery: rupees(2000), deduction: rupees(100) });

    await shop.mark('absent', '2027-01-02', '2027-01-31');

    expect(await shop.payOf()).toMatchObject({ recovery: rupees(300), net: 0 });
  });

  test('is not recovered from a month before it was given', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000, { date: '2027-02-01' });

    expect((await shop.payOf()).recovery).toBe(0);
  });

  test('is not recovered twice when an earlier month is reopened', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000);
    await finalisePayroll(shop.books, JANUARY);
    await reopenPayroll(shop.books, JANUARY);

    await finalisePayroll(shop.books, '2027-02');
    await finalisePayroll(shop.books, JANUARY);

    expect(await shop.advanceOwed()).toBe(0);
  });

  test('cannot be deleted once recovered from, even if a later one is outstanding', async () => {
    const shop = await openShopWithEmployee();
    const id = await shop.advance(2000, { instalment: rupees(500) });
    await finalisePayroll(shop.books, JANUARY);
    await shop.advance(5000, { date: '2027-02-10' });

    await expect(deleteAdvance(shop.books, id)).rejects.toThrow('payroll.advanceRecovered');
  });

  test('that is deleted is no longer recovered by a draft', async () => {
    const shop = await openShopWithEmployee();
    const id = await shop.advance(2000);
    await shop.adjust({ recovery: rupees(1000) });

    await deleteAdvance(shop.books, id);

    expect((await shop.payOf()).recovery).toBe(0);
  });

  test('can be paid back in money, up to what is owed', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(2000);

    await shop.advance(1500, { direction: 'returned' });

    expect(await shop.cash()).toBe(rupees(-500));
    await expect(shop.advance(501, { direction: 'returned' })).rejects.toThrow(
      'payroll.moreThanOwed',
    );
  });
});
