import type { Day } from '../dates';
import type { Paise, Quantity } from '../money';

/**
 * The chart of accounts. Five are kept per holder: `party`, `money` (a cash or bank account),
 * `expense` (a category), and `staffAdvances` and `salariesPayable` (an employee).
 */
export const ACCOUNT_GROUPS = {
  money: 'asset',
  party: 'asset',
  openingStock: 'asset',
  inputCgst: 'asset',
  inputSgst: 'asset',
  inputIgst: 'asset',
  staffAdvances: 'asset',
  outputCgst: 'liability',
  outputSgst: 'liability',
  outputIgst: 'liability',
  loans: 'liability',
  salariesPayable: 'liability',
  capital: 'equity',
  drawings: 'equity',
  sales: 'sales',
  salesReturns: 'sales',
  unbilledSales: 'sales',
  purchases: 'purchases',
  purchaseReturns: 'purchases',
  unbilledPurchases: 'purchases',
  otherIncome: 'income',
  discountReceived: 'income',
  roundOff: 'income',
  expense: 'expense',
  discountGiven: 'expense',
  gstCharges: 'expense',
  salaries: 'expense',
} as const;

export type Account = keyof typeof ACCOUNT_GROUPS;
export type AccountGroup = (typeof ACCOUNT_GROUPS)[Account];

export interface LedgerEntry {
  account: Account;
  /** Blank for an account that has no holders. */
  holderId: string;
  debit: Paise;
  credit: Paise;
}

export interface StockMove {
  itemId: string;
  godownId: string;
  batchId: string | null;
  /** In the item's base unit; negative when goods leave. */
  qty: Quantity;
}

/** Goods that came in at a known total cost. Stock is valued from its newest lots. */
export interface Lot {
  lineKey: number;
  itemId: string;
  qty: Quantity;
  cost: Paise;
}

/** Goods sent back out of a purchase's lot. */
export interface LotReturn {
  purchaseId: string;
  lineKey: number;
  qty: Quantity;
  cost: Paise;
}

/** 1 when the party owes the shop, and -1 when the shop owes the party. */
export type Side = 1 | -1;
export const TO_GET: Side = 1;
export const TO_GIVE: Side = -1;

export interface Debt {
  partyId: string;
  side: Side;
  /** Net of the money that changed hands with it. */
  amount: Paise;
  dueDate: Day;
}

/** Money or returned goods set against one particular debt. */
export interface Settlement {
  debtId: string;
  partyId: string;
  amount: Paise;
}

/** All that a record does to the books. It depends on that record alone. */
export interface Posting {
  entries?: LedgerEntry[];
  moves?: StockMove[];
  lots?: Lot[];
  lotReturns?: LotReturn[];
  debt?: Debt;
  settlements?: Settlement[];
}

/** A negative amount lands on the other side. */
export function debit(account: Account, amount: Paise, holderId = ''): LedgerEntry {
  return { account, holderId, debit: Math.max(amount, 0), credit: Math.max(-amount, 0) };
}

export function credit(account: Account, amount: Paise, holderId = ''): LedgerEntry {
  return debit(account, -amount, holderId);
}
