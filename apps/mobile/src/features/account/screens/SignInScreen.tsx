import { type ReactNode, useState } from 'react';

import { Button, Screen, Section } from '@/components';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';

import { CodeStep } from '../components/CodeStep';
import { Intro } from '../components/Intro';
import { LanguageGrid } from '../components/LanguageGrid';
import { MobileStep } from '../components/MobileStep';

/** Language, then mobile number, then code. Someone who has signed in here before skips the first. */
export function SignInScreen(): ReactNode {
  const t = useText();
  const isNewHere = useSessionState((state) => state.phone === null);
  const [choosingLanguage, setChoosingLanguage] = useState(isNewHere);
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);

  if (codeSentTo) return <CodeStep phone={codeSentTo} onChangeNumber={() => setCodeSentTo(null)} />;
  if (!choosingLanguage)
    return (
      <MobileStep onCodeSent={setCodeSentTo} onChangeLanguage={() => setChoosingLanguage(true)} />
    );

  return (
    <Screen
      footer={
        <Button label={t('account.welcome.continue')} onPress={() => setChoosingLanguage(false)} />
      }
    >
      <Intro title={t('common.appName')} message={t('account.welcome.tagline')} />
      <Section title={t('account.welcome.chooseLanguage')}>
        <LanguageGrid />
      </Section>
    </Screen>
  );
}
