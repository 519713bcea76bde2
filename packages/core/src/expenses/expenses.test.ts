import { expect, test } from 'vitest';

import { createI18n } from '@bahi/i18n';

import {
  bankChargesCategory,
  expenseFormSchema,
  expenseFormValues,
  getMonthSpending,
  listCategories,
  listExpenses,
  saveCategory,
  saveExpense,
} from '.';
import { openTestDatabase } from '../../test/database';
import { GSTINS, openTestShop, rupees } from '../../test/shop';
import { balanceOf, getRecord, openBooks } from '../books';

const { t } = createI18n();

async function shopWithRent(details) {
  const shop = await openTestShop(details);
  const [rent] = await listCategories(shop.books, t);
  const blank = { ...(await expenseFormValues(shop.books)), categoryId: rent.id };
  const spend = async (amount, typed = {}) =>
    saveExpense(shop.books, expenseFormSchema.parse({ ...blank, amount, ...typed }), t);
  return { ...shop, rent, spend };
}

const CLAIMED = {
  hasGst: true,
  gstRate: 1800,
  claimsCredit: true,
  supplierGstin: GSTINS.maharashtra,
};

test('two phones in two languages offer the same ready-made categories', async () => {
  const { books } = await openTestShop();
  const otherPhone = await openBooks({ ...books, db: openTestDatabase() });
  const idsOf = (categories) => categories.map((category) => category.id);

  expect(idsOf(await listCategories(otherPhone, (key) => key))).toEqual(
    idsOf(await listCategories(books, t)),
  );
});

test('using a ready-made category keeps the name that the owner gave it', async () => {
  const { books } = await openTestShop();
  const id = await bankChargesCategory(books, t);
  await saveCategory(books, { id, name: 'UPI fees', monthlyBudget: null, archived: false }, t);

  await bankChargesCategory(books, t);

  expect((await getRecord(books, 'expenseCategory', id)).name).toBe('UPI fees');
});

test('two categories cannot share a name', async () => {
  const { books } = await openTestShop();

  await expect(saveCategory(books, { name: 'RENT' }, t)).rejects.toThrow('expenses.nameTaken');
});

test('a month lists only its own expenses', async () => {
  const { books, spend } = await shopWithRent();
  await spend('100', { date: '2026-12-31' });
  await spend('200', { date: '2027-01-01' });

  expect(await listExpenses(books, '2027-01')).toMatchObject([
    { categoryName: 'Rent', amount: rupees(200) },
  ]);
});

test.each([
  ['799', 'within', 201],
  ['800', 'near', 200],
  ['1000', 'near', 0],
  ['1001', 'over', 1],
])('₹%s of a ₹1,000 budget is %s it', async (amount, standing, gap) => {
  const { books, rent, spend } = await shopWithRent();
  await saveCategory(books, { ...rent, monthlyBudget: rupees(1000) }, t);

  await spend(amount);

  expect((await getMonthSpending(books, '2027-01', t)).categories).toMatchObject([
    { budget: { standing, gap: rupees(gap) } },
  ]);
});

test('claimed GST is not a cost', async () => {
  const { books, rent, spend } = await shopWithRent();

  await spend('1180', CLAIMED);

  expect(await balanceOf(books, 'expense', rent.id)).toBe(rupees(1000));
  expect(await balanceOf(books, 'inputCgst')).toBe(rupees(90));
});

test("another state's supplier charges IGST", async () => {
  const { books, spend } = await shopWithRent();

  await spend('1180', { ...CLAIMED, supplierGstin: GSTINS.karnataka });

  expect(await balanceOf(books, 'inputIgst')).toBe(rupees(180));
});

test('a composition dealer claims nothing', async () => {
  const { books, rent, spend } = await shopWithRent({ scheme: 'composition' });

  await spend('1180', CLAIMED);

  expect(await balanceOf(books, 'expense', rent.id)).toBe(rupees(1180));
});

test("a claim needs the supplier's GSTIN", async () => {
  const { spend } = await shopWithRent();

  await expect(spend('1180', { ...CLAIMED, supplierGstin: '' })).rejects.toThrow(
    'expenses.creditNeedsGstin',
  );
});
