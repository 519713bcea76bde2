import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Tappable, Text } from '@/components';
import { TitleAndAmount } from '@/features/banking/components/TitleAndAmount';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';
import { formatDay } from '@bahi/core/dates';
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
        <TitleAndAmount title={t(posting.title)} amount={posting.amount} />
        <Text variant="small" tone="secondary">
          {dotted(posting.number, formatDay(posting.date), posting.name)}
        </Text>
      </Column>
    </Row>
  );
  return link ? <Tappable onPress={() => router.push(link)}>{row}</Tappable> : row;
}

const styles = StyleSheet.create({
  posting: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});
