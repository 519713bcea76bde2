import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { Haptics } from './types';

// A phone that cannot vibrate must still be able to bill, so a failure is only logged.
export const haptics: Haptics = {
  tick: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(console.warn),
  buzz: () => void notificationAsync(NotificationFeedbackType.Error).catch(console.warn),
};
