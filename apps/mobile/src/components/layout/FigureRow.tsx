import { StyleSheet } from 'react-native';

import { layout, type Tone } from '@/theme';

import { Text } from '../Text';
import { useIsOneColumn } from '../useIsNarrow';
import { Row } from './Stacks';

import type { ReactNode } from 'react';

interface FigureRowProps {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
}

/** A label on the left and its figure on the right, read out as one. */
export function FigureRow({ label, value, strong, tone }: FigureRowProps): ReactNode {
  const isOneColumn = useIsOneColumn();
  return (
    <Row
      accessible
      aria-label={`${label} ${value}`}
      align="flex-start"
      wrap={isOneColumn}
      style={styles.row}
    >
      <Text
        variant={strong ? 'strong' : 'small'}
        tone={strong ? 'text' : 'secondary'}
        style={isOneColumn ? layout.shrink : layout.fill}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'strong' : 'smallStrong'}
        tone={tone}
        align="right"
        style={isOneColumn ? styles.wrappingValue : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  value: { maxWidth: '65%' },
  wrappingValue: { flexGrow: 1, flexShrink: 1 },
});
