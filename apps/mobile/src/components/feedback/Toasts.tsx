import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { layout, radius, space, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Row } from '../layout/Stacks';
import { Text } from '../Text';

import type { ReactNode } from 'react';

function Message({ tone, text }: { tone: 'good' | 'bad'; text?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.message, { backgroundColor: colors[tone] }]}>
      <Icon name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} tone="onFill" />
      <Text variant="smallStrong" tone="onFill" style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const MESSAGES: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message tone="good" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message tone="bad" text={text1} />,
};

export function Toasts(): ReactNode {
  return <Toast config={MESSAGES} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  message: {
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
