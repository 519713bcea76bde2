import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { useIsOneColumn } from '../useIsNarrow';
import { Column, Row } from './Stacks';

/** Lays fields or cards side by side at equal widths, unless the text is too large for that. */
export function Pair({ children }: PropsWithChildren): ReactNode {
  const isOneColumn = useIsOneColumn();
  if (isOneColumn) return <Column>{children}</Column>;
  return (
    <Row align="stretch">
      {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
    </Row>
  );
}
