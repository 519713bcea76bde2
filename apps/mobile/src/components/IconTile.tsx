import { View } from 'react-native';

import { layout, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

import type { ReactNode } from 'react';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[layout.centre, shape, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
