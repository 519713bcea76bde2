import { z } from 'zod';

import { useSessionState } from '@/providers/session';
import { useSetting } from '@/stores/settings';

/** With `biometric`, the PIN works too. */
const lockMode = z.enum(['off', 'pin', 'biometric']).catch('off');
export type LockMode = z.infer<typeof lockMode>;

/** Each account on the phone has its own lock. */
export function useLockMode(): {
  phone: string;
  mode: LockMode;
  setMode: (mode: LockMode) => void;
} {
  const phone = useSessionState((state) => state.phone) ?? '';
  const [mode, setMode] = useSetting({ key: `lock.${phone}`, schema: lockMode });
  return { phone, mode, setMode };
}
