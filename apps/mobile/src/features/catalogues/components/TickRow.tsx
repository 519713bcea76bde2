import { Column, Icon, Pill, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { space, TOUCH_SIZE } from '@/theme';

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
  const spacing = {
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
    paddingLeft: heading ? 0 : space.lg,
  };

  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      accessibilityHint={added ? t('catalogues.alreadyAdded') : hint}
      aria-checked={ticked}
      disabled={added}
      onPress={onPress}
    >
      <Row style={spacing}>
        <Icon
          name={ticked ? 'checkbox' : 'square-outline'}
          tone={ticked ? 'brand' : 'secondary'}
          size={24}
        />
        <Column gap="none" fill>
          <Text variant={heading ? 'strong' : 'body'}>{label}</Text>
          {!!hint && (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          )}
        </Column>
        {added && <Pill tone="neutral" label={t('catalogues.alreadyAdded')} />}
      </Row>
    </Tappable>
  );
}
