import { z } from 'zod';

import {
  balanceOf,
  type Books,
  getRecord,
  inTransaction,
  listRecords,
  type Saved,
  saveRecord,
} from '../books';
import { starterAccountId } from '../business';
import { today } from '../dates';
import { moneyText, type Paise, sumOf, typedMoneyOrZero } from '../money';
import { Problem } from '../problems';
import { field, type MoneyAccount, type PaymentMode } from '../records';

export const ACCOUNT_KINDS = ['cash', 'bank'] as const;
export type AccountKind = MoneyAccount['kind'];

export interface AccountRow extends Saved<MoneyAccount> {
  balance: Paise;
}

/** Cash before banks, and in each kind the account that the business started with first. */
export async function listMoneyAccounts(
  books: Books,
  { withArchived = false } = {},
): Promise<AccountRow[]> {
  const accounts = await listRecords(books, 'moneyAccount');
  const rows = await books.db
    .selectFrom('balances')
    .selectAll()
    .where('account', '=', 'money')
    .execute();
  const balances = new Map(rows.map((row) => [row.holderId, row.balance]));

  function rankOf({ id, kind }: Saved<MoneyAccount>): number {
    return 2 * ACCOUNT_KINDS.indexOf(kind) + (id === starterAccountId(books, kind) ? 0 : 1);
  }
  return accounts
    .filter((account) => withArchived || !account.archived)
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map((account) => ({ ...account, balance: balances.get(account.id) ?? 0 }));
}

/** What a form offers. An archived account stays on offer where it is already chosen. */
export function accountOptions(
  accounts: readonly Saved<MoneyAccount>[],
  { kind, chosenId }: { kind?: AccountKind; chosenId: string | null },
): { value: string; label: string }[] {
  function isOffered(account: Saved<MoneyAccount>): boolean {
    if (account.id === chosenId) return true;
    return !account.archived && (!kind || account.kind === kind);
  }
  return accounts.filter(isOffered).map(({ id, name }) => ({ value: id, label: name }));
}

export function accountKindOf(mode: PaymentMode): AccountKind {
  return mode === 'cash' ? 'cash' : 'bank';
}

/** The id of the account that money paid this way goes into, unless the owner says otherwise. */
export async function accountForMode(books: Books, mode: PaymentMode): Promise<string> {
  const kind = accountKindOf(mode);
  const accounts = await listMoneyAccounts(books);
  return accounts.find((account) => account.kind === kind)?.id ?? starterAccountId(books, kind);
}

export const accountFormSchema = z
  .object({
    kind: z.enum(ACCOUNT_KINDS),
    name: field.name,
    openingAmount: typedMoneyOrZero,
    overdrawn: z.boolean(),
    openingDate: field.day,
    archived: z.boolean(),
  })
  .transform(({ openingAmount, overdrawn, ...account }): MoneyAccount => ({
    ...account,
    openingBalance: overdrawn && account.kind === 'bank' ? 0 - openingAmount : openingAmount,
  }));

export type AccountFormValues = z.input<typeof accountFormSchema>;

/** For the account with this id, or else for a new bank account. */
export async function accountFormValues(books: Books, id?: string): Promise<AccountFormValues> {
  const blank: MoneyAccount = {
    kind: 'bank',
    name: '',
    openingBalance: 0,
    openingDate: today(books.clock),
    archived: false,
  };
  const { openingBalance, ...account } = id ? await getRecord(books, 'moneyAccount', id) : blank;
  return {
    ...account,
    openingAmount: openingBalance === 0 ? '' : moneyText(Math.abs(openingBalance)),
    overdrawn: openingBalance < 0,
  };
}

async function guardArchiving(books: Books, { id, kind }: Saved<MoneyAccount>): Promise<void> {
  if ((await balanceOf(books, 'money', id)) !== 0) throw new Problem('banking.accountNotEmpty');

  const accounts = await listMoneyAccounts(books);
  if (!accounts.some((other) => other.kind === kind && other.id !== id)) {
    throw new Problem('banking.lastAccount');
  }
}

export function setAccountArchived(books: Books, id: string, archived: boolean): Promise<void> {
  return inTransaction(books, async (books) => {
    const account = await getRecord(books, 'moneyAccount', id);
    if (archived) await guardArchiving(books, account);
    await saveRecord(books, 'moneyAccount', { ...account, archived }, id);
  });
}

export function totalHeld(accounts: readonly AccountRow[]): Paise {
  return sumOf(accounts, (account) => account.balance);
}
