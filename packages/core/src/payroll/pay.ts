import { z } from 'zod';

import { accountForMode } from '../banking';
import { type Books, inTransaction, saveRecord } from '../books';
import { type Month, today } from '../dates';
import { moneyText, type Paise, sumOf, typedMoney } from '../money';
import { Problem } from '../problems';
import { field } from '../records';
import { payRowsOf } from './review';

export const salaryFormSchema = z.object({
  amount: typedMoney,
  date: field.day,
  accountId: field.id,
  note: field.shortText,
});

export type SalaryForm = z.output<typeof salaryFormSchema>;

export type SalaryFormValues = z.input<typeof salaryFormSchema>;

export async function salaryFormValues(books: Books, due: Paise): Promise<SalaryFormValues> {
  const accountId = await accountForMode(books, 'cash');
  return { amount: moneyText(due), date: today(books.clock), accountId, note: '' };
}

/** Pays one finalised payslip, in full or in part, and returns the payment's id. */
export function paySalary(
  books: Books,
  month: Month,
  employeeId: string,
  payment: SalaryForm,
): Promise<string> {
  return inTransaction(books, async (books) => {
    const [row] = await payRowsOf(books, month, employeeId);
    if (payment.amount > (row?.due ?? 0))
      throw new Problem('payroll.moreThanOwed', { field: 'amount' });
    return saveRecord(books, 'salaryPayment', { ...payment, employeeId, month });
  });
}

/** Pays all that is due for a month. The amount is the total that the owner saw and agreed to. */
export function payEveryone(books: Books, month: Month, payment: SalaryForm): Promise<void> {
  return inTransaction(books, async (books) => {
    const rows = (await payRowsOf(books, month)).filter((row) => row.due > 0);
    if (payment.amount !== sumOf(rows, (row) => row.due))
      throw new Problem('common.changedElsewhere');

    for (const { employee, due } of rows) {
      await saveRecord(books, 'salaryPayment', {
        ...payment,
        employeeId: employee.id,
        month,
        amount: due,
      });
    }
  });
}
