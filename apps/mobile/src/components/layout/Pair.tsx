import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Column, Row } from './Stacks';

/** Lays fields or cards side by side at equal widths. */
export function Pair({ children }: PropsWithChildren): ReactNode {
  return (
    <Row align="stretch">
      {Children.map(children, (child) => child && <Column fill>{child}</Column>)}
    </Row>
  );
}
