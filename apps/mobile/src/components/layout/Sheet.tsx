import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/providers/text';
import { layout, space, useTheme } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useBackButton } from '../useBackButton';
import { Row } from './Stacks';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. The sheet is then as tall as it can be. */
  scroll?: boolean;
  children: ReactNode;
}

const HANDLE_HEIGHT = 24;

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. Its content is drawn through a portal, one
 * render late, so the state of a text input must live inside the content or in a form.
 */
export function Sheet({ title, onClose, footer, scroll = true, children }: SheetProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });
  const modal = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  function measured(part: keyof typeof heights, height: number): void {
    setHeights((known) => ({ ...known, [part]: height }));
  }

  function dismissed(): void {
    // A sheet that its parent took away slides out afterwards, and must not close its successor.
    if (modal.current) onClose();
  }

  const bottom = Math.max(insets.bottom, keyboardHeight);
  const tallest = window.height - insets.top - space.xl;
  const wanted = HANDLE_HEIGHT + heights.header + heights.content + heights.footer + bottom;

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={[scroll ? Math.min(wanted, tallest) : tallest]}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      stackBehavior="push"
      accessible={false}
      onDismiss={dismissed}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.card }}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <View aria-modal style={[layout.fill, { paddingBottom: bottom }]}>
        <Row
          style={styles.header}
          onLayout={(event) => measured('header', event.nativeEvent.layout.height)}
        >
          <Text role="heading" variant="title" numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onContentSizeChange={(_width, height) => measured('content', height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        <View
          style={!!footer && styles.content}
          onLayout={(event) => measured('footer', event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
