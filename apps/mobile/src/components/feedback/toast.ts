import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { i18n } from '@/providers/text';
import { Problem } from '@bahi/core/problems';
import { describeError } from '@bahi/i18n';

function show(type: 'success' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Confirms something that was done. */
export function showToast(message: string): void {
  show('success', message, 2000);
}

export function showError(error: unknown): void {
  if (!(error instanceof Problem)) console.error(error);
  show('error', describeError(i18n, error), 6000);
}
