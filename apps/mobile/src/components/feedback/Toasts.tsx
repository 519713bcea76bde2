import { Pressable, StyleSheet } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { layout, radius, space, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Row } from '../layout/Stacks';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { Text } from '../Text';
import { useTallestBottomBar } from './bottom-bars';

import type { ReactNode } from 'react';

/** Enough to clear the tab bar's raised "+". */
const GAP = space.xl;

function Message({ tone, text }: { tone: 'good' | 'bad'; text?: string }): ReactNode {
  const { colors } = useTheme();
  // The library's own offset is fixed when a toast appears, which is often just as its form closes.
  const marginBottom = useKeyboardHeight() + useTallestBottomBar() + GAP;

  return (
    <Pressable
      onPress={() => Toast.hide()}
      style={[styles.toast, tone === 'good' && styles.passesTaps, { marginBottom }]}
    >
      <Row gap="sm" style={[styles.message, { backgroundColor: colors[tone] }]}>
        <Icon name={tone === 'good' ? 'checkmark-circle' : 'alert-circle'} tone="onFill" />
        <Text variant="smallStrong" tone="onFill" style={layout.shrink}>
          {text}
        </Text>
      </Row>
    </Pressable>
  );
}

const MESSAGES: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message tone="good" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message tone="bad" text={text1} />,
};

/** Toasts stand above the keyboard, the tab bar and any footer. A tap puts an error away. */
export function Toasts(): ReactNode {
  return (
    <Toast
      config={MESSAGES}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: 200 }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { maxWidth: '92%' },
  passesTaps: { pointerEvents: 'none' },
  message: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.control },
});
