import { getBusiness } from '../business';
import { type Day, formatDay, type Period } from '../dates';
import { checked, Problem } from '../problems';
import { schemesOf, TO_GET, TO_GIVE } from '../records';
import { balanceSheet } from './accounts/balance-sheet';
import { dayBook } from './accounts/day-book';
import { profitAndLoss } from './accounts/profit-and-loss';
import { trialBalance } from './accounts/trial-balance';
import { gstr3b } from './gst/gstr3b';
import { purchaseRegister, salesRegister } from './gst/registers';
import { hsnSummary, taxByRate } from './gst/summaries';
import { turnover } from './gst/turnover';
import { type ReportName, reportsFor } from './names';
import { isSamePeriod, periodSchema, type Preset, presetPeriod, PRESETS } from './presets';
import { periodText } from './table';
import { outstanding } from './trade/ageing';
import { byBill, byDay, byParty } from './trade/bills';
import { expenseEntries, expensesByCategory } from './trade/expenses';
import { byItem } from './trade/items';
import { stockMovement, stockSummary } from './trade/stock';

import type { Books } from '../books';
import type { ReportKey, ReportLabels } from './labels';
import type { Report, ReportBody, ReportRequest } from './report';

interface ReportKind {
  build: (request: ReportRequest) => Promise<ReportBody>;
  /** Its short name beside the other views of its subject. */
  view?: ReportKey;
  /** It shows balances at the end of one day, not what happened between two. */
  asOn?: true;
  /** The dates that it opens with. */
  preset: Preset;
}

export const REPORTS: Readonly<Record<ReportName, ReportKind>> = {
  salesByBill: {
    build: (request) => byBill(request, 'sale'),
    view: 'reports.views.bill',
    preset: 'thisMonth',
  },
  salesByItem: {
    build: (request) => byItem(request, 'sale'),
    view: 'reports.views.item',
    preset: 'thisMonth',
  },
  salesByParty: {
    build: (request) => byParty(request, 'sale'),
    view: 'reports.views.party',
    preset: 'thisMonth',
  },
  salesByDay: {
    build: (request) => byDay(request, 'sale'),
    view: 'reports.views.day',
    preset: 'thisMonth',
  },
  purchasesByBill: {
    build: (request) => byBill(request, 'purchase'),
    view: 'reports.views.bill',
    preset: 'thisMonth',
  },
  purchasesByItem: {
    build: (request) => byItem(request, 'purchase'),
    view: 'reports.views.item',
    preset: 'thisMonth',
  },
  purchasesByParty: {
    build: (request) => byParty(request, 'purchase'),
    view: 'reports.views.party',
    preset: 'thisMonth',
  },
  purchasesByDay: {
    build: (request) => byDay(request, 'purchase'),
    view: 'reports.views.day',
    preset: 'thisMonth',
  },
  stockSummary: { build: stockSummary, asOn: true, preset: 'today' },
  stockMovement: { build: stockMovement, preset: 'thisMonth' },
  expensesByCategory: {
    build: expensesByCategory,
    view: 'reports.views.category',
    preset: 'thisMonth',
  },
  expenseEntries: { build: expenseEntries, view: 'reports.views.entry', preset: 'thisMonth' },
  receivable: {
    build: (request) => outstanding(request, TO_GET),
    view: 'common.toGet',
    asOn: true,
    preset: 'today',
  },
  payable: {
    build: (request) => outstanding(request, TO_GIVE),
    view: 'common.toGive',
    asOn: true,
    preset: 'today',
  },
  dayBook: { build: dayBook, preset: 'today' },
  profitAndLoss: { build: profitAndLoss, preset: 'thisMonth' },
  balanceSheet: { build: balanceSheet, asOn: true, preset: 'today' },
  trialBalance: { build: trialBalance, asOn: true, preset: 'today' },
  gstr3b: { build: gstr3b, preset: 'lastMonth' },
  salesRegister: { build: salesRegister, view: 'reports.titles.sales', preset: 'thisMonth' },
  purchaseRegister: {
    build: purchaseRegister,
    view: 'reports.titles.purchases',
    preset: 'thisMonth',
  },
  taxByRate: { build: taxByRate, preset: 'thisMonth' },
  hsnSummary: { build: hsnSummary, preset: 'thisMonth' },
  turnover: { build: turnover, preset: 'thisQuarter' },
};

export function presetsOf(name: ReportName): readonly Preset[] {
  if (name === 'turnover') return ['thisQuarter', 'lastQuarter', 'thisYear', 'lastYear'];
  return REPORTS[name].asOn ? ['today', 'lastMonth', 'lastYear'] : PRESETS;
}

/** The preset that gives these dates, if one does. */
export function presetOf(name: ReportName, period: Period, today: Day): Preset | undefined {
  return presetsOf(name).find((preset) => {
    const dates = presetPeriod(preset, today);
    return REPORTS[name].asOn ? dates.to === period.to : isSamePeriod(dates, period);
  });
}

export interface ReportChoice {
  name: ReportName;
  period: Period;
}

export async function openReport(
  books: Books,
  choice: ReportChoice,
  t: ReportLabels,
): Promise<Report> {
  const period = checked(periodSchema, choice.period);
  const business = await getBusiness(books);
  if (!reportsFor(schemesOf(business)).includes(choice.name))
    throw new Problem('reports.notForThisShop');

  const { build, asOn } = REPORTS[choice.name];
  return {
    business,
    title: t(`reports.titles.${choice.name}`),
    subtitles: [asOn ? t('reports.asOn', { date: formatDay(period.to) }) : periodText(period)],
    ...(await build({ books, business, period, t })),
  };
}
