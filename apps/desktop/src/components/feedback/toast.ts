import { notifications } from '@mantine/notifications';

import { i18n } from '@/providers/text';
import { Problem } from '@bahi/core/problems';
import { describeError } from '@bahi/i18n';

/** Confirms something that was done. */
export function showToast(message: string): void {
  notifications.show({
    message,
    color: 'var(--good)',
    role: 'status',
    autoClose: 2500,
    withCloseButton: false,
  });
}

export function showError(error: unknown): void {
  if (!(error instanceof Problem)) reportError(error);
  notifications.show({
    message: describeError(i18n, error),
    color: 'var(--bad)',
    autoClose: 7000,
    withCloseButton: false,
  });
}
