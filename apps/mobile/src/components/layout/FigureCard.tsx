import { StyleSheet } from 'react-native';

import { layout, space, type Tone } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsNarrow } from '../useIsNarrow';
import { Card } from './Card';
import { Row } from './Stacks';

import type { ReactNode } from 'react';

interface FigureCardProps {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => unknown;
}

/** More characters than this do not fit in half a narrow phone at title size. */
const LONG_FIGURE = 10;

/** A small card with one figure. They come in a `Pair`. */
export function FigureCard({ label, value, icon, tone, onPress }: FigureCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Card label={`${label} ${value}`} onPress={onPress} style={styles.card}>
      <Row gap="xs">
        {icon && !isNarrow && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="label" tone="secondary" style={layout.shrink}>
          {label}
        </Text>
      </Row>
      <Text
        variant={value.length > LONG_FIGURE ? 'strong' : 'title'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.xs, paddingVertical: space.md, justifyContent: 'space-between' },
});
