import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Screen, showToast, TextField, useBackButton } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { space, typography } from '@/theme';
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
  const { session } = useServices();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const { secondsLeft, restart } = useCountdown(RESEND_CODE_SECONDS);
  const { attempt, failure } = useAttempt();
  useBackButton(onChangeNumber);

  const signIn = form.handleSubmit(({ code }) => attempt(() => session.signIn(phone, code)));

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
        autoComplete="one-time-code"
        style={{ fontSize: typography.title.fontSize, letterSpacing: space.sm }}
      />
      <Failure error={failure} />
      <Button
        variant="tinted"
        disabled={secondsLeft > 0}
        label={
          secondsLeft > 0
            ? t('account.signIn.resendIn', { seconds: secondsLeft })
            : t('account.signIn.resend')
        }
        onPress={() => attempt(resend)}
      />
      <Button variant="plain" label={t('account.signIn.changeNumber')} onPress={onChangeNumber} />
    </Screen>
  );
}
