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

/** A shop that has changed its scheme keeps the reports of the earlier ones. */
type Schemes = Scheme | readonly Scheme[];

export function reportMenu(schemes: Schemes): ReportGroup[] {
  const groups: ReportGroup[] = [
    { group: 'trade', subjects: ['sales', 'purchases', 'stock', 'expenses', 'outstanding'] },
    { group: 'books', subjects: ['dayBook', 'profitAndLoss', 'balanceSheet', 'trialBalance'] },
    { group: 'gst', subjects: [schemes].flat().flatMap((scheme) => GST_SUBJECTS[scheme]) },
  ];
  return groups.filter(({ subjects }) => subjects.length > 0);
}

function subjectsFor(schemes: Schemes): ReportSubject[] {
  return reportMenu(schemes).flatMap((group) => group.subjects);
}

export function reportsFor(schemes: Schemes): ReportName[] {
  return subjectsFor(schemes).flatMap((subject) => REPORT_SUBJECTS[subject]);
}

/** Looks up a name from a link. Null unless this kind of shop has such a report. */
export function findReport(
  schemes: Schemes,
  text: unknown,
): { subject: ReportSubject; name: ReportName } | null {
  for (const subject of subjectsFor(schemes)) {
    const name = REPORT_SUBJECTS[subject].find((view) => view === text);
    if (name) return { subject, name };
  }
  return null;
}

export function filesGstr1(schemes: Schemes): boolean {
  return [schemes].flat().includes('regular');
}
