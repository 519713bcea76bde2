import { DOCUMENT_LINE_TABLES } from './001/document-lines';
import { DOCUMENT_TABLES } from './001/documents';
import { LEDGER_TABLES } from './001/ledger';
import { PARTY_TABLES } from './001/parties';
import { RECORD_TABLES } from './001/records';
import { STATEMENT_TABLES } from './001/statements';
import { STOCK_TABLES } from './001/stock';
import { SYNC_TABLES } from './001/sync';

import type { Migration } from '../migrate';

/** Add to the end. A migration that has been released is never changed. */
export const MIGRATIONS: Migration[] = [
  [
    ...RECORD_TABLES,
    ...LEDGER_TABLES,
    ...PARTY_TABLES,
    ...STOCK_TABLES,
    ...DOCUMENT_TABLES,
    ...DOCUMENT_LINE_TABLES,
    ...STATEMENT_TABLES,
    ...SYNC_TABLES,
  ],
];
