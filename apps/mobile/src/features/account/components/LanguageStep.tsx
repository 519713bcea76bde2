import { Button, Screen, Section } from '@/components';
import { useText } from '@/providers/text';

import { Intro } from './Intro';
import { LanguageGrid } from './LanguageGrid';

import type { ReactNode } from 'react';

export function LanguageStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const t = useText();
  return (
    <Screen footer={<Button label={t('account.welcome.continue')} onPress={onContinue} />}>
      <Intro title={t('common.appName')} message={t('account.welcome.tagline')} />
      <Section title={t('account.welcome.chooseLanguage')}>
        <LanguageGrid />
      </Section>
    </Screen>
  );
}
