import type { Tone } from '@/theme';
import type { BalanceSide } from '@bahi/core/parties';

export const BALANCE_TONES: Record<BalanceSide, Tone> = { toGet: 'good', toGive: 'bad' };
