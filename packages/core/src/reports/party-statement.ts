import { getBusiness } from '../business';
import { formatMoney } from '../money';
import {
  type BalanceSide,
  entryHeading,
  type EntryKey,
  entryRemarks,
  getPartyStatement,
  sideOfBalance,
} from '../parties';
import { dotted, formatPhone, type Labels } from '../text';
import { column, periodText, type ReportTable } from './table';

import type { Books } from '../books';
import type { Period } from '../dates';

type StatementLabels = Labels<
  | EntryKey
  | 'common.date'
  | 'parties.balance'
  | `parties.statement.${'title' | 'details' | 'gave' | 'got' | 'opening' | 'closing'}`
  | `parties.statement.owes.${BalanceSide}`
>;

/** A khata as it is sent to the party, and so worded from the shop's side: "We gave". */
export async function partyStatementTable(
  books: Books,
  { partyId, period }: { partyId: string; period: Period },
  t: StatementLabels,
): Promise<ReportTable> {
  const business = await getBusiness(books);
  const statement = await getPartyStatement(books, partyId, period);
  const { party, opening, gave, got, closing } = statement;

  const entries = statement.rows.map((row) => ({
    cells: [
      row.date,
      dotted(entryHeading(row, t), ...entryRemarks(row, t)),
      row.debit || null,
      row.credit || null,
      row.balance,
    ],
    link: { table: row.table, id: row.id },
  }));
  const whoOwes = t(`parties.statement.owes.${sideOfBalance(closing)}`, {
    party: party.name,
    shop: business.name,
    amount: formatMoney(Math.abs(closing)),
  });

  return {
    business,
    title: t('parties.statement.title'),
    subtitles: [party.name, formatPhone(party.phone), periodText(period)].filter(Boolean),
    columns: [
      column(t('common.date'), 'date', 'detail'),
      column(t('parties.statement.details'), 'text', 'title'),
      column(t('parties.statement.gave'), 'money'),
      column(t('parties.statement.got'), 'money'),
      column(t('parties.balance'), 'money', 'figure'),
    ],
    rows: [
      { cells: [period.from, t('parties.statement.opening'), null, null, opening] },
      ...entries,
    ],
    totals: [period.to, t('parties.statement.closing'), gave, got, closing],
    note: closing === 0 ? undefined : whoOwes,
  };
}
