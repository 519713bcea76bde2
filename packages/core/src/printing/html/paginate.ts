import type { Block } from './blocks';
import type { Table } from './tables';

interface Room {
  firstPage: number;
  laterPages: number;
  /** Above each table. */
  gap: number;
  /** What follows the last row, and never goes onto a page without it. */
  closing: number;
}

/** Shares tables out over pages, giving each page the parts of them that it holds. */
export function paginate(tables: Table[], room: Room): Table[][] {
  const lastRow = tables.at(-1)?.rows.at(-1);
  let page: Table[] = [];
  let left = room.firstPage;
  const pages = [page];

  for (const { headings, rows } of tables) {
    const opening = room.gap + headings.height;
    let part: Block[] | null = null;

    for (const row of rows) {
      const needed = (part ? 0 : opening) + row.height + (row === lastRow ? room.closing : 0);
      if (needed > left) {
        page = [];
        pages.push(page);
        left = room.laterPages;
        part = null;
      }
      if (!part) {
        part = [];
        page.push({ headings, rows: part });
        left -= opening;
      }
      part.push(row);
      left -= row.height;
    }
  }
  return pages;
}
