import { useSessionState } from '@/providers/session';
import { useSetting } from '@/stores/settings';

import { type LockMode, lockSetting } from '../setting';

export function useLockMode(): {
  phone: string;
  mode: LockMode;
  setMode: (mode: LockMode) => void;
} {
  const phone = useSessionState((state) => state.phone) ?? '';
  const [mode, setMode] = useSetting(lockSetting(phone));
  return { phone, mode, setMode };
}
