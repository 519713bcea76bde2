import { useWindowEvent } from '@mantine/hooks';

import { leaveQuestion, type Translate } from '@bahi/i18n';

import { confirm } from '../feedback/confirm';

export function confirmLeaving(t: Translate): Promise<boolean> {
  return confirm(leaveQuestion(t));
}

/** Has the browser ask before the window is closed on unsaved changes. */
export function useCloseGuard(changed: boolean): void {
  useWindowEvent('beforeunload', (event) => {
    if (changed) event.preventDefault();
  });
}
