import type { BalanceSide } from '@bahi/core/parties';
import type { Tone } from '@bahi/theme';

export const BALANCE_TONES: Record<BalanceSide, Tone> = { toGet: 'good', toGive: 'bad' };
