import { Button, Column, ProgressBar, Screen, Spinner, Text } from '@/components';
import { useServices } from '@/providers/services';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import { shareOf } from '@bahi/core/money';

import { BusinessList } from '../components/BusinessList';
import { Failure } from '../components/Failure';
import { Intro } from '../components/Intro';
import { useSignOut } from '../hooks/useSignOut';

import type { ReactNode } from 'react';

/** Stands in for the app while the books are opened or fetched, and if either stops. */
export function RestoreScreen(): ReactNode {
  const t = useText();
  const { session } = useServices();
  const signOut = useSignOut();
  const restore = useSessionState((state) => state.restore);
  const problem = useSessionState((state) => state.problem);
  const hasSeveral = useSessionState((state) => state.memberships.length > 1);

  if (!restore && !problem)
    return (
      <Screen>
        <Column fill justify="center">
          <Spinner />
        </Column>
      </Screen>
    );

  const waysOn = (
    <>
      <Button label={t('common.retry')} onPress={() => session.start()} />
      <Button variant="plain" label={t('account.signOut.action')} onPress={signOut} />
    </>
  );
  return (
    <Screen footer={problem && waysOn}>
      <Intro
        title={t(problem ? 'account.restore.stopped' : 'account.restore.title')}
        message={t('account.restore.message')}
      />
      {restore && restore.total > 0 && (
        <>
          <ProgressBar label={t('account.restore.title')} {...restore} />
          <Text variant="small" tone="secondary">
            {shareOf(100, restore.done, restore.total)}%
          </Text>
        </>
      )}
      <Failure error={problem} />
      {!problem && <Spinner />}
      {problem && hasSeveral && <BusinessList />}
    </Screen>
  );
}
