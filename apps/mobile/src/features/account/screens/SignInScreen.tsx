import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';

import { useBackButton } from '@/components';
import { useSessionState } from '@/providers/session';

import { CodeStep } from '../components/CodeStep';
import { LanguageStep } from '../components/LanguageStep';
import { MobileStep } from '../components/MobileStep';

type Step = 'language' | 'mobile' | 'code';

/** Language, then mobile number, then code. Someone who has signed in here before skips the first. */
export function SignInScreen(): ReactNode {
  const lastPhone = useSessionState((state) => state.phone);
  const firstStep = lastPhone === null ? 'language' : 'mobile';
  const [step, setStep] = useState<Step>(firstStep);
  const [phone, setPhone] = useState(lastPhone ?? '');

  useBackButton(() => {
    if (step === firstStep) BackHandler.exitApp();
    else setStep(step === 'code' ? 'mobile' : firstStep);
  });

  function askForCode(sentTo: string): void {
    setPhone(sentTo);
    setStep('code');
  }

  if (step === 'language') return <LanguageStep onContinue={() => setStep('mobile')} />;
  if (step === 'code') return <CodeStep phone={phone} onChangeNumber={() => setStep('mobile')} />;
  return (
    <MobileStep
      knownPhone={phone}
      onCodeSent={askForCode}
      onChangeLanguage={() => setStep('language')}
    />
  );
}
