import { StyleSheet } from 'react-native';

import { space, type Tone, useTheme } from '@/theme';

import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { useIsNarrow, useIsOneColumn } from '../useIsNarrow';
import { Card } from './Card';
import { Column, Row } from './Stacks';

import type { ReactNode } from 'react';

interface ListCardProps {
  title: string;
  subtitle?: string;
  /** The title's initials unless given. Null for nothing. A narrow screen has no room for it. */
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  /** Under the value, such as a status pill. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** For one that lies on another card or on a sheet, where the usual outline is lost. */
  nested?: boolean;
  /** Under the whole row. */
  children?: ReactNode;
}

export function ListCard({
  title,
  subtitle,
  leading = <Avatar name={title} />,
  value,
  valueTone,
  trailing,
  onPress,
  nested,
  children,
}: ListCardProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const isOneColumn = useIsOneColumn();
  const figure = !!value && (
    <Text variant="strong" tone={valueTone} align="right">
      {value}
    </Text>
  );

  return (
    <Card onPress={onPress} style={[styles.card, nested && { borderColor: colors.border }]}>
      <Row>
        {!isNarrow && leading}
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        {!isOneColumn && (
          <Column gap="xs" align="flex-end" style={styles.end}>
            {figure}
            {trailing}
          </Column>
        )}
      </Row>
      {isOneColumn && (figure || trailing) && (
        <Row wrap gap="xs" justify="space-between">
          {figure}
          {trailing}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  end: { maxWidth: '45%' },
});
