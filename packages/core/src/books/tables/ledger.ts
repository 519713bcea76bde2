import type { Day, Month } from '../../dates';
import type { Paise } from '../../money';
import type { Account, Debt, LedgerEntry, Settlement } from '../../records';

export interface LedgerTables {
  ledgerEntries: Omit<LedgerEntry, 'holderId'> & {
    source: number;
    position: number;
    date: Day;
    /** Null for an account that has no holders, which keeps the entry out of the holders' index. */
    holderId: string | null;
  };
  /** Entries summed by day. All parties share one row, with a blank holder. */
  accountDays: LedgerEntry & { date: Day };
  /** Each holder's debits less credits. A party's is positive when it owes the shop. */
  balances: { account: Account; holderId: string; balance: Paise };
  /** What a month added to a party's balance. */
  partyMonths: { partyId: string; month: Month; change: Paise };
  debts: Debt & {
    source: number;
    /** The id of the record that made the debt. */
    id: string;
    date: Day;
    /** The amount less what was set against this debt in particular. */
    unsettled: Paise;
    /** What is left of that once the party's loose money has gone to its oldest debts. */
    due: Paise;
  };
  settlements: Settlement & { source: number; position: number };
}
