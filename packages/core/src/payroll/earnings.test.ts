import { describe, expect, test } from 'vitest';

import { finalisePayroll, getAttendance, markAttendance, setPayBasis } from '.';
import { rupees, units } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';
import { monthPeriod } from '../dates';
import { PAY_BASES } from '../records';

// The Sundays of January 2027 are the 3rd, 10th, 17th, 24th and 31st.
const SUNDAY = 0;

async function shopOn(basis, details) {
  const shop = await openShopWithEmployee({ weeklyOff: SUNDAY, ...details });
  await setPayBasis(shop.books, JANUARY, basis);
  return shop;
}

describe('a monthly salary of ₹12,000', () => {
  test.each([
    ['calendar', 11_032.26],
    ['days30', 11_000],
    ['days26', 10_846.15],
  ])('with 2.5 unpaid days in January is, on %s, ₹%d', async (basis, earned) => {
    const shop = await shopOn(basis);
    await shop.mark('absent', '2027-01-04');
    await shop.mark('unpaidLeave', '2027-01-05');
    await shop.mark('halfDay', '2027-01-06');

    expect(await shop.payOf()).toMatchObject({ unpaidDays: units(2.5), earned: rupees(earned) });
  });

  test.each([
    ['calendar', 21, 8129.03],
    ['days30', 21, 8400],
    ['days26', 18, 8307.69],
  ])('from 11 January is, on %s, %d days and ₹%d', async (basis, days, earned) => {
    const shop = await shopOn(basis, { joinedOn: '2027-01-11' });

    expect(await shop.payOf()).toMatchObject({ paidDays: units(days), earned: rupees(earned) });
  });

  test.each([
    ['calendar', 8571.43],
    ['days30', 8000],
    ['days26', 8307.69],
  ])('until 20 February is, on %s, ₹%d', async (basis, earned) => {
    const shop = await shopOn(basis, { leftOn: '2027-02-20' });

    expect((await shop.payOf('2027-02')).earned).toBe(rupees(earned));
  });

  // 15 days and 16 days, or 13 working days and 13.
  test.each([
    ['calendar', 13_548.39],
    ['days30', 13_548.39],
    ['days26', 13_500],
  ])('raised to ₹15,000 on 16 January is, on %s, ₹%d', async (basis, earned) => {
    const shop = await shopOn(basis, { raises: [{ from: '2027-01-16', wage: rupees(15_000) }] });

    expect((await shop.payOf()).earned).toBe(rupees(earned));
  });

  test('is not exceeded by a part month that is longer than its basis', async () => {
    const shop = await shopOn('days26', { weeklyOff: null, joinedOn: '2027-01-02' });

    expect((await shop.payOf()).earned).toBe(rupees(12_000));
  });

  test('pays for the one day worked in a 31-day month on 30 days', async () => {
    const shop = await shopOn('days30');
    await shop.mark('absent', '2027-01-02', '2027-01-31');

    expect((await shop.payOf()).earned).toBe(rupees(400));
  });

  test('loses nothing on 26 days for absence on the weekly off', async () => {
    const shop = await shopOn('days26');
    await shop.mark('absent', '2027-01-03');

    expect((await shop.payOf()).earned).toBe(rupees(12_000));
  });

  test('pays for a holiday', async () => {
    const shop = await shopOn('days30');
    await shop.mark('holiday', '2027-01-26');

    expect((await shop.payOf()).earned).toBe(rupees(12_000));
  });

  const everyMonthLength = PAY_BASES.flatMap((basis) =>
    ['2027-01', '2027-02', '2027-04'].map((month) => [basis, month]),
  );

  test.each(everyMonthLength)(
    'falls from whole to nothing, and never rises, as each working day is missed on %s in %s',
    async (basis, month) => {
      const shop = await shopOn(basis);
      const { days, earned } = await shop.payOf(month);
      const pays = [earned];

      for (const { date } of days.filter((day) => day.status === 'present')) {
        await shop.mark('absent', date);
        pays.push((await shop.payOf(month)).earned);
      }

      expect([pays[0], pays.at(-1)]).toEqual([rupees(12_000), 0]);
      expect(pays).toEqual([...pays].sort((a, b) => b - a));
    },
  );

  test.each(everyMonthLength)(
    'is nothing when every day is marked absent on %s in %s',
    async (basis, month) => {
      const shop = await shopOn(basis, { weeklyOff: null });
      const { from, to } = monthPeriod(month);
      await shop.mark('absent', from, to);

      expect((await shop.payOf(month)).earned).toBe(0);
    },
  );
});

