import { type RawBuilder, sql } from 'kysely';

import { stateTaxName } from '../../gst';
import { type Paise, sumOf } from '../../money';
import { taxOf } from '../../records';
import { type Cell, column, type ReportColumn } from '../table';

import type { Period } from '../../dates';
import type { ReportRequest } from '../report';

export interface TaxFigures {
  taxable: Paise;
  igst: Paise;
  cgst: Paise;
  sgst: Paise;
}

/** In SQL over `documents`: it was made under GST, and not before the shop registered. */
export const UNDER_GST = sql<boolean>`documents.tax <> 'none'`;

/** In SQL over `documents`: the shop's GSTIN on the day that it was issued. */
export const SHOP_GSTIN = sql<string>`documents.shopGstin`;

/** A period, narrowed to one GSTIN where the shop has billed under several. */
export type ReturnScope = Period & { gstin?: string };

export function underGstin({ gstin }: ReturnScope): RawBuilder<boolean> {
  return gstin ? sql<boolean>`${UNDER_GST} and ${SHOP_GSTIN} = ${gstin}` : UNDER_GST;
}

/** The SQL columns of `TaxFigures`, summed over `lines`. */
export function taxSums(sign: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    sum(${sign} * lines.taxable) as taxable, sum(${sign} * lines.igst) as igst,
    sum(${sign} * lines.cgst) as cgst, sum(${sign} * lines.sgst) as sgst`;
}

export function sumFigures(rows: readonly TaxFigures[]): TaxFigures {
  return {
    taxable: sumOf(rows, (row) => row.taxable),
    igst: sumOf(rows, (row) => row.igst),
    cgst: sumOf(rows, (row) => row.cgst),
    sgst: sumOf(rows, (row) => row.sgst),
  };
}

export function hasFigures({ taxable, igst, cgst }: TaxFigures): boolean {
  return taxable !== 0 || igst !== 0 || cgst !== 0;
}

/** Groups come in the order of their first rows. */
export function groupsOf<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string | number,
): [Row, ...Row[]][] {
  const groups = new Map<string | number, [Row, ...Row[]]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return [...groups.values()];
}

/** One row for each key: its first, with the figures of them all. Rows that come to nothing are dropped. */
export function mergeFigures<Row extends TaxFigures>(
  rows: readonly Row[],
  keyOf: (row: Row) => string | number,
): Row[] {
  return groupsOf(rows, keyOf)
    .map((group) => ({ ...group[0], ...sumFigures(group) }))
    .filter(hasFigures);
}

/** `headsPlace` says whether a narrow screen shows the three taxes apart. */
export function taxColumns(
  { business, t }: Pick<ReportRequest, 'business' | 't'>,
  headsPlace?: 'detail',
): ReportColumn[] {
  return [
    column(t('reports.columns.taxable'), 'money', 'detail'),
    ...['IGST', 'CGST', stateTaxName(business.stateCode)].map((head) =>
      column(head, 'money', headsPlace),
    ),
    column(t('reports.columns.tax'), 'money', 'figure'),
  ];
}

export function taxCells(figures: Omit<TaxFigures, 'taxable'> & { taxable?: Paise }): Cell[] {
  return [figures.taxable ?? null, figures.igst, figures.cgst, figures.sgst, taxOf(figures)];
}
