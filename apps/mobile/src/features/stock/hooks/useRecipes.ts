import { type Query, useBooksQuery } from '@/providers/queries';
import {
  type FullRecipe,
  getRecipe,
  getRecipeStock,
  listRecentlyMade,
  listRecipes,
  type MadeRun,
  type RecipeStock,
} from '@bahi/core/stock';

export function useRecipes(): Query<FullRecipe[]> {
  return useBooksQuery(['recipes'], listRecipes);
}

/** Null for a recipe that is yet to be written. */
export function useRecipe(id: string | undefined): Query<FullRecipe | null> {
  return useBooksQuery(['recipe', id], async (books) => (id ? getRecipe(books, id) : null));
}

export function useRecipeStock(id: string): Query<RecipeStock> {
  return useBooksQuery(['recipe-stock', id], (books) => getRecipeStock(books, id));
}

export function useRecentlyMade(): Query<MadeRun[]> {
  return useBooksQuery(['recently-made'], listRecentlyMade);
}
