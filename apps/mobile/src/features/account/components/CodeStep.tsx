import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Column, Screen, showToast, Text, TextField } from '@/components';
import { removeLockWithoutPin } from '@/features/lock/pin';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { space, TOUCH_SIZE, typography } from '@/theme';
import { CODE_LENGTH, codeFormSchema } from '@bahi/core/business';
import { RESEND_CODE_SECONDS } from '@bahi/core/sync';
import { formatPhone } from '@bahi/core/text';

import { Failure } from './Failure';
import { Intro } from './Intro';
import { useAttempt } from '../hooks/useAttempt';
import { useCountdown } from '../hooks/useCountdown';

import type { ReactNode } from 'react';

export function CodeStep({
  phone,
  onChangeNumber,
}: {
  phone: string;
  onChangeNumber: () => void;
}): ReactNode {
  const t = useText();
  const services = useServices();
  const { session } = services;
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { secondsLeft, restart } = useCountdown(RESEND_CODE_SECONDS);
  const { attempt, failure } = useAttempt();

  const signIn = form.handleSubmit(({ code }) =>
    attempt(async () => {
      await removeLockWithoutPin(services, phone);
      await session.signIn(phone, code);
    }),
  );

  async function resend(): Promise<void> {
    await session.requestCode(phone);
    restart();
    form.reset();
    showToast(t('account.signIn.resent'));
  }

  return (
    <Screen footer={<Button label={t('account.signIn.verify')} onPress={signIn} />}>
      <Intro
        title={t('account.signIn.codeTitle')}
        message={t('account.signIn.codeSent', { phone: formatPhone(phone) })}
      />
      <TextField
        control={form.control}
        name="code"
        kind="digits"
        label={t('account.signIn.code')}
        maxLength={CODE_LENGTH}
        autoFocus
        selectTextOnFocus
        autoComplete="one-time-code"
        style={{ fontSize: typography.title.fontSize, letterSpacing: space.sm }}
      />
      <Failure error={failure} />
      {secondsLeft > 0 ? (
        <Column justify="center" style={{ minHeight: TOUCH_SIZE }}>
          <Text tone="secondary" align="center">
            {t('account.signIn.resendIn', { seconds: secondsLeft })}
          </Text>
        </Column>
      ) : (
        <Button
          variant="tinted"
          label={t('account.signIn.resend')}
          onPress={() => attempt(resend)}
        />
      )}
      <Button variant="plain" label={t('account.signIn.changeNumber')} onPress={onChangeNumber} />
    </Screen>
  );
}
