import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/theme';

import type { Ink } from './Text';
import type { ComponentProps, ReactNode } from 'react';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  tone?: Ink;
  size?: number;
  /** For a control that is disabled. */
  faded?: boolean;
}

/** Decoration only: whatever holds it carries the label for screen readers. */
export function Icon({ name, tone = 'secondary', size = 20, faded }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[tone]}
      style={faded && { opacity: 0.4 }}
      aria-hidden
    />
  );
}
