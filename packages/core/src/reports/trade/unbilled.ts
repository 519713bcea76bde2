import { accountTotals } from '../../books';
import { formatRupees } from '../../money';

import type { ReportRequest } from '../report';
import type { Trade } from './daily';

/** Reports of bills leave out the khata's goods, which Profit and Loss counts. This says so. */
export async function unbilledNote(
  { books, period, t }: ReportRequest,
  trade: Trade,
): Promise<string | undefined> {
  const account = trade === 'sale' ? 'unbilledSales' : 'unbilledPurchases';
  const total = (await accountTotals(books, period)).find((total) => total.account === account);
  const amount = total ? total.debit + total.credit : 0;
  return amount > 0 ? t('reports.notes.unbilled', { amount: formatRupees(amount) }) : undefined;
}
