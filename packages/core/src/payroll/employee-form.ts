import { z } from 'zod';

import { type Books, saveRecord } from '../books';
import { moneyText, typedMoney, typedMoneyOrBlank } from '../money';
import { checkEmployeeDates, type Employee, employeeFields, field, type InputOf } from '../records';
import { latinDigits } from '../text';

import type { Day } from '../dates';

export const employeeFormSchema = employeeFields
  .extend({
    wage: typedMoney,
    raises: z.array(z.object({ from: field.day, wage: typedMoney })),
    overtimeRate: typedMoneyOrBlank,
    leaveAllowance: z
      .string()
      .trim()
      .overwrite(latinDigits)
      .regex(/^\d*$/, 'printing.notACount')
      .transform(Number)
      .pipe(employeeFields.shape.leaveAllowance.unwrap()),
  })
  .superRefine(checkEmployeeDates);

export type EmployeeFormValues = z.input<typeof employeeFormSchema>;

export function newEmployeeFormValues(joinedOn: Day): EmployeeFormValues {
  return {
    name: '',
    phone: '',
    job: '',
    paidPer: 'month',
    wage: '',
    raises: [],
    overtimeRate: '',
    joinedOn,
    leftOn: null,
    weeklyOff: null,
    leaveAllowance: '',
  };
}

export function employeeFormValues(employee: Employee): EmployeeFormValues {
  return {
    ...employee,
    wage: moneyText(employee.wage),
    raises: employee.raises.map(({ from, wage }) => ({ from, wage: moneyText(wage) })),
    overtimeRate: employee.overtimeRate === null ? '' : moneyText(employee.overtimeRate),
    leaveAllowance: String(employee.leaveAllowance),
  };
}

/** Finalised payslips keep the figures they were made with. */
export function saveEmployee(
  books: Books,
  employee: InputOf<'employee'>,
  id?: string,
): Promise<string> {
  return saveRecord(books, 'employee', employee, id);
}
