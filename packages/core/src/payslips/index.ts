export * from './payslip';
export * from './register';
export type { PayrollSource } from './source';
