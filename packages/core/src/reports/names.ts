/** Each subject is one row of the reports menu. Its reports are the views that it opens with. */
export const REPORT_SUBJECTS = {
  sales: ['salesByBill', 'salesByItem', 'salesByParty', 'salesByDay'],
  purchases: ['purchasesByBill', 'purchasesByItem', 'purchasesByParty', 'purchasesByDay'],
  stock: ['stockSummary', 'stockMovement'],
  expenses: ['expenses'],
  outstanding: ['receivable', 'payable'],
  dayBook: ['dayBook'],
  profitAndLoss: ['profitAndLoss'],
  balanceSheet: ['balanceSheet'],
  trialBalance: ['trialBalance'],
  gstr3b: ['gstr3b'],
  registers: ['salesRegister', 'purchaseRegister'],
  taxByRate: ['taxByRate'],
  hsnSummary: ['hsnSummary'],
  turnover: ['turnover'],
} as const;

export type ReportSubject = keyof typeof REPORT_SUBJECTS;
export type ReportName = (typeof REPORT_SUBJECTS)[ReportSubject][number];
