import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme';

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
  children,
}: ListCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  const isOneColumn = useIsOneColumn();
  const figure = !!value && (
    <Text variant="strong" tone={valueTone} align="right">
      {value}
    </Text>
  );

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        {!isNarrow && leading}
        <Column gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="secondary" numberOfLines={2}>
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
