import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { printHtml } from '@/services/print';
import { getBusiness } from '@bahi/core/business';
import { type PayrollSource, payslipsHtml, salaryRegister } from '@bahi/core/payslips';
import { reportHtml } from '@bahi/core/reports';
import { monthName } from '@bahi/i18n';

import type { Month } from '@bahi/core/dates';
import type { PayRow } from '@bahi/core/payroll';

type Print = (rows: PayRow[]) => Promise<void>;

export function usePayrollPaper(month: Month): { printPayslips: Print; printRegister: Print } {
  const t = useText();
  const books = useBooks();

  async function sourceOf(rows: PayRow[]): Promise<PayrollSource> {
    return { business: await getBusiness(books), rows, monthName: monthName(t, month), t };
  }

  return {
    printPayslips: async (rows) => printHtml(payslipsHtml(await sourceOf(rows))),
    printRegister: async (rows) => printHtml(reportHtml(salaryRegister(await sourceOf(rows)))),
  };
}
