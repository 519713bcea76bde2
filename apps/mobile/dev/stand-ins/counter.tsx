import type { CounterServices } from '@/services/counter/types';

const AN_HOUR_MS = 60 * 60 * 1000;

/** The preview's viewfinder stays dark, so codes are typed in. */
export const counterStandIns: CounterServices = {
  scanner: {
    askPermission: () => Promise.resolve(true),
    hasPermission: () => Promise.resolve(true),
    Viewfinder: () => null,
  },
  haptics: {
    tick: () => void navigator.vibrate?.(10),
    buzz: () => void navigator.vibrate?.(100),
  },
  runInBackground: (work) => void setInterval(work, AN_HOUR_MS),
};
