import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useText } from '@/providers/text';
import { leaveQuestion } from '@bahi/i18n';

import { confirm } from '../feedback/Dialog';

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => void): () => void {
  const t = useText();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    if (!(await confirm(leaveQuestion(t)))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
