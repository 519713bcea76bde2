import type { Derivation } from './derivation';

export const SYNC_DERIVATIONS: Derivation[] = [];
