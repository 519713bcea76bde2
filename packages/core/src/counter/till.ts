import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Books, type Saved, takeTurns } from '../books';
import {
  type Bill,
  type BillLine,
  issueBill,
  priceBill,
  type PricedDocument,
  startBill,
  withBatches,
} from '../documents';
import { formatRupees, type Paise } from '../money';
import { Problem } from '../problems';
import { withDiscountThatFits } from './cart';
import {
  type DeviceStorage,
  keepBills,
  type OpenBills,
  restoreBills,
  upToDate,
} from './kept-bills';
import { type Tender, withTender } from './tender';

import type { Document } from '../records';

export interface TillState extends OpenBills {
  priced: PricedDocument<BillLine>;
  /** Stays until the next bill is started. */
  lastSale: Saved<Document> | null;
}

export interface Checkout {
  /** What the customer was told. The sale is refused if the bill comes to anything else. */
  total: Paise;
  tender: Tender;
  /** A last look at the bill as it will be saved, for its warnings. */
  approve: (bill: Bill) => Promise<boolean>;
}

/** The counter of one person on one device: the cart, the bills on hold and the last sale. */
export interface Till {
  state: StoreApi<TillState>;
  change(edit: (cart: Bill) => Bill): Promise<void>;
  clear(): Promise<void>;
  hold(): Promise<void>;
  /** Whatever is in the cart goes on hold in its place. */
  resume(billId: string): Promise<void>;
  /** Resolves to null, and keeps the cart, if the sale is not approved. */
  sell(checkout: Checkout): Promise<Saved<Document> | null>;
}

export async function openTill(books: Books, storage: DeviceStorage): Promise<Till> {
  const restored = await restoreBills(books, storage);
  const state = createStore<TillState>(() => ({
    ...restored,
    priced: priceBill(restored.cart),
    lastSale: null,
  }));

  // Each step waits for the one before, so an item scanned during a save lands on the next bill.
  const inTurn = takeTurns();

  async function put(bill: Bill, rest: Partial<TillState> = {}): Promise<TillState> {
    const cart = withDiscountThatFits(await withBatches(books, bill));
    const next = { ...state.getState(), lastSale: null, ...rest, cart, priced: priceBill(cart) };
    state.setState(next);
    keepBills(books, storage, next);
    return next;
  }

  function heldWithCart(): TillState['held'] {
    const { cart, held } = state.getState();
    return cart.lines.length > 0 ? [...held, { bill: cart, heldAt: books.clock.now() }] : held;
  }

  async function change(edit: (cart: Bill) => Bill): Promise<void> {
    await put(edit(state.getState().cart));
  }

  async function clear(): Promise<void> {
    await put(await startBill(books, 'cashSale'));
  }

  async function hold(): Promise<void> {
    await put(await startBill(books, 'cashSale'), { held: heldWithCart() });
  }

  async function resume(billId: string): Promise<void> {
    const chosen = state.getState().held.find(({ bill }) => bill.id === billId);
    if (!chosen) return;
    const held = heldWithCart().filter((other) => other !== chosen);
    await put(await upToDate(books, chosen.bill), { held });
  }

  async function sell({ total, tender, approve }: Checkout): Promise<Saved<Document> | null> {
    const shown = state.getState().cart;
    if (shown.lines.length === 0) throw new Problem('common.noLines');

    // Midnight may have passed, or sync changed the shop or its batches, since the total was shown.
    const { cart, priced } = await put(await upToDate(books, shown));
    if (priced.grandTotal !== total) {
      throw new Problem('counter.totalChanged', { amount: formatRupees(priced.grandTotal) });
    }

    const bill = await withTender(books, cart, tender);
    if (!(await approve(bill))) return null;
    const nextCart = await startBill(books, 'cashSale');
    const sale = await issueBill(books, bill);
    await put(nextCart, { lastSale: sale });
    return sale;
  }

  return {
    state,
    change: (edit) => inTurn(() => change(edit)),
    clear: () => inTurn(clear),
    hold: () => inTurn(hold),
    resume: (billId) => inTurn(() => resume(billId)),
    sell: (checkout) => inTurn(() => sell(checkout)),
  };
}
