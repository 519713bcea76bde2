import { describe, expect, test } from 'vitest';

import {
  deleteAdvance,
  employeeFormSchema,
  employeeFormValues,
  finalisePayroll,
  getAttendance,
  getPayroll,
  listStaffEntries,
  newEmployeeFormValues,
  payEveryone,
  reopenPayroll,
  saveDayForm,
  saveEmployee,
  setEmployeeArchived,
  setPayBasis,
} from '.';
import { rupees, units } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';
import { accountTotals, deleteRecord } from '../books';
import { withEntries } from '../parties';
import { checked } from '../problems';
import { payslipId } from '../records';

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

describe('an employee', () => {
  const typed = { ...newEmployeeFormValues('2027-01-07'), name: 'Raju', wage: '12,000' };

  test('comes back from the form unchanged', () => {
    const raises = [{ from: '2027-04-01', wage: '13000' }];
    const employee = employeeFormSchema.parse({
      ...typed,
      raises,
      weeklyOff: 0,
      leaveAllowance: '12',
    });

    expect(employee).toMatchObject({ wage: rupees(12_000), weeklyOff: 0, leaveAllowance: 12 });
    expect(employeeFormSchema.parse(employeeFormValues(employee))).toEqual(employee);
  });

  test.each([
    [{ leftOn: '2027-01-06' }, 'payroll.leftBeforeJoining'],
    [{ raises: [{ from: '2027-01-07', wage: '13000' }] }, 'payroll.raiseTooEarly'],
    [{ leaveAllowance: '1.5' }, 'printing.notACount'],
  ])('with %j is refused', (changes, code) => {
    expect(() => checked(employeeFormSchema, { ...typed, ...changes })).toThrow(code);
  });

  test('cannot be archived while owing an advance', async () => {
    const shop = await openShopWithEmployee();
    await shop.advance(100);

    await expect(setEmployeeArchived(shop.books, shop.employeeId, true)).rejects.toThrow(
      'payroll.notSettled',
    );
  });

  test('who is archived is left out of payroll', async () => {
    const shop = await openShopWithEmployee();

    await setEmployeeArchived(shop.books, shop.employeeId, true);

    expect((await getPayroll(shop.books, JANUARY)).rows).toEqual([]);
  });
});
