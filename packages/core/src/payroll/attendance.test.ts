import { describe, expect, test } from 'vitest';

import { getAttendance, saveDayForm, saveEmployee } from '.';
import { rupees, units } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';

describe('attendance', () => {
  const form = { from: '2027-01-02', to: '2027-01-04', overtime: 0, forEveryone: false };

  test('takes a holiday for everyone, and keeps the overtime that was worked', async () => {
    const shop = await openShopWithEmployee();
    await saveEmployee(shop.books, {
      name: 'Sita',
      paidPer: 'day',
      wage: rupees(400),
      joinedOn: '2026-01-01',
    });
    await saveDayForm(shop.books, shop.employeeId, {
      ...form,
      to: form.from,
      status: 'present',
      overtime: units(2),
    });

    await saveDayForm(shop.books, shop.employeeId, {
      ...form,
      status: 'holiday',
      forEveryone: true,
    });

    const { rows } = await getAttendance(shop.books, JANUARY);
    expect(rows.map((row) => row.days[1])).toMatchObject([
      { status: 'holiday', overtime: units(2) },
      { status: 'holiday', overtime: 0 },
    ]);
  });

  test('gives the weekly off back when a stretch of absence is marked present', async () => {
    const shop = await openShopWithEmployee({ weeklyOff: 0 });
    await shop.mark('absent', form.from, form.to);

    await saveDayForm(shop.books, shop.employeeId, { ...form, status: 'present' });

    const { days } = await shop.payOf();
    expect(days.slice(1, 4).map((day) => day.status)).toEqual(['present', 'weeklyOff', 'present']);
  });
});
