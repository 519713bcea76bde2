import { v7 } from 'uuid';

import { testClock } from './clock';
import { openTestDatabase } from './database';
import {
  balanceOf,
  type Books,
  getRecord,
  openBooks,
  type Saved,
  saveRecord,
  stockOf,
} from '../src/books';
import {
  type BusinessDetails,
  createBusiness,
  getBusiness,
  starterAccountId,
} from '../src/business';
import { today } from '../src/dates';
import {
  type Bill,
  type BillLine,
  issueBill,
  lineForItem,
  priceBill,
  startBill,
  withLine,
  withParty,
} from '../src/documents';

import type { DocumentKind, InputOf, Item, Party } from '../src/records';

/** Made-up numbers with right check characters. */
export const GSTINS = {
  shop: '27ZZZPZ0001Z1Z9',
  maharashtra: '27ZZZPZ0002Z1Z8',
  karnataka: '29ZZZPZ0003Z1Z3',
  chandigarh: '04ZZZPZ0004Z1ZE',
};

export const OWNER_PHONE = '+919800000001';

export const TEST_BUSINESS: BusinessDetails = {
  name: 'Shree Electricals',
  gstin: GSTINS.shop,
  scheme: 'regular',
  stateCode: '27',
  address: '12 Market Road, Pune',
  shopType: 'hardware',
};

export const STARTER_NAMES = { cash: 'Cash', bank: 'Bank', godown: 'Shop' };

/** Rupees as paise. */
export const rupees = (amount: number) => Math.round(amount * 100);

/** Whole units as thousandths. */
export const units = (count: number) => Math.round(count * 1000);

type TestLine = [item: Saved<Item>, count: number, changes?: Partial<BillLine>];
type BillOptions = Partial<Omit<Bill, 'party'>> & { party?: Saved<Party> };

/** Short ways to trade in some books. Money is in paise, and counts are in whole units. */
export function shopOver(books: Books) {
  const cashId = starterAccountId(books, 'cash');
  const bankId = starterAccountId(books, 'bank');

  /** A ₹100 item at 18% that cost ₹60, unless told. */
  async function addItem({
    openingStock = 0,
    ...details
  }: Partial<InputOf<'item'>> & { openingStock?: number } = {}) {
    const defaults = {
      name: 'LED bulb',
      hsn: '8539',
      unit: 'pcs',
      gstRate: 1800,
      salePrice: rupees(100),
      purchasePrice: rupees(60),
    };
    const item = await getRecord(
      books,
      'item',
      await saveRecord(books, 'item', { ...defaults, ...details }),
    );
    if (openingStock > 0) {
      await saveRecord(books, 'openingStock', {
        date: today(books.clock),
        itemId: item.id,
        godownId: (await getBusiness(books)).defaultGodownId,
        qty: units(openingStock),
        cost: Math.round(openingStock * (item.purchasePrice ?? 0)),
      });
    }
    return item;
  }

  /** A customer in Maharashtra with no GSTIN, unless told. */
  async function addParty(details: Partial<InputOf<'party'>> = {}) {
    const party: InputOf<'party'> = {
      type: 'customer',
      name: 'Ganesh Stores',
      stateCode: '27',
      openingDate: today(books.clock),
      ...details,
    };
    return getRecord(books, 'party', await saveRecord(books, 'party', party));
  }

  /** A bill with a party is on credit and one without is paid in cash, unless `money` says. */
  async function issue(
    kind: DocumentKind,
    lines: TestLine[],
    { party, ...details }: BillOptions = {},
  ) {
    let bill: Bill = { ...withParty(await startBill(books, kind), party ?? null), ...details };
    for (const [item, count, changes] of lines) {
      bill = withLine(bill, { ...lineForItem(bill, item, units(count)), ...changes });
    }
    const amount = priceBill(bill).grandTotal;
    if (!party && !details.money && amount > 0)
      bill.money = [{ accountId: cashId, mode: 'cash', amount }];
    return issueBill(books, bill);
  }

  /** A payment in, in cash, unless told. Returns its id. */
  function pay(party: Saved<Party>, amount: number, details: Partial<InputOf<'payment'>> = {}) {
    return saveRecord(books, 'payment', {
      direction: 'in',
      date: today(books.clock),
      madeBy: books.user.phone,
      partyId: party.id,
      accountId: cashId,
      mode: 'cash',
      amount,
      ...details,
    });
  }

  return {
    books,
    cashId,
    bankId,
    addItem,
    addParty,
    issue,
    pay,
    sell: (item: Saved<Item>, count: number, options?: BillOptions) =>
      issue('invoice', [[item, count]], options),
    buy: (item: Saved<Item>, count: number, rate: number, options?: BillOptions) =>
      issue('purchaseBill', [[item, count, { rate }]], options),
    stockOf: async (item: { id: string }) => (await stockOf(books, item.id)) / 1000,
    balanceOf: (party: { id: string }) => balanceOf(books, 'party', party.id),
    cash: () => balanceOf(books, 'money', cashId),
    bank: () => balanceOf(books, 'money', bankId),
  };
}

/** A regular dealer in Maharashtra on 7 January 2027, on real SQLite in memory. */
export async function openTestShop(
  details: Partial<BusinessDetails> = {},
  db = openTestDatabase(),
) {
  const clock = testClock();
  const books = await openBooks({
    db,
    businessId: v7(),
    user: { phone: OWNER_PHONE, role: 'owner' },
    device: { id: v7(), suffix: 'A' },
    clock,
    newId: () => v7(),
  });
  await createBusiness(books, { ...TEST_BUSINESS, ...details }, STARTER_NAMES);
  return { ...shopOver(books), clock };
}

export type TestShop = Awaited<ReturnType<typeof openTestShop>>;
