import { zodResolver } from '@hookform/resolvers/zod';
import { Divider, Group, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, Failure, Form, showToast, TextField } from '@/components';
import { useSession, useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import { CODE_LENGTH, codeFormSchema, mobileFormSchema } from '@bahi/core/business';
import { RESEND_CODE_SECONDS } from '@bahi/core/sync';
import { COUNTRY_CODE, formatPhone } from '@bahi/core/text';

import { Doorway } from '../components/Doorway';
import { LanguageSelect } from '../components/LanguageSelect';

function MobileStep({ onCodeSent }: { onCodeSent: (phone: string) => void }): ReactNode {
  const t = useText();
  const session = useSession();
  const { phone: lastPhone, problem: whySignedOut } = useSessionState();
  const [failure, setFailure] = useState<unknown>(whySignedOut);
  const form = useForm({
    resolver: zodResolver(mobileFormSchema),
    defaultValues: { phone: lastPhone?.replace(COUNTRY_CODE, '') ?? '' },
  });

  const sendCode = form.handleSubmit(({ phone }) =>
    session.requestCode(phone).then(() => onCodeSent(phone), setFailure),
  );

  return (
    <Doorway title={t('account.signIn.title')} message={t('account.signIn.message')}>
      <Form onSubmit={sendCode}>
        <TextField
          control={form.control}
          name="phone"
          type="tel"
          size="md"
          label={t('account.signIn.mobile')}
          leftSection={COUNTRY_CODE}
          leftSectionWidth={48}
          autoFocus
        />
        <Failure error={failure} />
        <Button
          type="submit"
          size="md"
          label={t('account.signIn.getCode')}
          loading={form.formState.isSubmitting}
        />
      </Form>
      <Divider my="xs" />
      <LanguageSelect />
    </Doorway>
  );
}

function CodeStep({
  phone,
  onChangeNumber,
}: {
  phone: string;
  onChangeNumber: () => void;
}): ReactNode {
  const t = useText();
  const session = useSession();
  const [failure, setFailure] = useState<unknown>(null);
  const [seconds, setSeconds] = useState<number>(RESEND_CODE_SECONDS);
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  useInterval(() => setSeconds((left) => Math.max(0, left - 1)), 1000, { autoInvoke: true });

  const signIn = form.handleSubmit(({ code }) => session.signIn(phone, code).catch(setFailure));

  async function resend(): Promise<void> {
    await session.requestCode(phone);
    setSeconds(RESEND_CODE_SECONDS);
    setFailure(null);
    form.reset();
    showToast(t('account.signIn.resent'));
  }

  return (
    <Doorway
      title={t('account.signIn.codeTitle')}
      message={t('account.signIn.codeSent', { phone: formatPhone(phone) })}
    >
      <Form onSubmit={signIn}>
        <TextField
          control={form.control}
          name="code"
          size="md"
          label={t('account.signIn.code')}
          maxLength={CODE_LENGTH}
          autoComplete="one-time-code"
          autoFocus
        />
        <Failure error={failure} />
        <Button
          type="submit"
          size="md"
          label={t('account.signIn.verify')}
          loading={form.formState.isSubmitting}
        />
      </Form>
      <Group justify="space-between" gap="xs">
        <Button
          variant="subtle"
          label={t('account.signIn.changeNumber')}
          onClick={onChangeNumber}
        />
        {seconds > 0 ? (
          <Text size="sm" c="dimmed" px={19}>
            {t('account.signIn.resendIn', { seconds })}
          </Text>
        ) : (
          <Button variant="subtle" label={t('account.signIn.resend')} onClick={resend} />
        )}
      </Group>
    </Doorway>
  );
}

export function SignInScreen(): ReactNode {
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  if (!codeSentTo) return <MobileStep onCodeSent={setCodeSentTo} />;
  return <CodeStep phone={codeSentTo} onChangeNumber={() => setCodeSentTo(null)} />;
}
