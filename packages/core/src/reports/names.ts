import type { Scheme } from '../gst';

/** Each subject is one row of the reports menu. Its reports are the views that it opens with. */
export const REPORT_SUBJECTS = {
  sales: ['salesByBill', 'salesByItem', 'salesByParty', 'salesByDay'],
  purchases: ['purchasesByBill', 'purchasesByItem', 'purchasesByParty', 'purchasesByDay'],
  stock: ['stockSummary', 'stockMovement'],
  expenses: ['expensesByCategory', 'expenseEntries'],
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

export interface ReportGroup {
  group: 'trade' | 'books' | 'gst';
  subjects: ReportSubject[];
}

const GST_SUBJECTS: Record<Scheme, ReportSubject[]> = {
  regular: ['gstr3b', 'registers', 'taxByRate', 'hsnSummary'],
  composition: ['turnover'],
  unregistered: [],
};

export function reportMenu(scheme: Scheme): ReportGroup[] {
  const groups: ReportGroup[] = [
    { group: 'trade', subjects: ['sales', 'purchases', 'stock', 'expenses', 'outstanding'] },
    { group: 'books', subjects: ['dayBook', 'profitAndLoss', 'balanceSheet', 'trialBalance'] },
    { group: 'gst', subjects: GST_SUBJECTS[scheme] },
  ];
  return groups.filter(({ subjects }) => subjects.length > 0);
}

function subjectsFor(scheme: Scheme): ReportSubject[] {
  return reportMenu(scheme).flatMap((group) => group.subjects);
}

export function reportsFor(scheme: Scheme): ReportName[] {
  return subjectsFor(scheme).flatMap((subject) => REPORT_SUBJECTS[subject]);
}

/** Looks up a name from a link. Null unless this kind of shop has such a report. */
export function findReport(
  scheme: Scheme,
  text: unknown,
): { subject: ReportSubject; name: ReportName } | null {
  for (const subject of subjectsFor(scheme)) {
    const name = REPORT_SUBJECTS[subject].find((view) => view === text);
    if (name) return { subject, name };
  }
  return null;
}

export function filesGstr1(scheme: Scheme): boolean {
  return scheme === 'regular';
}
