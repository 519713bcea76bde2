import { sql } from 'kysely';

import { insertRows, listOf } from '../bulk';
import { runSql } from '../driver';
import { type Derivation, takeOut, type Write } from './derivation';

import type { StatementLineState } from '../../records';
import type { Database } from '../tables';

/**
 * A claim fails when more lines make it than the books have such postings: the record was changed
 * or deleted, has not arrived yet, or was matched to another line on another device.
 */
const STATE_FROM_CLAIMS = sql<StatementLineState>`
  case when exists (
    select 1 from statementMatches as claim
    where claim.source = statementLines.source and (
      select count(*) from statementMatches as rival
      where rival.recordId = claim.recordId and rival.accountId = claim.accountId
        and rival.date = claim.date and rival.amount = claim.amount
    ) > (
      select count(*) from ledgerEntries as entry
      where entry.source = (select key from records where id = claim.recordId)
        and entry.holderId = claim.accountId
        and entry.date = claim.date and entry.debit - entry.credit = claim.amount
    )
  ) then 'unmatched' else 'matched' end`;

async function checkClaimsOn(db: Database, recordIds: string[]): Promise<void> {
  if (recordIds.length === 0) return;
  const claims = await runSql<{ source: number }>(
    db,
    'select source from json_each(?) cross join statementMatches on recordId = value',
    [JSON.stringify([...new Set(recordIds)])],
  );
  if (claims.length === 0) return;

  await db
    .updateTable('statementLines')
    .set({ state: STATE_FROM_CLAIMS })
    .where('source', 'in', listOf(claims.map((claim) => claim.source)))
    .execute();
}

async function deriveStatementLines(db: Database, { written }: Write): Promise<void> {
  const lines = written.flatMap(({ source, version }) =>
    version.table === 'statementLine' ? { source, id: version.id, ...version.data } : [],
  );
  if (lines.length === 0) return;

  const rows = lines.map(({ source, id, accountId, date, description, amount, ignored }) => {
    const state: StatementLineState = ignored ? 'ignored' : 'unmatched';
    return { source, id, accountId, date, description, amount, state };
  });
  const claims = lines.flatMap(({ source, accountId, matches }) =>
    matches.map(({ recordId, date, amount }, position) => ({
      source,
      position,
      accountId,
      recordId,
      date,
      amount,
    })),
  );

  const dropped = await takeOut(db, 'statementMatches', lines);
  await takeOut(db, 'statementLines', lines);
  await insertRows(db, 'statementLines', rows);
  await insertRows(db, 'statementMatches', claims);
  await checkClaimsOn(
    db,
    [...dropped, ...claims].map((claim) => claim.recordId),
  );
}

function followPostings(db: Database, { written, replaced }: Write): Promise<void> {
  const withMoney = written.filter(({ posting }) =>
    posting.entries?.some((entry) => entry.account === 'money'),
  );
  return checkClaimsOn(
    db,
    [...replaced, ...withMoney].map(({ version }) => version.id),
  );
}

export const STATEMENT_DERIVATIONS: Derivation[] = [deriveStatementLines, followPostings];
