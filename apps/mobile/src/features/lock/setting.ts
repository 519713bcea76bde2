import { z } from 'zod';

import type { Setting } from '@/stores/settings';

/** With `biometric`, the PIN works too. */
const lockMode = z.enum(['off', 'pin', 'biometric']).catch('off');
export type LockMode = z.infer<typeof lockMode>;

/** Each account on the phone has its own lock. */
export function lockSetting(phone: string): Setting<LockMode> {
  return { key: `lock.${phone}`, schema: lockMode };
}
