import { type RawBuilder, sql } from 'kysely';

import { type TaxFigures, taxSums, UNDER_GST } from './figures';
import { recordsIn } from '../records-in';
import { billsIn, SIGN } from '../trade/daily';

import type { Books } from '../../books';
import type { Period } from '../../dates';
import type { Percent } from '../../money';

/** Selects those of some records that are expenses whose GST is claimed as credit. */
export function claimedExpenses(among: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    select *, total - igst - cgst - sgst as taxable from (
      select key as source, id, date, data ->> 'amount' as total, data ->> '$.gst.rate' as gstRate,
        data ->> '$.gst.igst' as igst, data ->> '$.gst.cgst' as cgst, data ->> '$.gst.sgst' as sgst,
        data ->> '$.gst.supplierGstin' as gstin, data ->> '$.gst.billNumber' as supplierNumber,
        (select category.data ->> 'name' from records as category
          where category.id = records.data ->> 'categoryId') as name
      from records
      where ${among} and iif("table" = 'expense', data ->> '$.gst.claimsCredit', 0)
    )`;
}

export type RateFigures = TaxFigures & { gstRate: Percent };

/** Credit claimed on purchases and expenses, net of purchase returns. */
export async function inputCreditByRate(books: Books, period: Period): Promise<RateFigures[]> {
  const { rows } = await sql<RateFigures>`
    select gstRate, ${taxSums(sql`sign`)} from (
      select ${SIGN} as sign, gstRate, taxable, lines.igst, lines.cgst, lines.sgst
      from documents cross join documentLines as lines using (source)
      where ${billsIn('purchase', period)} and ${UNDER_GST} and claimsCredit
      union all
      select 1, gstRate, taxable, igst, cgst, sgst from (${claimedExpenses(recordsIn('expense', period))})
    ) as lines group by gstRate order by gstRate`.execute(books.db);
  return rows;
}
