import { type RawBuilder, sql, type SqlBool } from 'kysely';

import { type Books, listOf, PAGE_SIZE } from '../books';
import { barcodeKey } from '../records';
import { searchKey, searchWords } from '../text';

/** Fewer letters than this are near to too many names. */
const SHORTEST_MISSPELLING = 4;

const LONGEST_SEARCH = 200;

export function tidySearch(typed: string): string {
  return typed.trim().slice(0, LONGEST_SEARCH);
}

export function hasWordStarting(key: string): RawBuilder<SqlBool> {
  return sql`instr(' ' || items.searchKey, ${` ${key}`}) > 0`;
}

export function holdsEveryWord(search: string): RawBuilder<SqlBool> {
  const words = searchWords(search).map((word) => sql`instr(items.searchKey, ${word}) > 0`);
  const byName = words.length > 0 ? sql.join(words, sql` and `) : sql`instr(items.name, ${search})`;
  return sql`(${byName} or items.barcodeKey = ${barcodeKey(search)}
    or items.category = ${search} collate nocase)`;
}

/** The keys of the items spelt nearly so, the nearest first. */
export async function nearSpellings(books: Books, search: string): Promise<number[]> {
  const key = searchKey(search);
  if (key.length < SHORTEST_MISSPELLING || !/[a-z]/.test(key)) return [];

  // Fuse is slow on a phone, so it sees only names with a word that starts as the search does.
  const candidates = await books.db
    .selectFrom('items')
    .select(['source', 'searchKey'])
    .where(hasWordStarting(key.charAt(0)))
    .execute();
  const { default: Fuse } = await import('fuse.js');
  const fuse = new Fuse(candidates, { keys: ['searchKey'], threshold: 0.3, ignoreLocation: true });
  return fuse.search(key, { limit: PAGE_SIZE }).map((match) => match.item.source);
}

/**
 * A condition on `items` for what was typed: words of the name, a barcode or a category. When
 * nothing has those, it matches names that are spelt nearly so.
 */
export async function itemSearch(
  books: Books,
  typed: string,
): Promise<{ condition: RawBuilder<SqlBool> }> {
  const search = tidySearch(typed);
  if (search === '') return { condition: sql`true` };

  const condition = holdsEveryWord(search);
  const found = await books.db
    .selectFrom('items')
    .select('source')
    .where(condition)
    .limit(1)
    .executeTakeFirst();
  if (found) return { condition };
  return { condition: sql`items.source in ${listOf(await nearSpellings(books, search))}` };
}
