import type { DocumentLineTables } from './document-lines';
import type { DocumentTables } from './documents';
import type { LedgerTables } from './ledger';
import type { PartyTables } from './parties';
import type { RecordTables } from './records';
import type { StatementTables } from './statements';
import type { StockTables } from './stock';
import type { SyncTables } from './sync';
import type { Kysely } from 'kysely';

export { flag, type Flag } from './records';

export type Tables = DocumentLineTables &
  DocumentTables &
  LedgerTables &
  PartyTables &
  RecordTables &
  StatementTables &
  StockTables &
  SyncTables;

export type Database = Kysely<Tables>;
