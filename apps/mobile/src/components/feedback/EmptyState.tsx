import { StyleSheet } from 'react-native';

import { space, type Tone } from '@/theme';

import { type Action, Button } from '../Button';
import { IconTile } from '../IconTile';
import { Column } from '../layout/Stacks';
import { Text } from '../Text';

import type { IconName } from '../Icon';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <Text variant="strong" align="center">
          {title}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: space.lg, paddingVertical: space.xl },
  action: { minWidth: 160, maxWidth: '100%' },
});
