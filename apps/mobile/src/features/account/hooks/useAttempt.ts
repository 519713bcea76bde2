import { useState } from 'react';
import { Keyboard } from 'react-native';

interface Attempts {
  attempt: (call: () => Promise<void>) => Promise<void>;
  /** Why the last attempt failed. */
  failure: unknown;
}

/** For a call to the server whose failure should stay on the screen, not pass as a toast. */
export function useAttempt(): Attempts {
  const [failure, setFailure] = useState<unknown>(null);

  function fail(error: unknown): void {
    // On a small phone the keyboard would cover the reason.
    Keyboard.dismiss();
    setFailure(error);
  }

  function attempt(call: () => Promise<void>): Promise<void> {
    setFailure(null);
    return call().catch(fail);
  }
  return { attempt, failure };
}
