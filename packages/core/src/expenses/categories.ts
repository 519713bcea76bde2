import { z } from 'zod';

import { type Books, listRecords, type Saved, saveAutomaticRecords, saveRecord } from '../books';
import { moneyText, typedMoneyOrBlank } from '../money';
import { Problem } from '../problems';
import { type ExpenseCategory, field, idFromCause } from '../records';

import type { Labels } from '../text';

const READY_MADE = [
  'rent',
  'electricity',
  'wages',
  'transport',
  'tea',
  'packing',
  'phone',
  'repairs',
  'bankCharges',
  'other',
] as const;

type ReadyMade = (typeof READY_MADE)[number];

export type CategoryLabels = Labels<`expenses.readyMade.${ReadyMade}`>;

/** Its id comes from its cause, so two phones that both use it make one record. */
function readyMade(books: Books, key: ReadyMade, t: CategoryLabels): Saved<ExpenseCategory> {
  return {
    id: idFromCause(books.businessId, 'expenseCategory', key),
    name: t(`expenses.readyMade.${key}`),
    monthlyBudget: null,
    archived: false,
  };
}

function isSameName(a: { name: string }, b: { name: string }): boolean {
  return a.name.toLowerCase() === b.name.toLowerCase();
}

/** The ready-made categories, then the shop's own. A ready-made one is stored on its first use. */
export async function listCategories(
  books: Books,
  t: CategoryLabels,
  { withArchived = false } = {},
): Promise<Saved<ExpenseCategory>[]> {
  const stored = await listRecords(books, 'expenseCategory');
  const ready = READY_MADE.map((key) => {
    const offered = readyMade(books, key, t);
    const byId = stored.find((category) => category.id === offered.id);
    return byId ?? stored.find((category) => isSameName(category, offered)) ?? offered;
  });
  const categories = [...new Set([...ready, ...stored])];
  return categories.filter((category) => withArchived || !category.archived);
}

/** Stores the ready-made category with this id, if it is one and is not stored yet. */
export async function keepCategory(books: Books, id: string, t: CategoryLabels): Promise<void> {
  const data = READY_MADE.map((key) => readyMade(books, key, t)).find((ready) => ready.id === id);
  if (data) await saveAutomaticRecords(books, [{ table: 'expenseCategory', id, data }]);
}

/** The id of the category for bank charges, which is stored by the time this returns. */
export async function bankChargesCategory(books: Books, t: CategoryLabels): Promise<string> {
  const { id } = readyMade(books, 'bankCharges', t);
  await keepCategory(books, id, t);
  return id;
}

export const categoryFormSchema = z.object({
  name: field.name,
  monthlyBudget: typedMoneyOrBlank.transform((budget) => budget || null),
  archived: z.boolean(),
});

export type CategoryFormValues = z.input<typeof categoryFormSchema>;

export function categoryFormValues(category?: ExpenseCategory): CategoryFormValues {
  return {
    name: category?.name ?? '',
    monthlyBudget: category?.monthlyBudget ? moneyText(category.monthlyBudget) : '',
    archived: category?.archived ?? false,
  };
}

/** Saves a category, a new one unless an id is given, and returns its id. */
export async function saveCategory(
  books: Books,
  category: ExpenseCategory & { id?: string },
  t: CategoryLabels,
): Promise<string> {
  const known = await listCategories(books, t, { withArchived: true });
  const namesakes = known.filter((other) => isSameName(other, category));
  if (namesakes.length > 0 && !namesakes.some((other) => other.id === category.id)) {
    throw new Problem('expenses.nameTaken', { field: 'name' });
  }
  return saveRecord(books, 'expenseCategory', category, category.id);
}
