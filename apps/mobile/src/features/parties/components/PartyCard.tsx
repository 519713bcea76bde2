import { router } from 'expo-router';

import { ListCard, Pill, Text } from '@/components';
import { useIsOwner, useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { daysBetween } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { BALANCE_TONES, type PartyRow, sideOfBalance } from '@bahi/core/parties';
import { formatPhone } from '@bahi/core/text';

import type { ReactNode } from 'react';

export function PartyCard({ party }: { party: PartyRow }): ReactNode {
  const t = useText();
  const today = useToday();
  const isOwner = useIsOwner();
  const { id, name, balance, dueSince } = party;
  const phone = formatPhone(party.phone);
  if (!isOwner) return <ListCard title={name} subtitle={phone} />;

  const side = sideOfBalance(balance);
  const count = dueSince ? daysBetween(dueSince, today) : 0;
  const standing =
    balance === 0 ? (
      <Pill label={t('parties.settled')} tone="neutral" />
    ) : (
      <Text variant="label" tone="secondary" align="right" style={{ fontWeight: '400' }}>
        {t(`common.${side}`)}
      </Text>
    );

  return (
    <ListCard
      title={name}
      subtitle={count > 0 ? t('parties.dueForDays', { count }) : phone}
      value={balance === 0 ? undefined : formatRupees(Math.abs(balance))}
      valueTone={BALANCE_TONES[side]}
      trailing={standing}
      onPress={() => router.push(`/party/${id}`)}
    />
  );
}