describe('a daily wage of ₹500', () => {
  const daily = { paidPer: 'day', wage: rupees(500) };

  test('is not paid for weekly offs, holidays or absence', async () => {
    const shop = await shopOn('days30', daily);
    await shop.mark('holiday', '2027-01-26');
    await shop.mark('halfDay', '2027-01-27');

    expect(await shop.payOf()).toMatchObject({ paidDays: units(24.5), earned: rupees(12_250) });
  });

  test('is paid for work on the weekly off', async () => {
    const shop = await shopOn('days30', daily);
    await shop.mark('present', '2027-01-03');

    expect((await shop.payOf()).earned).toBe(rupees(27 * 500));
  });

  test('rises on the day of its raise', async () => {
    const shop = await shopOn('days30', {
      ...daily,
      raises: [{ from: '2027-01-16', wage: rupees(600) }],
    });

    expect((await shop.payOf()).earned).toBe(rupees(13 * 500 + 13 * 600));
  });
});

test.each([
  ['an eighth of a day’s pay an hour', null, 125],
  ['the employee’s own rate', rupees(80), 200],
])('2.5 hours of overtime earn %s', async (_, overtimeRate, pay) => {
  const shop = await shopOn('days30', { overtimeRate });
  const day = { from: '2027-01-04', to: '2027-01-04' };
  await markAttendance(shop.books, [shop.employeeId], day, { overtime: units(2.5) });

  expect((await shop.payOf()).overtimePay).toBe(rupees(pay));
});

test('overtime is not paid on a day that is then marked absent', async () => {
  const shop = await shopOn('days30');
  const day = { from: '2027-01-04', to: '2027-01-04' };
  await markAttendance(shop.books, [shop.employeeId], day, { overtime: units(2) });

  await shop.mark('absent', day.from);

  expect((await shop.payOf()).overtimePay).toBe(0);
});

describe('an allowance of 3 days of paid leave', () => {
  const openShop = () => shopOn('days30', { leaveAllowance: 3 });

  test('leaves the days beyond it unpaid', async () => {
    const shop = await openShop();
    await shop.mark('paidLeave', '2026-06-01', '2026-06-02');
    await shop.mark('paidLeave', '2027-01-04', '2027-01-06');

    expect(await shop.payOf()).toMatchObject({ unpaidDays: units(2), earned: rupees(11_200) });
  });

  test('is not used up by a weekly off inside the leave', async () => {
    const shop = await openShop();
    await shop.mark('paidLeave', '2027-01-02', '2027-01-04');

    expect((await getAttendance(shop.books, JANUARY)).rows[0].leaveLeft).toBe(1);
  });

  test('starts again in April', async () => {
    const shop = await openShop();
    await shop.mark('paidLeave', '2027-03-29', '2027-04-03');

    expect((await shop.payOf('2027-04')).unpaidDays).toBe(0);
  });

  test('cannot be spent again in an earlier month once a later payslip has used it', async () => {
    const shop = await openShop();
    await shop.mark('paidLeave', '2027-02-01', '2027-02-03');
    await finalisePayroll(shop.books, '2027-02');

    await shop.mark('paidLeave', '2027-01-04');

    expect((await shop.payOf()).unpaidDays).toBe(units(1));
  });
});
