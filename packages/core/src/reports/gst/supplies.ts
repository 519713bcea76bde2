import { type RawBuilder, sql } from 'kysely';

import {
  groupsOf,
  hasFigures,
  type ReturnScope,
  sumFigures,
  type TaxFigures,
  taxSums,
  underGstin,
} from './figures';
import { type TaxSplit, type Treatment, unitCode } from '../../gst';
import { type Percent, type Quantity, sumOf } from '../../money';
import { billsIn, SIGN } from '../trade/daily';

import type { Books } from '../../books';

/** An inter-state invoice to a consumer is large above ₹1,00,000. The limit used to be ₹2,50,000. */
const LARGE_SALE = { above: 10_000_000, since: '2024-08-01', earlierAbove: 25_000_000 };

/** Sales to registered buyers, large sales to consumers in other states, and all the rest. */
export type SaleClass = 'b2b' | 'b2cl' | 'b2cs';

/**
 * Selects a period's sales and returns, each with its `sign` and `saleClass`. A return follows its
 * bill. Where that bill is not in the books, it is taken to have been for the return's own value.
 */
export function classedSales(period: ReturnScope): RawBuilder<unknown> {
  const limit = sql`iif(coalesce(bill.date, documents.date) < ${LARGE_SALE.since},
    ${LARGE_SALE.earlierAbove}, ${LARGE_SALE.above})`;
  return sql`
    select documents.source, documents.tax, documents.placeOfSupply, ${SIGN} as sign, case
      when documents.partyGstin <> '' then 'b2b'
      when documents.tax = 'interState' and coalesce(bill.grandTotal, documents.grandTotal) > ${limit} then 'b2cl'
      else 'b2cs'
    end as saleClass
    from documents left join documents as bill on bill.id = documents.originalId
    where ${billsIn('sale', period)} and ${underGstin(period)}`;
}

/** In SQL over `lines`: the HSN code on the bill, or the item's where that was left blank. */
export const LINE_HSN = sql<string>`iif(lines.hsn <> '', lines.hsn,
  coalesce((select hsn from items where items.id = lines.itemId), ''))`;

/** Lines sold that every GST table treats alike, net of returns. */
export interface Supply extends TaxFigures {
  saleClass: SaleClass;
  tax: TaxSplit;
  placeOfSupply: string;
  treatment: Treatment;
  gstRate: Percent;
  hsn: string;
  unit: string;
  qty: Quantity;
}

/** The rate decides, since it is what the buyer was charged by. */
function treatmentOf({ gstRate, treatment }: Supply): Treatment {
  if (gstRate > 0) return 'taxable';
  return treatment === 'taxable' ? 'exempt' : treatment;
}

/** Sorted by rate, then by place of supply. */
export async function suppliesIn(books: Books, period: ReturnScope): Promise<Supply[]> {
  const { rows } = await sql<Supply>`
    with sales as materialized (${classedSales(period)})
    select gstRate, placeOfSupply, ${LINE_HSN} as hsn, saleClass, unit, treatment, tax,
      sum(sign * qty) as qty, ${taxSums(sql`sign`)}
    from sales cross join documentLines as lines using (source)
    group by 1, 2, 3, 4, 5, 6, 7 order by 1, 2, 3, 4, 5, 6, 7`.execute(books.db);
  return rows.map((row) => ({ ...row, treatment: treatmentOf(row) }));
}

export interface HsnRow extends TaxFigures {
  hsn: string;
  unitCode: string;
  gstRate: Percent;
  qty: Quantity;
}

export const NO_UNIT = 'NA';

/** One row for each code, unit and rate. Services, whose codes start with 99, have no quantity. */
export function hsnRows(supplies: Supply[]): HsnRow[] {
  const coded = supplies.map((supply) =>
    supply.hsn.startsWith('99')
      ? { ...supply, unitCode: NO_UNIT, qty: 0 }
      : { ...supply, unitCode: unitCode(supply.unit) },
  );
  return groupsOf(coded, (row) => `${row.hsn} ${row.unitCode} ${row.gstRate}`)
    .map((group) => ({ ...group[0], ...sumFigures(group), qty: sumOf(group, (row) => row.qty) }))
    .filter((row) => row.qty !== 0 || hasFigures(row))
    .sort((a, b) => a.hsn.localeCompare(b.hsn));
}
