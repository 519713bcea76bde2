export const PAYROLL_RECORDS = {};
