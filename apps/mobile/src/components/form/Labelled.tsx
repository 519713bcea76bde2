import { Column } from '../layout/Stacks';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

import type { ReactNode } from 'react';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" tone="bad">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
