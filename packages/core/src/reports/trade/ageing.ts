import { sql } from 'kysely';

import { type Day, type Period, plusDays } from '../../dates';
import { type Paise, sumOf } from '../../money';
import { lastRefund, OWING_SIDE } from '../../parties';
import { type Side, TO_GET } from '../../records';
import { partyBalancesOn } from '../accounts/ledger';
import { type ReportBody, type ReportRequest, summedTable } from '../report';
import { column, type ReportRow } from '../table';

import type { Books } from '../../books';
import type { ReportLabels } from '../labels';

/** Ages in days, newest first. The last band has no end. */
const BANDS: { from: number; to?: number }[] = [
  { from: 0, to: 30 },
  { from: 31, to: 60 },
  { from: 61, to: 90 },
  { from: 91 },
];

interface Owing {
  id: string;
  name: string;
  owed: Paise;
  refundedOn: Day | null;
}

type Aged = Owing & { bands: Paise[]; advance: Paise };

function bandTitles(t: ReportLabels): string[] {
  return BANDS.map(({ from, to }) =>
    to
      ? t('reports.columns.days', { from, to })
      : t('reports.columns.overDays', { days: from - 1 }),
  );
}

function bandDates(day: Day): Period[] {
  return BANDS.map(({ from, to }) => ({
    from: to ? plusDays(day, -to) : '',
    to: plusDays(day, -from),
  }));
}

/**
 * Loose money pays the oldest debts, so a balance is owed on the newest. Any more is an advance,
 * unless it was refunded: then it is as old as the last refund.
 */
function age(party: Owing, unsettled: Paise[], dates: Period[]): Aged {
  let left = party.owed;
  const bands = unsettled.map((amount) => {
    const due = Math.min(left, amount);
    left -= due;
    return due;
  });
  const { refundedOn } = party;
  if (refundedOn === null) return { ...party, bands, advance: left };

  const refundBand = dates.findIndex(({ from }) => from <= refundedOn);
  return {
    ...party,
    bands: bands.map((due, band) => due + (band === refundBand ? left : 0)),
    advance: 0,
  };
}

/** As things stood at the end of a day, so what was paid or returned later is owed again. */
async function ageingOn(books: Books, day: Day, side: Side): Promise<Aged[]> {
  const dates = bandDates(day);
  const unsettledByBand = dates.map(({ from, to }) => {
    const inBand = sql`partyId = owing.partyId and side = ${side} and date between ${from} and ${to}`;
    return sql`
      (select coalesce(sum(unsettled), 0) from debts where ${inBand} and unsettled > 0) +
      (select coalesce(sum(amount), 0) from settledLater where ${inBand})`;
  });

  const { rows } = await sql<Owing & { unsettled: string }>`
    with later as materialized (
      select debtId, partyId, sum(amount) as amount from records cross join settlements on source = key
      where "table" in ('payment', 'document') and deleted = 0 and date > ${day}
      group by debtId, partyId
    ),
    settledLater as materialized (
      select debts.partyId, side, date, max(0, debts.amount + later.amount - (
        select sum(amount) from settlements where debtId = debts.id and partyId = debts.partyId
      )) - unsettled as amount
      from later cross join debts on debts.id = later.debtId and debts.partyId = later.partyId
      where date <= ${day}
    ),
    owing as materialized (select partyId, ${side} * balance as owed from (${partyBalancesOn(day)})),
    banded as materialized (
      select partyId, owed, json_array(${sql.join(unsettledByBand)}) as unsettled from owing where owed > 0
    )
    select partyId as id, coalesce(name, '') as name, owed, unsettled, iif(
      ${OWING_SIDE} = ${side} and owed > (select sum(value) from json_each(unsettled)),
      ${lastRefund('date', day)}, null
    ) as refundedOn
    from banded left join parties on parties.id = partyId
    order by owed desc, name`.execute(books.db);
  return rows.map(({ unsettled, ...party }) => age(party, JSON.parse(unsettled), dates));
}

export async function outstanding(
  { books, period, t }: ReportRequest,
  side: Side,
): Promise<ReportBody> {
  const parties = await ageingOn(books, period.to, side);
  const titles = bandTitles(t);
  const columns = [
    column(t('reports.columns.party'), 'text', 'title'),
    ...titles.map((title) => column(title, 'money', 'detail')),
    column(t('reports.columns.advance'), 'money', 'detail'),
    column(t('common.total'), 'money', 'figure'),
  ];
  const rows = parties.map(({ id, name, bands, advance, owed }): ReportRow => ({
    cells: [name, ...bands, advance, owed],
    link: { table: 'party', id },
  }));
  const points = titles.map((label, band) => ({
    label,
    amount: sumOf(parties, (party) => party.bands[band] ?? 0),
  }));
  return {
    headline: {
      label: t(side === TO_GET ? 'common.toGet' : 'common.toGive'),
      amount: sumOf(parties, (party) => party.owed),
      caption: t('reports.parties', { count: parties.length }),
    },
    chart: parties.length > 0 ? { kind: 'comparison', points } : undefined,
    ...summedTable(t, columns, rows),
    note: t('reports.notes.ageing'),
  };
}
