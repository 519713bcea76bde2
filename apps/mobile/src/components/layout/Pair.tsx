import { Children, createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { typography } from '@/theme';

import { useIsOneColumn } from '../useIsNarrow';
import { Column, Row } from './Stacks';

interface LabelRoom {
  height: number;
  fit: (labelHeight: number) => void;
}

/** Paired fields give their labels the same height, so their boxes stay level when one wraps. */
export const PairedLabels = createContext<LabelRoom | null>(null);

/** Lays fields or cards side by side at equal widths, unless the text is too large for that. */
export function Pair({ children }: PropsWithChildren): ReactNode {
  const isOneColumn = useIsOneColumn();
  const [height, setHeight] = useState<number>(typography.label.lineHeight);

  function fit(labelHeight: number): void {
    setHeight((tallest) => Math.max(tallest, labelHeight));
  }

  if (isOneColumn) return <Column>{children}</Column>;
  return (
    <PairedLabels value={{ height, fit }}>
      <Row align="stretch">
        {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
      </Row>
    </PairedLabels>
  );
}
