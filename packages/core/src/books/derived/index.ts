import { DOCUMENT_DERIVATIONS } from './documents';
import { deriveLedger } from './ledger';
import { deriveParties } from './parties';
import { STATEMENT_DERIVATIONS } from './statements';
import { STOCK_DERIVATIONS } from './stock';
import { SYNC_DERIVATIONS } from './sync';

import type { Derivation } from './derivation';

export type { Written } from './derivation';

export const DERIVATIONS: Derivation[] = [
  deriveLedger,
  deriveParties,
  ...DOCUMENT_DERIVATIONS,
  ...STOCK_DERIVATIONS,
  ...STATEMENT_DERIVATIONS,
  ...SYNC_DERIVATIONS,
];
