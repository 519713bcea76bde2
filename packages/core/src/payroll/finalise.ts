import { type Books, type Edit, inTransaction, saveRecords } from '../books';
import { type Month, monthOf, today } from '../dates';
import { Problem } from '../problems';
import { type PayFigures, payslipId } from '../records';
import { setPayBasis } from './adjust';
import { payRowsOf } from './review';

function payslipEdit(employeeId: string, month: Month, figures: PayFigures | null): Edit {
  return {
    table: 'payslip',
    id: payslipId(employeeId, month),
    data: { employeeId, month, figures },
  };
}

/** Freezes the drafts of a month, or one employee's, into payslips. */
export function finalisePayroll(books: Books, month: Month, employeeId?: string): Promise<void> {
  return inTransaction(books, async (books) => {
    if (month > monthOf(today(books.clock))) throw new Problem('payroll.monthNotBegun');

    const rows = await payRowsOf(books, month, employeeId);
    const drafts = rows.filter((row) => row.status === 'draft');
    if (!drafts[0]) return;

    // The month keeps the basis it was paid on, whatever is chosen for an earlier one later.
    await setPayBasis(books, month, drafts[0].figures.basis);
    await saveRecords(
      books,
      drafts.map((row) => payslipEdit(row.employee.id, month, row.figures)),
    );
  });
}

/** Turns a month's payslips, or one employee's, back into drafts. */
export function reopenPayroll(books: Books, month: Month, employeeId?: string): Promise<void> {
  return inTransaction(books, async (books) => {
    const rows = await payRowsOf(books, month, employeeId);
    const finals = rows.filter((row) => row.status !== 'draft');
    const paid = finals.find((row) => row.paid > 0);
    if (paid) throw new Problem('payroll.alreadyPaid', { name: paid.employee.name });

    await saveRecords(
      books,
      finals.map((row) => payslipEdit(row.employee.id, month, null)),
    );
  });
}
