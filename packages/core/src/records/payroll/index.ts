import { type Day, type Month, monthPeriod } from '../../dates';
import { ownDate, recordRules } from '../rules';
import { attendanceSchema } from './attendance';
import { employeeSchema } from './employee';
import { payAdjustmentSchema, payrollMonthSchema, payslipSchema, postPayslip } from './payslip';
import {
  postSalaryAdvance,
  postSalaryPayment,
  salaryAdvanceSchema,
  salaryPaymentSchema,
} from './staff-money';

export * from './attendance';
export * from './employee';
export * from './payslip';
export * from './staff-money';

function monthEnd({ month }: { month: Month }): Day {
  return monthPeriod(month).to;
}

export const PAYROLL_RECORDS = {
  employee: recordRules({ schema: employeeSchema, permanent: true }),
  attendance: recordRules({ schema: attendanceSchema, dateOf: ownDate, permanent: true }),
  payrollMonth: recordRules({ schema: payrollMonthSchema, dateOf: monthEnd, permanent: true }),
  payAdjustment: recordRules({ schema: payAdjustmentSchema, dateOf: monthEnd, permanent: true }),
  payslip: recordRules({
    schema: payslipSchema,
    dateOf: monthEnd,
    post: postPayslip,
    permanent: true,
  }),
  salaryAdvance: recordRules({
    schema: salaryAdvanceSchema,
    dateOf: ownDate,
    post: postSalaryAdvance,
  }),
  salaryPayment: recordRules({
    schema: salaryPaymentSchema,
    dateOf: ownDate,
    post: postSalaryPayment,
  }),
};
