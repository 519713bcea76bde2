import { type ReactNode, use } from 'react';

import { PairedLabels } from '../layout/Pair';
import { Column } from '../layout/Stacks';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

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
  const pair = use(PairedLabels);
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Column justify="flex-end" style={{ minHeight: pair?.height }}>
        <Text
          variant="label"
          tone="secondary"
          onLayout={(event) => pair?.fit(event.nativeEvent.layout.height)}
        >
          {label}
        </Text>
      </Column>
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
