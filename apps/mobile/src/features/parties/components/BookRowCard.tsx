import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text, useIsOneColumn } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, type Paise } from '@bahi/core/money';
import { type BookRow, entryRemarks } from '@bahi/core/parties';

import type { ReactNode } from 'react';

// As in a paper khata: what left the shop in a red column, and what came in in a green one.
// Large text leaves no room for columns, so each amount is then named in a line of its own.

export function BookColumns({ went, came }: { went: string; came: string }): ReactNode {
  if (useIsOneColumn()) return null;
  return (
    <Row gap="none" align="flex-end" aria-hidden style={styles.titles}>
      <Text variant="label" tone="secondary" align="right" style={styles.firstTitle}>
        {went}
      </Text>
      <Text variant="label" tone="secondary" align="right" style={styles.column}>
        {came}
      </Text>
    </Row>
  );
}

interface Figure {
  /** Read out by screen readers, which cannot see the columns. */
  label: string;
  amount: Paise;
}

type AmountProps = Figure & { tone: 'good' | 'bad' };

function AmountColumn({ label, amount, tone }: AmountProps): ReactNode {
  const { colors } = useTheme();
  if (amount === 0) return <View style={styles.column} />;

  const text = formatRupees(amount);
  const ground = { backgroundColor: colors.tint[tone] };
  return (
    <View style={[styles.column, ground, tone === 'good' && styles.lastColumn]}>
      <Text aria-label={`${label} ${text}`} variant="smallStrong" tone={tone} align="right">
        {text}
      </Text>
    </View>
  );
}

function AmountLine({ label, amount, tone }: AmountProps): ReactNode {
  if (amount === 0) return null;
  return <Text variant="smallStrong" tone={tone}>{`${label} ${formatRupees(amount)}`}</Text>;
}

/** An opening balance is changed in the form of its party or account. */
function linkTo(row: BookRow): string | null {
  if (row.table === 'party') return `/edit-party?id=${row.id}`;
  if (row.table === 'moneyAccount') return `/edit-account?id=${row.id}`;
  return recordLink(row);
}

interface BookRowCardProps {
  row: BookRow;
  title: string;
  balance: string;
  went: Figure;
  came: Figure;
}

export function BookRowCard({ row, title, balance, went, came }: BookRowCardProps): ReactNode {
  const t = useText();
  const hasColumns = !useIsOneColumn();
  const link = linkTo(row);
  const details = [formatDay(row.date), row.number, ...entryRemarks(row, t)].filter(Boolean);
  return (
    <Card onPress={link ? () => router.push(link) : undefined} style={styles.card}>
      <Column gap="none" fill style={styles.words}>
        <Text variant="smallStrong" numberOfLines={2}>
          {title}
        </Text>
        {!hasColumns && <AmountLine {...went} tone="bad" />}
        {!hasColumns && <AmountLine {...came} tone="good" />}
        <View style={styles.details}>
          {details.map((detail, index) => (
            <Text
              key={index}
              variant="label"
              tone="secondary"
              numberOfLines={2}
              style={styles.plain}
            >
              {detail}
            </Text>
          ))}
        </View>
        <Text variant="label" tone="secondary">
          {balance}
        </Text>
      </Column>
      {hasColumns && went.amount > 0 && <AmountColumn {...went} tone="bad" />}
      {hasColumns && <AmountColumn {...came} tone="good" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  words: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  titles: { marginBottom: -space.sm },
  firstTitle: { flex: 1, paddingRight: space.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  plain: { fontWeight: '400' },
  column: {
    minWidth: '23%',
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  lastColumn: { borderTopRightRadius: radius.card - 1, borderBottomRightRadius: radius.card - 1 },
});
