import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Column, Row, Screen, Select, TextField, useIsOneColumn } from '@/components';
import { useServices } from '@/providers/services';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import { mobileFormSchema } from '@bahi/core/business';
import { COUNTRY_CODE } from '@bahi/core/text';

import { Failure } from './Failure';
import { Intro } from './Intro';
import { useAttempt } from '../hooks/useAttempt';

interface MobileStepProps {
  /** The number to start from. Blank on a new phone. */
  knownPhone: string;
  onCodeSent: (phone: string) => void;
  onChangeLanguage: () => void;
}

export function MobileStep({
  knownPhone,
  onCodeSent,
  onChangeLanguage,
}: MobileStepProps): ReactNode {
  const t = useText();
  const { session } = useServices();
  const whySignedOut = useSessionState((state) => state.problem);
  const isOneColumn = useIsOneColumn();
  const [country, setCountry] = useState(COUNTRY_CODE);
  const form = useForm({
    resolver: zodResolver(mobileFormSchema),
    defaultValues: { phone: knownPhone.replace(COUNTRY_CODE, '') },
  });
  const { attempt, failure } = useAttempt();

  const sendCode = form.handleSubmit(({ phone }) =>
    attempt(async () => {
      await session.requestCode(phone);
      onCodeSent(phone);
    }),
  );

  return (
    <Screen
      footer={
        <Button label={t(failure ? 'common.retry' : 'account.signIn.getCode')} onPress={sendCode} />
      }
    >
      <Intro title={t('account.signIn.title')} message={t('account.signIn.message')} />
      <Row align="flex-start" wrap={isOneColumn}>
        <Column style={{ minWidth: 96 }}>
          <Select
            label={t('account.signIn.country')}
            options={[{ value: country, label: COUNTRY_CODE, hint: t('account.signIn.india') }]}
            value={country}
            onChange={setCountry}
          />
        </Column>
        <Column fill style={isOneColumn && { minWidth: '100%' }}>
          <TextField
            control={form.control}
            name="phone"
            kind="phone"
            autoFocus={knownPhone === ''}
            autoComplete="tel-national"
            label={t('account.signIn.mobile')}
          />
        </Column>
      </Row>
      <Failure error={failure ?? whySignedOut} />
      <Button
        variant="plain"
        icon="language-outline"
        label={t('settings.language')}
        onPress={onChangeLanguage}
      />
    </Screen>
  );
}
