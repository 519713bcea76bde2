import { Button, Column, Screen, Section } from '@/components';
import { useText } from '@/providers/text';

import { Intro } from './Intro';
import { LanguageGrid } from './LanguageGrid';

import type { ReactNode } from 'react';

/** The languages stand at the bottom, so they keep still while the words above them change. */
export function LanguageStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const t = useText();
  return (
    <Screen footer={<Button label={t('account.welcome.continue')} onPress={onContinue} />}>
      <Column justify="center" style={{ flexGrow: 1 }}>
        <Intro title={t('common.appName')} message={t('account.welcome.tagline')} />
      </Column>
      <Section title={t('account.welcome.chooseLanguage')}>
        <LanguageGrid />
      </Section>
    </Screen>
  );
}
