import { Center, Progress, Text } from '@mantine/core';

import { Button, Failure, Spinner } from '@/components';
import { useSession, useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import { shareOf } from '@bahi/core/money';

import { Doorway } from '../components/Doorway';
import { SignOutButton } from '../components/SignOutButton';

import type { ReactNode } from 'react';

/** Stands in for the app while the books are opened or fetched, and if either stops. */
export function RestoreScreen(): ReactNode {
  const t = useText();
  const session = useSession();
  const { restore, problem, memberships } = useSessionState();

  if (problem) {
    return (
      <Doorway title={t('account.restore.stopped')}>
        <Failure error={problem} />
        <Button label={t('common.retry')} onClick={() => session.start()} />
        {memberships.length > 1 &&
          memberships.map(({ businessId, name }) => (
            <Button
              key={businessId}
              variant="light"
              label={name}
              onClick={() => session.switchTo(businessId)}
            />
          ))}
        <SignOutButton />
      </Doorway>
    );
  }

  if (!restore?.total) {
    return (
      <Center h="100vh">
        <Spinner />
      </Center>
    );
  }

  const percent = shareOf(100, restore.done, restore.total);
  return (
    <Doorway title={t('account.restore.title')} message={t('account.restore.message')}>
      <Progress aria-label={t('account.restore.title')} value={percent} />
      <Text size="sm" c="dimmed">
        {percent}%
      </Text>
    </Doorway>
  );
}
