import { sql } from 'kysely';

import { type Books, FIRST_PAGE, type Page, stockOf } from '../books';
import { formatQuantity, type Quantity } from '../money';

import type { Day } from '../dates';
import type { DocumentKind, StockAdjustment, Table } from '../records';
import type { Labels } from '../text';

/** All that one record did to an item's stock. */
export interface Movement {
  table: Table;
  id: string;
  date: Day;
  /** Negative when goods left, and zero when they only changed godown. */
  change: Quantity;
  /** How much came into a godown. */
  moved: Quantity;
  /** The stock over all godowns once it had happened. */
  balance: Quantity;
  /** Set for a bill. */
  kind: DocumentKind | null;
  number: string | null;
  partyName: string | null;
  /** Set for a count or a write-off. */
  reason: StockAdjustment['reason'] | null;
}

/** Newest first. */
export async function listMovements(
  books: Books,
  itemId: string,
  page: Page = FIRST_PAGE,
): Promise<Movement[]> {
  const onHand = await stockOf(books, itemId);
  const { rows } = await sql<Movement>`
    with newest as materialized (
      select date, source, sum(qty) as change, sum(max(qty, 0)) as moved
      from stockMoves where itemId = ${itemId}
      group by date, source order by date desc, source desc limit ${page.offset + page.limit}
    ),
    shown as materialized (
      select *, ${onHand} - coalesce(sum(change) over later, 0) as balance from newest
      window later as (order by date desc, source desc rows between unbounded preceding and 1 preceding)
      order by date desc, source desc limit ${page.limit} offset ${page.offset}
    )
    select records."table", records.id, shown.date, change, moved, balance, kind, number, partyName,
      iif(records."table" = 'stockAdjustment', records.data ->> 'reason', null) as reason
    from shown cross join records on records.key = shown.source
    left join documents on documents.source = shown.source
    order by shown.date desc, shown.source desc`.execute(books.db);
  return rows;
}

type TitleKey =
  | `common.kinds.${DocumentKind}`
  | `stock.reasons.${StockAdjustment['reason']}`
  | `stock.entries.${'openingStock' | 'stockTransfer' | 'manufacture' | 'other'}`;

export function movementTitle(
  { table, kind, reason }: Pick<Movement, 'table'> & Partial<Pick<Movement, 'kind' | 'reason'>>,
  t: Labels<TitleKey>,
): string {
  if (kind) return t(`common.kinds.${kind}`);
  if (reason) return t(`stock.reasons.${reason}`);
  // A biller knows the rest only in outline.
  const isNamed = table === 'openingStock' || table === 'stockTransfer' || table === 'manufacture';
  return t(`stock.entries.${isNamed ? table : 'other'}`);
}

/** `+12` or `-3` */
export function changeText(change: Quantity): string {
  return `${change > 0 ? '+' : ''}${formatQuantity(change)}`;
}
