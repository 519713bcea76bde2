import { useRef, useState } from 'react';

import { showError } from './feedback/toast';

/** Runs a handler that may take time. A second tap is ignored meanwhile, and a failure is shown. */
export function usePress(handler: () => unknown): { press: () => Promise<void>; working: boolean } {
  // State alone would let in a second tap that lands before the next render.
  const running = useRef(false);
  const [working, setWorking] = useState(false);

  async function press(): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      const result = handler();
      if (result instanceof Promise) {
        setWorking(true);
        await result.finally(() => setWorking(false));
      }
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
    }
  }
  return { press, working };
}
