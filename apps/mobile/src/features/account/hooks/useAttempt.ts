import { useState } from 'react';

interface Attempts {
  attempt: (call: () => Promise<void>) => Promise<void>;
  /** Why the last attempt failed. */
  failure: unknown;
}

/** For a call to the server whose failure should stay on the screen, not pass as a toast. */
export function useAttempt(): Attempts {
  const [failure, setFailure] = useState<unknown>(null);

  function attempt(call: () => Promise<void>): Promise<void> {
    setFailure(null);
    return call().catch(setFailure);
  }
  return { attempt, failure };
}
