import { type SelectQueryBuilder, sql } from 'kysely';

import {
  type Books,
  findRecords,
  FIRST_PAGE,
  type Page,
  type Saved,
  savedFromRow,
  type Tables,
} from '../books';
import { type Month, monthOf, monthPeriod, plusMonths } from '../dates';
import { type Paise, sumOf } from '../money';
import { type CategoryLabels, listCategories } from './categories';

import type { Expense, ExpenseCategory } from '../records';

const NEAR_THE_LIMIT = 0.8;

export interface Budget {
  limit: Paise;
  standing: 'within' | 'near' | 'over';
  /** What is left of it, or by how much it is passed. */
  gap: Paise;
}

export interface CategorySpending {
  category: Saved<ExpenseCategory>;
  /** What was paid, tax included. */
  spent: Paise;
  budget: Budget | null;
}

export interface MonthSpending {
  total: Paise;
  /** Those with a budget or with spending, the largest spending first. */
  categories: CategorySpending[];
}

export interface ExpenseRow extends Saved<Expense> {
  categoryName: string;
}

export function monthAfter(month: Month, months: number): Month {
  return monthOf(plusMonths(`${month}-01`, months));
}

function budgetAfter(spent: Paise, limit: Paise): Budget {
  if (spent > limit) return { limit, standing: 'over', gap: spent - limit };
  return {
    limit,
    standing: spent >= limit * NEAR_THE_LIMIT ? 'near' : 'within',
    gap: limit - spent,
  };
}

function expensesIn(books: Books, month: Month): SelectQueryBuilder<Tables, 'records', object> {
  const { from, to } = monthPeriod(month);
  return books.db
    .selectFrom('records')
    .where('table', '=', 'expense')
    .where('deleted', '=', 0)
    .where('date', '>=', from)
    .where('date', '<=', to);
}

export async function getMonthSpending(
  books: Books,
  month: Month,
  t: CategoryLabels,
): Promise<MonthSpending> {
  const rows = await expensesIn(books, month)
    .select([
      sql<string>`json_extract(data, '$.categoryId')`.as('categoryId'),
      sql<Paise>`sum(json_extract(data, '$.amount'))`.as('spent'),
    ])
    .groupBy('categoryId')
    .execute();
  const spentOn = new Map(rows.map((row) => [row.categoryId, row.spent]));

  const known = await listCategories(books, t, { withArchived: true });
  const categories = known.map((category) => {
    const spent = spentOn.get(category.id) ?? 0;
    const limit = category.archived ? null : category.monthlyBudget;
    return { category, spent, budget: limit ? budgetAfter(spent, limit) : null };
  });
  return {
    total: sumOf(rows, (row) => row.spent),
    categories: categories
      .filter(({ spent, budget }) => spent > 0 || budget)
      .sort((a, b) => b.spent - a.spent),
  };
}

/** Newest first. */
export async function listExpenses(
  books: Books,
  month: Month,
  page: Page = FIRST_PAGE,
): Promise<ExpenseRow[]> {
  const rows = await expensesIn(books, month)
    .select(['id', 'data'])
    .orderBy('date', 'desc')
    .orderBy('key', 'desc')
    .limit(page.limit)
    .offset(page.offset)
    .execute();
  const expenses = rows.map((row) => savedFromRow<Expense>(row));
  const categories = await findRecords(
    books,
    'expenseCategory',
    expenses.map((expense) => expense.categoryId),
  );
  return expenses.map((expense) => ({
    ...expense,
    categoryName: categories.get(expense.categoryId)?.name ?? '',
  }));
}
