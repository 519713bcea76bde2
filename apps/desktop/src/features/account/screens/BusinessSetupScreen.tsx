import { Group } from '@mantine/core';

import { Button, Failure, Form, FormFailure, showRefusal, usePress } from '@/components';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';

import { BusinessFields } from '../components/BusinessFields';
import { Doorway } from '../components/Doorway';
import { SignOutButton } from '../components/SignOutButton';
import { useNewBusiness } from '../hooks/useNewBusiness';

import type { ReactNode } from 'react';

export function BusinessSetupScreen(): ReactNode {
  const t = useText();
  const { problem: whyNoBusiness } = useSessionState();
  const { form, create } = useNewBusiness();
  const { press, busy } = usePress(
    form.handleSubmit((values) => create(values).catch((error) => showRefusal(form, error))),
  );

  return (
    <Doorway title={t('account.business.setUp')} width={680}>
      <Failure error={whyNoBusiness} />
      <Form onSubmit={press}>
        <BusinessFields form={form} />
        <FormFailure control={form.control} />
        <Group justify="space-between" mt="md">
          <SignOutButton />
          <Button type="submit" label={t('account.business.create')} loading={busy} />
        </Group>
      </Form>
    </Doorway>
  );
}
