import classes from './FieldRow.module.css';

import type { PropsWithChildren, ReactNode } from 'react';

/** Fields side by side, each as wide as the next unless its words need more. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return <div className={classes.row}>{children}</div>;
}
