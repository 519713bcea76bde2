export const PAGE_SIZE = 50;

/** Which rows of a long list to read. */
export interface Page {
  offset: number;
  limit: number;
}

export const FIRST_PAGE: Page = { offset: 0, limit: PAGE_SIZE };

/** The page after one that came back with these rows, or null at the end of the list. */
export function pageAfter(page: Page, rows: readonly unknown[]): Page | null {
  return rows.length < page.limit ? null : { offset: page.offset + page.limit, limit: page.limit };
}
