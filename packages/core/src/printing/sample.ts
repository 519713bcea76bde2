import { type BillLine, priceBill, startBill, taxSplitOf } from '../documents';
import { ONE_RUPEE, ONE_UNIT } from '../money';
import { type PrintSource, readStationery } from './source';

import type { Books } from '../books';
import type { PaperLabels } from './model/types';

const SAMPLE_PRICES = [250, 120];

/** An unpaid invoice on the shop's own stationery, for choosing a template. It is never saved. */
export async function samplePrintSource(books: Books, t: PaperLabels): Promise<PrintSource> {
  const empty = await startBill(books, 'invoice');
  const lines = SAMPLE_PRICES.map((price, key): BillLine => ({
    key,
    itemId: null,
    godownId: null,
    name: `${t('printing.paper.item')} ${key + 1}`,
    hsn: '3401',
    qty: 2 * ONE_UNIT,
    unit: 'pcs',
    rate: price * ONE_RUPEE,
    discount: 0,
    gstRate: 500,
    treatment: 'taxable',
    taxIncluded: false,
  }));
  const priced = priceBill({ ...empty, lines });

  return {
    document: {
      ...empty,
      ...priced,
      tax: taxSplitOf(empty),
      state: 'issued',
      number: null,
      madeBy: books.user.phone,
    },
    stationery: await readStationery(books),
    due: priced.grandTotal,
    returned: 0,
    firstIssuedAs: null,
    partyPhone: '',
  };
}
