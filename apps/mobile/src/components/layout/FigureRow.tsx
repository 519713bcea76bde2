import { layout, type Tone } from '@/theme';

import { Text } from '../Text';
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
  return (
    <Row accessible aria-label={`${label} ${value}`} align="flex-start" justify="space-between">
      <Text
        variant={strong ? 'strong' : 'small'}
        tone={strong ? 'text' : 'secondary'}
        style={layout.fill}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'strong' : 'smallStrong'}
        tone={tone}
        align="right"
        style={{ maxWidth: '65%' }}
      >
        {value}
      </Text>
    </Row>
  );
}
