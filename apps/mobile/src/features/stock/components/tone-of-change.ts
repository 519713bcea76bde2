import type { Tone } from '@/theme';
import type { Quantity } from '@bahi/core/money';

export function toneOfChange(change: Quantity): Tone {
  if (change === 0) return 'neutral';
  return change > 0 ? 'good' : 'bad';
}
