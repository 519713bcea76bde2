import { z } from 'zod';

import { type Books, inTransaction, saveRecord } from '../books';
import { moneyText, typedMoneyOrBlank, typedMoneyOrZero } from '../money';
import { Problem } from '../problems';
import { field, payAdjustmentId, type PayBasis, payrollMonthId } from '../records';
import { type Adjustment, payRowsOf } from './review';

import type { Month } from '../dates';

export async function setPayBasis(books: Books, month: Month, basis: PayBasis): Promise<void> {
  await saveRecord(
    books,
    'payrollMonth',
    { month, basis },
    payrollMonthId(books.businessId, month),
  );
}

export const adjustmentFormSchema = z.object({
  bonus: typedMoneyOrZero,
  deduction: typedMoneyOrZero,
  recovery: typedMoneyOrBlank,
  note: field.shortText,
});

export function adjustmentFormValues(adjustment: Adjustment): z.input<typeof adjustmentFormSchema> {
  const { bonus, deduction, recovery, note } = adjustment;
  return {
    bonus: bonus === 0 ? '' : moneyText(bonus),
    deduction: deduction === 0 ? '' : moneyText(deduction),
    recovery: recovery === null ? '' : moneyText(recovery),
    note,
  };
}

export function adjustPay(
  books: Books,
  month: Month,
  employeeId: string,
  adjustment: Adjustment,
): Promise<void> {
  return inTransaction(books, async (books) => {
    const id = payAdjustmentId(employeeId, month);
    await saveRecord(books, 'payAdjustment', { ...adjustment, employeeId, month }, id);

    // Whatever the review had to cut down is refused, which rolls the save back.
    const [row] = await payRowsOf(books, month, employeeId);
    const recovery = adjustment.recovery ?? 0;
    if (!row) throw new Problem('common.notFound');
    if (row.status !== 'draft') throw new Problem('payroll.finalised');
    if (recovery > row.recoverable)
      throw new Problem('payroll.moreThanOwed', { field: 'recovery' });
    if (adjustment.deduction > row.figures.deduction)
      throw new Problem('payroll.moreThanPay', { field: 'deduction' });
    if (recovery > row.figures.recovery)
      throw new Problem('payroll.moreThanPay', { field: 'recovery' });
  });
}
