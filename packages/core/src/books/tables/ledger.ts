import type { Day, Month } from '../../dates';
import type { Paise } from '../../money';
import type { Account, Debt, LedgerEntry, Settlement } from '../../records';

export interface LedgerTables {
  ledgerEntries: LedgerEntry & { source: number; position: number; date: Day };
  /** Entries summed by day. All parties share one row, with a blank holder. */
  accountDays: LedgerEntry & { date: Day };
  /** Debits less credits over all dates. A party's is positive when it owes the shop. */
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
