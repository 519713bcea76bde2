import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Tappable, Text } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import type { NamedPosting } from '@bahi/core/reconciliation';
import type { ReactNode } from 'react';

/** The books' side of a match, which opens its record. */
export function PostingLink({ posting }: { posting: NamedPosting }): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const link = recordLink(posting);

  const row = (
    <Row gap="sm" style={[styles.posting, { backgroundColor: colors.page }]}>
      <Icon name="link-outline" tone="brand" />
      <Column gap="none" fill>
        <Row wrap gap="none" justify="space-between">
          <Text variant="smallStrong" style={styles.title}>
            {t(posting.title)}
          </Text>
          <Text variant="smallStrong">{formatRupees(posting.amount)}</Text>
        </Row>
        <Text variant="small" tone="secondary">
          {dotted(posting.number, formatDay(posting.date), posting.name)}
        </Text>
      </Column>
    </Row>
  );
  return link ? <Tappable onPress={() => router.push(link)}>{row}</Tappable> : row;
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, paddingRight: space.sm },
  posting: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});
