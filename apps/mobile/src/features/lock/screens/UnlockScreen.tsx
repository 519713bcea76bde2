import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import {
  Button,
  Column,
  IconButton,
  IconTile,
  Screen,
  showError,
  useBackButton,
} from '@/components';
import { useSignOut } from '@/features/account/hooks/useSignOut';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { Problem } from '@bahi/core/problems';

import { PinPad } from '../components/PinPad';
import { useLockMode } from '../hooks/useLockMode';
import { removeLock, tryPin } from '../pin';

/** Without the PIN, the lock goes only after a sign-out, so the next person in has to show a code. */
export function UnlockScreen({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const t = useText();
  const services = useServices();
  const askToSignOut = useSignOut();
  const { phone, mode } = useLockMode();
  const [error, setError] = useState<string>();

  async function checkPin(pin: string): Promise<void> {
    const { isRight, triesLeft } = await tryPin(services, phone, pin);
    if (isRight) return onUnlock();
    if (triesLeft > 0) return setError(t('lock.triesLeft', { count: triesLeft }));

    showError(new Problem('lock.tooManyTries'));
    await services.session.signOut();
    await removeLock(services, phone);
  }

  async function forgotPin(): Promise<void> {
    if (await askToSignOut()) await removeLock(services, phone);
  }

  async function checkBiometric(): Promise<void> {
    if (
      await services.biometrics.verify({
        prompt: t('lock.useBiometric'),
        cancel: t('common.cancel'),
      })
    )
      onUnlock();
  }

  const shown = useEffectEvent(() => {
    Keyboard.dismiss();
    if (mode === 'biometric') checkBiometric().catch(showError);
  });
  useEffect(() => shown(), []);
  useBackButton(() => BackHandler.exitApp());

  const biometricKey = (
    <IconButton
      icon="finger-print"
      tone="brand"
      label={t('lock.useBiometric')}
      onPress={checkBiometric}
    />
  );
  return (
    <Screen>
      <Column fill align="center" justify="center" gap="lg">
        <IconTile icon="lock-closed" size={56} />
        <PinPad
          title={t('lock.enterPin')}
          error={error}
          onComplete={checkPin}
          corner={mode === 'biometric' && biometricKey}
        />
        <Button variant="plain" label={t('lock.forgot')} onPress={forgotPin} />
      </Column>
    </Screen>
  );
}
