import { StyleSheet } from 'react-native';

import { layout, radius, space, type Tone, TOUCH_SIZE, useTheme } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

import type { ReactNode } from 'react';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => unknown;
}

/** A tinted line that tells or warns, and may lead somewhere. */
export function Notice({
  message,
  tone = 'brand',
  icon = 'information-circle-outline',
  onPress,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const line = (
    <Row gap="sm" style={[styles.notice, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text variant="smallStrong" tone={tone} style={layout.fill}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-forward" tone={tone} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{line}</Tappable> : line;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
