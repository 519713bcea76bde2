import { router } from 'expo-router';

import { ListCard, Pill } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { daysBetween, formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';

import type { LatePayer } from '@bahi/core/parties';
import type { ReactNode } from 'react';

export function LatePayerCard({ party }: { party: LatePayer }): ReactNode {
  const t = useText();
  const today = useToday();
  const { id, name, overdue, dueSince, remindedOn } = party;
  const age = t('parties.dueForDays', { count: daysBetween(dueSince, today) });
  const earlier =
    remindedOn &&
    remindedOn !== today &&
    t('parties.collect.remindedOn', { date: formatDay(remindedOn) });

  return (
    <ListCard
      title={name}
      subtitle={earlier ? `${age}\n${earlier}` : age}
      value={formatRupees(overdue)}
      trailing={
        remindedOn === today && <Pill tone="good" label={t('parties.collect.remindedToday')} />
      }
      onPress={() => router.push(`/party/${id}`)}
    />
  );
}
