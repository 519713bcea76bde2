import type { Derivation } from './derivation';

export const STATEMENT_DERIVATIONS: Derivation[] = [];
