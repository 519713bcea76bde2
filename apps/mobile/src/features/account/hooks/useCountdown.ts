import { useEffect, useState } from 'react';

import { useServices } from '@/providers/services';

/** Goes by the clock, since timers stop while the person is away reading their SMS. */
export function useCountdown(seconds: number): { secondsLeft: number; restart: () => void } {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const secondsGone = Math.max(0, Math.round((now - startedAt) / 1000));
  return {
    secondsLeft: Math.max(0, seconds - secondsGone),
    restart: () => setStartedAt(clock.now()),
  };
}
