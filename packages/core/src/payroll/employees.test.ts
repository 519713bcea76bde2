import { describe, expect, test } from 'vitest';

import {
  employeeFormSchema,
  employeeFormValues,
  getPayroll,
  newEmployeeFormValues,
  setEmployeeArchived,
} from '.';
import { rupees } from '../../test/shop';
import { JANUARY, openShopWithEmployee } from '../../test/staff';
import { checked } from '../problems';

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
