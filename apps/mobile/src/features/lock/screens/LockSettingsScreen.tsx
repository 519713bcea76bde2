import { type ReactNode, useState } from 'react';

import { Button, Card, Divider, Screen, showToast, Toggle } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';

import { NewPinSheet } from '../components/NewPinSheet';
import { useLockMode } from '../hooks/useLockMode';
import { removeLock, savePin } from '../pin';

export function LockSettingsScreen(): ReactNode {
  const t = useText();
  const services = useServices();
  const { phone, mode, setMode } = useLockMode();
  const hasBiometrics = useBooksQuery(['biometrics'], () => services.biometrics.isAvailable()).data;
  const [choosingPin, setChoosingPin] = useState(false);
  const isOn = mode !== 'off';

  async function setPin(pin: string): Promise<void> {
    await savePin(services, phone, pin);
    if (!isOn) setMode('pin');
    setChoosingPin(false);
    showToast(t('common.saved'));
  }

  async function turnLock(on: boolean): Promise<void> {
    if (on) setChoosingPin(true);
    else await removeLock(services, phone);
  }

  return (
    <Screen title={t('lock.title')}>
      <Card>
        <Toggle
          label={t('lock.usePin')}
          hint={t('lock.usePinHint')}
          value={isOn}
          onChange={turnLock}
        />
        {isOn && hasBiometrics && (
          <>
            <Divider />
            <Toggle
              label={t('lock.useBiometric')}
              value={mode === 'biometric'}
              onChange={(on) => setMode(on ? 'biometric' : 'pin')}
            />
          </>
        )}
      </Card>
      {isOn && (
        <Button variant="tinted" label={t('lock.changePin')} onPress={() => setChoosingPin(true)} />
      )}
      {choosingPin && <NewPinSheet onChosen={setPin} onClose={() => setChoosingPin(false)} />}
    </Screen>
  );
}
