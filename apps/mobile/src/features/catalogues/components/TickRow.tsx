import { CheckRow, Column, Pill, Text } from '@/components';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import type { ReactNode } from 'react';

interface TickRowProps {
  label: string;
  hint?: string;
  /** It heads other rows, and ticks them all. */
  heading?: boolean;
  ticked: boolean;
  /** There is nothing left to tick. */
  added: boolean;
  onPress: () => void;
}

export function TickRow({ label, hint, heading, ticked, added, onPress }: TickRowProps): ReactNode {
  const t = useText();
  const indent = { paddingLeft: heading ? 0 : space.lg };

  return (
    <CheckRow checked={ticked} disabled={added} onPress={onPress} style={indent}>
      <Column gap="none" fill>
        <Text variant={heading ? 'strong' : 'body'}>{label}</Text>
        {!!hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {added && <Pill tone="neutral" label={t('catalogues.alreadyAdded')} />}
    </CheckRow>
  );
}
