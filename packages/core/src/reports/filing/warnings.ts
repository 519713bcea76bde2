import { sql } from 'kysely';

import { type Check, checkOf, findBills, findExpenses, type Finding } from './finding';
import { type Books, countPending } from '../../books';
import { financialYearOf, financialYearPeriod, type Period } from '../../dates';
import { recordsIn } from '../records-in';
import { billsIn } from '../trade/daily';
import { itemStockOn } from '../trade/stock';

import type { Account } from '../../records';

async function checkUnsent(books: Books): Promise<Check> {
  return { ...checkOf('unsent', []), fix: 'sync', count: await countPending(books) };
}

async function checkChangedGstins(books: Books, period: Period): Promise<Check> {
  const changed = sql`${billsIn('sale', period)}
    and partyGstin <> (select data ->> 'gstin' from records where records.id = partyId)`;
  return checkOf('changedGstin', await findBills(books, changed));
}

/** Only an expense can do this, since a supplier with no GSTIN charges no tax on a bill. */
async function checkCreditWithoutGstin(books: Books, period: Period): Promise<Check> {
  const expenses = await findExpenses(books, period, sql`data ->> '$.gst.supplierGstin' = ''`);
  return checkOf('creditWithoutGstin', expenses);
}

/** Section 34(2): a credit note reduces tax only up to 30 November after the year of the sale. */
async function checkStaleReturns(books: Books, period: Period): Promise<Check> {
  const year = financialYearOf(period.to);
  const oldestSale = sql`iif(date > ${`${year}-11-30`},
    ${financialYearPeriod(year).from}, ${financialYearPeriod(year - 1).from})`;
  const stale = sql`${billsIn('sale', period)} and kind = 'creditNote' and cgst + igst > 0
    and (select data ->> '$.original.date' from records where key = source) < ${oldestSale}`;
  return checkOf('staleReturn', await findBills(books, stale));
}

/** A supplier's numbers are unique within a financial year. */
async function checkRepeatedBills(books: Books, period: Period): Promise<Check> {
  const year = financialYearPeriod(financialYearOf(period.to));
  const numbered = sql`${billsIn('purchase', year)} and kind = 'purchaseBill' and supplierNumber <> ''`;
  const repeated = sql`${numbered} and (partyId, upper(supplierNumber)) in (
    select partyId, upper(supplierNumber) from documents where ${numbered}
    group by 1, 2 having count(*) > 1 and max(date between ${period.from} and ${period.to})
  )`;
  return checkOf('repeatedBill', await findBills(books, repeated));
}

async function checkNegativeStock(books: Books, period: Period): Promise<Check> {
  const short = (await itemStockOn(books, period.to)).filter((item) => item.qty < 0);
  return checkOf(
    'negativeStock',
    short.map(({ itemId, name, qty, unit }) => ({ table: 'item', id: itemId, name, qty, unit })),
  );
}

async function findKhataGoods(books: Books, period: Period, account: Account): Promise<Finding[]> {
  const { rows } = await sql<Finding>`
    select "table", records.id, name, records.date, debit + credit as amount
    from records cross join ledgerEntries on ledgerEntries.source = key
    left join parties on parties.id = data ->> 'partyId'
    where ${recordsIn('khataEntry', period)} and account = ${account}
    order by records.date`.execute(books.db);
  return rows;
}

async function checkUnbilledGoods(books: Books, period: Period): Promise<Check> {
  return checkOf('unbilledGoods', await findKhataGoods(books, period, 'unbilledSales'));
}

async function checkUnbilledPurchases(books: Books, period: Period): Promise<Check> {
  return checkOf('unbilledPurchases', await findKhataGoods(books, period, 'unbilledPurchases'));
}

/** Section 17(5)(h): there is no credit on goods that were lost, destroyed or given away. */
async function checkWriteOffs(books: Books, period: Period): Promise<Check> {
  const { rows } = await sql<Finding>`
    select records."table", records.id, records.date, -(records.data ->> 'qty') as qty,
      item.data ->> 'name' as name, item.data ->> 'unit' as unit
    from records cross join records as item on item.id = records.data ->> 'itemId'
    where ${recordsIn('stockAdjustment', period)}
      and records.data ->> 'reason' <> 'count' and qty > 0
      and (item.data ->> 'gstRate' > 0 or item.data ->> 'apparel')
    order by records.date`.execute(books.db);
  return checkOf('writeOff', rows);
}

/** What an accountant would ask about, though the portal would take the return. */
export const WARNING_CHECKS: ((books: Books, period: Period) => Promise<Check>)[] = [
  checkUnsent,
  checkChangedGstins,
  checkCreditWithoutGstin,
  checkStaleReturns,
  checkRepeatedBills,
  checkNegativeStock,
  checkUnbilledGoods,
  checkUnbilledPurchases,
  checkWriteOffs,
];
