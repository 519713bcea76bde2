import { type ReactNode, useState } from 'react';

import { Button, Column, EmptyState, HeroCard, List, Notice, Screen } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { type LatePayer, nextToRemind } from '@bahi/core/parties';

import { LatePayerCard } from '../components/LatePayerCard';
import { useRemind, useToCollect } from '../hooks/useReminders';

/** One button that goes through everyone who has not been reminded today. */
function ReminderRound({ parties }: { parties: LatePayer[] }): ReactNode {
  const t = useText();
  const remind = useRemind();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const next = nextToRemind(parties, useToday(), skippedIds);

  if (!next) {
    return (
      <Notice
        tone="good"
        icon="checkmark-circle-outline"
        message={t('parties.collect.roundDone')}
      />
    );
  }
  return (
    <Column gap="xs">
      <Button
        icon="logo-whatsapp"
        label={t('parties.collect.next', { name: next.name })}
        onPress={() => remind(next.id)}
      />
      <Button
        variant="plain"
        label={t('parties.collect.skip')}
        onPress={() => setSkippedIds([...skippedIds, next.id])}
      />
    </Column>
  );
}

export function ToCollectScreen(): ReactNode {
  const t = useText();
  const { data, error, refetch } = useToCollect();
  const late = data?.parties.length ? data : undefined;

  return (
    <Screen
      title={t('parties.collect.title')}
      scroll={false}
      footer={late && <ReminderRound parties={late.parties} />}
    >
      <List
        query={{ data: data?.parties, error, refetch }}
        keyOf={(party) => party.id}
        renderRow={(party) => <LatePayerCard party={party} />}
        header={
          late && (
            <HeroCard
              label={t('parties.collect.overdue')}
              value={formatRupees(late.total)}
              caption={t('parties.collect.customers', { count: late.parties.length })}
            />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="good"
            title={t('parties.collect.empty')}
            message={t('parties.collect.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
