import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/services';

const LONG_ABSENCE_MS = 60_000;

/** The network corrects a phone's clock by less than this. */
const CLOCK_DRIFT_MS = 2000;

interface Moment {
  wall: number;
  uptime: number;
}

/** Uptime stands still while a phone sleeps and the wall clock can be set back, so both are asked. */
function wasLong(left: Moment, back: Moment): boolean {
  const byWall = back.wall - left.wall;
  const byUptime = back.uptime - left.uptime;
  const clockWasSetBack = byWall < byUptime - CLOCK_DRIFT_MS;
  return clockWasSetBack || Math.max(byWall, byUptime) >= LONG_ABSENCE_MS;
}

/** Calls back when the app returns from a minute or more in the background. */
export function useLongAbsence(onReturn: () => void): void {
  const services = useServices();
  const returned = useEffectEvent(onReturn);

  useEffect(() => {
    let left: Moment | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      const now = { wall: services.clock.now(), uptime: services.uptime() };
      if (state === 'background') left ??= now;
      if (state !== 'active') return;
      if (left && wasLong(left, now)) returned();
      left = null;
    });
    return () => subscription.remove();
  }, [services]);
}
