import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

/** Drawn in place of a screen that this person may not see. */
export function BackToHome(): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo('/'), []));
  return null;
}
