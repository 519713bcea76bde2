import { Row } from '@/components';
import { layout } from '@/theme';
import { type Fact, PAPER } from '@bahi/core/printing';

import { PaperText } from './PaperText';

import type { ReactNode } from 'react';

interface FactRowProps extends Fact {
  kind?: 'body' | 'title';
  color?: string;
}

export function FactRow({ label, value, kind, color }: FactRowProps): ReactNode {
  return (
    <Row accessible aria-label={`${label} ${value}`} align="flex-start" style={{ width: '100%' }}>
      <PaperText kind={kind} color={color ?? PAPER.faint} style={layout.fill}>
        {label}
      </PaperText>
      <PaperText kind={kind} color={color} align="right" style={{ maxWidth: '70%' }}>
        {value}
      </PaperText>
    </Row>
  );
}
