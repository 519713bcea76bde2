import { useRef, useState } from 'react';

import { showError } from './feedback/toast';

/** Runs an action one press at a time, and shows what it throws. */
export function usePress(action: (() => unknown) | undefined): {
  press: () => Promise<void>;
  busy: boolean;
} {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      const result = action?.();
      if (result instanceof Promise) await result;
    } catch (error) {
      showError(error);
    }
    running.current = false;
    setBusy(false);
  }

  return { press, busy };
}
