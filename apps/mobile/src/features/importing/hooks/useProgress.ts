import { useState } from 'react';

import type { OnProgress } from '@bahi/core/importing';

export interface Progress {
  /** From 0 to 1, or null while no job is under way. */
  share: number | null;
  track: <Result>(job: (onProgress: OnProgress) => Promise<Result>) => Promise<Result>;
}

/** Long work runs on the thread that draws, so it must step aside now and then. */
export function letScreenDraw(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function useProgress(): Progress {
  const [share, setShare] = useState<number | null>(null);

  function report(done: number): Promise<void> {
    setShare(done);
    return letScreenDraw();
  }
  return { share, track: (job) => job(report).finally(() => setShare(null)) };
}
