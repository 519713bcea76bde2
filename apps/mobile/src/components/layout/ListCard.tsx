import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme';

import { Avatar } from '../Avatar';
import { Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';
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
        <Column gap="xs" align="flex-end" style={styles.end}>
          {!!value && (
            <Text variant="strong" tone={valueTone} align="right">
              {value}
            </Text>
          )}
          {trailing}
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  end: { maxWidth: '45%' },
});
