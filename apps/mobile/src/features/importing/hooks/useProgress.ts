import { useState } from 'react';

import { letScreenDraw } from '@/services/pause';

import type { OnProgress } from '@bahi/core/importing';

export interface Progress {
  /** From 0 to 1, or null while no job is under way. */
  share: number | null;
  track: <Result>(job: (onProgress: OnProgress) => Promise<Result>) => Promise<Result>;
}

export function useProgress(): Progress {
  const [share, setShare] = useState<number | null>(null);

  function report(done: number): Promise<void> {
    setShare(done);
    return letScreenDraw();
  }
  return { share, track: (job) => job(report).finally(() => setShare(null)) };
}
