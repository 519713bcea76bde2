import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, Pill, Row, Text, useIsNarrow } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { formatRupees } from '@bahi/core/money';
import { BALANCE_TONES, sideOfBalance, type Standing } from '@bahi/core/parties';

import { useRemind } from '../hooks/useReminders';

import type { ReactNode } from 'react';

function RemindButton({ onPress }: { onPress: () => unknown }): ReactNode {
  const t = useText();
  const isNarrow = useIsNarrow();
  const action = { icon: 'logo-whatsapp', label: t('parties.remind'), onPress } as const;
  if (isNarrow) return <IconButton tone="brand" {...action} />;
  return (
    <Column style={styles.remind}>
      <Button variant="tinted" {...action} />
    </Column>
  );
}

export function StandingCard({ standing }: { standing: Standing }): ReactNode {
  const t = useText();
  const remind = useRemind();
  const { party, balance, due, overdue, advance, overLimit } = standing;
  const side = sideOfBalance(balance);
  const label = balance === 0 ? t('parties.settled') : t(`common.${side}`);
  const amount = formatRupees(Math.abs(balance));
  const limit = formatRupees(party.creditLimit ?? 0);

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column gap="none" fill accessible aria-label={`${label} ${amount}`}>
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          <Text
            variant="headline"
            tone={balance === 0 ? 'text' : BALANCE_TONES[side]}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amount}
          </Text>
        </Column>
        {balance > 0 && due > 0 && <RemindButton onPress={() => remind(party.id)} />}
      </Row>
      <Row wrap gap="xs">
        {overdue > 0 && (
          <Pill tone="bad" label={t('parties.overdue', { amount: formatRupees(overdue) })} />
        )}
        {advance > 0 && (
          <Pill tone="brand" label={t('parties.advance', { amount: formatRupees(advance) })} />
        )}
        {overLimit && <Pill tone="warning" label={t('parties.overLimit', { amount: limit })} />}
        {party.archived && <Pill tone="neutral" label={t('common.archived')} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  remind: { maxWidth: '62%' },
});
