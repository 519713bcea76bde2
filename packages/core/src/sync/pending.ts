import { type Books, FIRST_PAGE, type Page, versionFromRow } from '../books';
import { type RecordSummary, summaryOf } from './summary';

/** The records that are waiting to be sent, newest first. */
export async function listPending(books: Books, page: Page = FIRST_PAGE): Promise<RecordSummary[]> {
  const queued = books.db
    .selectFrom('outbox')
    .select('source')
    .orderBy('source', 'desc')
    .limit(page.limit)
    .offset(page.offset);
  const rows = await books.db
    .selectFrom('records')
    .selectAll()
    .where('key', 'in', queued)
    .orderBy('key', 'desc')
    .execute();
  return rows.map(versionFromRow).map(summaryOf);
}
