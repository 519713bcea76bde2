import type { ReportName } from './names';
import type { StateKey, UnitKey } from '../gst';
import type { EntryKey } from '../parties';
import type { Account } from '../records';
import type { Labels } from '../text';

type CommonWord =
  'account' | 'amount' | 'date' | 'gstin' | 'note' | 'quantity' | 'toGet' | 'toGive' | 'total';

type ColumnTitle =
  | 'number'
  | 'type'
  | 'party'
  | 'item'
  | 'category'
  | 'particulars'
  | 'unit'
  | 'value'
  | 'share'
  | 'due'
  | 'bills'
  | 'returned'
  | 'opening'
  | 'in'
  | 'out'
  | 'closing'
  | 'moneyIn'
  | 'moneyOut'
  | 'days'
  | 'overDays'
  | 'advance'
  | 'debit'
  | 'credit'
  | 'supplierNumber'
  | 'supplierDate'
  | 'placeOfSupply'
  | 'hsn'
  | 'rate'
  | 'taxable'
  | 'tax'
  | 'claimed';

type LineTitle =
  | 'noParty'
  | 'noItem'
  | 'noHsn'
  | 'stockValue'
  | 'netSales'
  | 'netPurchases'
  | 'withGst'
  | 'beforeGst'
  | 'costOfGoods'
  | 'grossProfit'
  | 'totalExpenses'
  | 'netProfit'
  | 'netLoss'
  | 'assets'
  | 'totalAssets'
  | 'liabilities'
  | 'totalLiabilities'
  | 'netWorth'
  | 'totalDebit'
  | 'balanced'
  | 'unbalanced'
  | 'wentOut'
  | 'taxOnSales'
  | 'claimedPurchases'
  | 'taxableSales'
  | 'exemptSales'
  | 'nonGstSales'
  | 'interState'
  | 'inputCredit'
  | 'creditBroughtForward'
  | 'creditUsed'
  | 'creditCarriedForward'
  | 'earlierReturns'
  | 'payment'
  | 'taxToPay'
  | 'turnover'
  | 'levy';

export type ReportKey =
  | EntryKey
  | StateKey
  | UnitKey
  | `common.${CommonWord}`
  | `reports.${'asOn' | 'bills' | 'items' | 'parties'}`
  | `reports.accounts.${Account | 'creditors' | 'closingStock' | 'earlierProfit' | 'yearsProfit'}`
  | `reports.columns.${ColumnTitle}`
  | `reports.lines.${LineTitle}`
  | `reports.notes.${'stock' | 'ageing' | 'gstr3b' | 'turnover' | 'unbilled'}`
  | `reports.titles.${ReportName | 'sales' | 'purchases'}`
  | `reports.views.${'bill' | 'item' | 'party' | 'day' | 'category' | 'entry'}`;

export type ReportLabels = Labels<ReportKey>;
