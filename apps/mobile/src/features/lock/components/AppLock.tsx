import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialogs, showError, useIsDialogOpen } from '@/components';
import { useServices } from '@/providers/services';
import { useSessionState } from '@/providers/session';
import { layout } from '@/theme';

import { useLockMode } from '../hooks/useLockMode';
import { useLongAbsence } from '../hooks/useLongAbsence';
import { UnlockScreen } from '../screens/UnlockScreen';

/**
 * The lock lies over the whole navigator and is no route, so no link can lead around it, and a
 * half-made bill is still there underneath.
 */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const isOn = useLockMode().mode !== 'off';
  const isSignedOut = useSessionState((state) => state.stage === 'signedOut');
  const isAsking = useIsDialogOpen();
  const [locked, setLocked] = useState(isOn);

  // Whoever gets in from here has shown a code, which outranks the PIN.
  if (locked && isSignedOut) setLocked(false);

  useLongAbsence(() => setLocked(isOn));
  useEffect(() => {
    services.hideInTaskSwitcher(isOn).catch(showError);
  }, [services, isOn]);

  return (
    <>
      {/* If it were flattened away, locking would move every native screen to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={locked || isAsking}
        style={[layout.fill, locked && styles.covered]}
      >
        {children}
      </View>
      {locked && (
        <View collapsable={false} aria-hidden={isAsking} style={StyleSheet.absoluteFill}>
          <UnlockScreen onUnlock={() => setLocked(false)} />
        </View>
      )}
      {/* A new key closes a dialog that was open when the lock fell. */}
      <Dialogs key={String(locked)} />
    </>
  );
}

const styles = StyleSheet.create({ covered: { opacity: 0, pointerEvents: 'none' } });
