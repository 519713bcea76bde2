import { useWindowEvent } from '@mantine/hooks';

import { confirm } from '../feedback/confirm';

import type { Translate } from '@bahi/i18n';

export function confirmLeaving(t: Translate): Promise<boolean> {
  return confirm({
    title: t('common.leave.title'),
    message: t('common.leave.message'),
    confirmLabel: t('common.leave.confirm'),
    cancelLabel: t('common.leave.stay'),
    danger: true,
  });
}

/** Has the browser ask before the window is closed on unsaved changes. */
export function useCloseGuard(changed: boolean): void {
  useWindowEvent('beforeunload', (event) => {
    if (changed) event.preventDefault();
  });
}
