import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees, type Paise } from '@bahi/core/money';
import { type BookRow, entryRemarks } from '@bahi/core/parties';

import type { ReactNode } from 'react';

// As in a paper khata: what left the shop in a red column, and what came in in a green one.

export function BookColumns({ went, came }: { went: string; came: string }): ReactNode {
  return (
    <Row gap="none" justify="flex-end" align="flex-end" aria-hidden style={styles.titles}>
      {[went, came].map((label) => (
        <Text key={label} variant="label" tone="secondary" align="right" style={styles.column}>
          {label}
        </Text>
      ))}
    </Row>
  );
}

interface Figure {
  /** Read out by screen readers, which cannot see the columns. */
  label: string;
  amount: Paise;
}

function Amount({ label, amount, tone }: Figure & { tone: 'good' | 'bad' }): ReactNode {
  const { colors } = useTheme();
  if (amount === 0) return <View style={styles.column} />;

  const text = formatRupees(amount);
  const ground = { backgroundColor: colors.tint[tone] };
  return (
    <View style={[styles.column, ground, tone === 'good' && styles.lastColumn]}>
      <Text
        aria-label={`${label} ${text}`}
        variant="smallStrong"
        tone={tone}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </View>
  );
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
  const link = linkTo(row);
  const details = [formatDay(row.date), row.number, ...entryRemarks(row, t)].filter(Boolean);
  return (
    <Card onPress={link ? () => router.push(link) : undefined} style={styles.card}>
      <Column gap="none" fill style={styles.words}>
        <Text variant="smallStrong" numberOfLines={2}>
          {title}
        </Text>
        <Row wrap gap="sm" style={styles.details}>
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
        </Row>
        <Text variant="label" tone="secondary">
          {balance}
        </Text>
      </Column>
      {went.amount > 0 && <Amount {...went} tone="bad" />}
      <Amount {...came} tone="good" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  words: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  titles: { marginBottom: -space.sm },
  details: { rowGap: 0 },
  plain: { fontWeight: '400' },
  column: { width: '26%', justifyContent: 'center', paddingLeft: 2, paddingRight: space.sm },
  lastColumn: { borderTopRightRadius: radius.card - 1, borderBottomRightRadius: radius.card - 1 },
});
