import { useTheme } from '@/theme';

import { Text } from '../Text';
import { Card } from './Card';
import { Column } from './Stacks';

import type { ReactNode } from 'react';

interface HeroCardProps {
  label: string;
  value: string;
  caption?: string;
  onPress?: () => unknown;
  /** Drawn on blue, so it uses the `onHero` tone. */
  children?: ReactNode;
}

/** The one large card that leads a screen with its answer. */
export function HeroCard({ label, value, caption, onPress, children }: HeroCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={{ backgroundColor: colors.hero, borderColor: colors.hero }}>
      <Column gap="none" accessible aria-label={`${label} ${value}`} accessibilityHint={caption}>
        <Text variant="smallStrong" tone="onHero">
          {label}
        </Text>
        <Text variant="headline" tone="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {!!caption && (
          <Text variant="small" tone="onHero">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}
