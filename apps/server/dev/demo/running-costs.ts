import { balanceOf, type Books, saveRecord } from '@bahi/core/books';
import { starterAccountId } from '@bahi/core/business';
import { today } from '@bahi/core/dates';
import { idFromCause } from '@bahi/core/records';

const MONTHLY_COSTS = [
  { dayOfMonth: '01', name: 'Rent', amount: 600_000, monthlyBudget: null, from: 'bank' },
  { dayOfMonth: '02', name: 'Electricity', amount: 184_000, monthlyBudget: 200_000, from: 'bank' },
  { dayOfMonth: '04', name: 'Transport', amount: 65_000, monthlyBudget: 150_000, from: 'cash' },
] as const;

export async function payRunningCosts(books: Books): Promise<void> {
  const date = today(books.clock);
  const cost = MONTHLY_COSTS.find(({ dayOfMonth }) => date.endsWith(dayOfMonth));
  if (!cost) return;

  const readyMadeId = idFromCause(books.businessId, 'expenseCategory', cost.name.toLowerCase());
  const categoryId = await saveRecord(
    books,
    'expenseCategory',
    { name: cost.name, monthlyBudget: cost.monthlyBudget },
    readyMadeId,
  );
  await saveRecord(books, 'expense', {
    date,
    categoryId,
    accountId: starterAccountId(books, cost.from),
    amount: cost.amount,
  });
}

/** The owner takes some cash home, and banks what is over ₹10,000. */
export async function emptyDrawer(books: Books): Promise<void> {
  const date = today(books.clock);
  const cashId = starterAccountId(books, 'cash');
  await saveRecord(books, 'moneyEntry', {
    purpose: 'ownerOut',
    date,
    accountId: cashId,
    amount: 300_000,
  });

  const spare =
    Math.floor((await balanceOf(books, 'money', cashId)) / 100_000) * 100_000 - 1_000_000;
  if (spare <= 0) return;
  await saveRecord(books, 'transfer', {
    date,
    fromAccountId: cashId,
    toAccountId: starterAccountId(books, 'bank'),
    amount: spare,
  });
}
