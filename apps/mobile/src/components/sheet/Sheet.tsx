import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/providers/text';
import { layout, space, useTheme } from '@/theme';

import { Backdrop, Background, Handle, HANDLE_HEIGHT } from './frame';
import { useIsTopSheet } from './SheetHost';
import { SheetScroll } from './SheetScroll';
import { useBottomBar } from '../feedback/bottom-bars';
import { CrashGuard } from '../feedback/CrashGuard';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Stacks';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { BAR_TEXT_SCALE, Text, TextScaleLimit } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from '../useBackButton';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** A last question when the person closes it. False keeps it open. */
  beforeClose?: () => Promise<boolean>;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. The sheet is then as tall as it can be. */
  scroll?: boolean;
  children: ReactNode;
}

const TOAST_ROOM = 88;

/** The library's spring on iOS is slow to come to rest, and its backdrop takes every tap till then. */
const SLIDE = { duration: 200 };

/**
 * A bottom sheet, open for as long as it is rendered. Its content is drawn through a portal, one
 * render late, so the state of a text input must live inside the content or in a form.
 */
export function Sheet({
  title,
  onClose,
  beforeClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });
  const [firstTitle] = useState(title);
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef<BottomSheetModal>(null);
  const isOnTop = useIsTopSheet();

  useBackButton(close);
  useAnnouncement(firstTitle);
  useEffect(() => {
    Keyboard.dismiss();
    presented.current = modal.current;
    presented.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  function measured(part: keyof typeof heights, height: number): void {
    setHeights((known) => ({ ...known, [part]: height }));
  }

  /** It then slides out, and must neither take a second tap nor close its successor. */
  function wasTakenAway(): boolean {
    return modal.current === null;
  }

  async function close(): Promise<boolean> {
    const agreed = !beforeClose || (await beforeClose());
    if (agreed) onClose();
    return agreed;
  }

  /** A swipe, or a tap outside, has already slid it away. */
  async function dismissed(): Promise<void> {
    if (!wasTakenAway() && !(await close())) modal.current?.present();
  }

  function cameToRest(): void {
    // The library goes on opening a sheet that was taken away before it had begun to move.
    if (wasTakenAway()) presented.current?.close();
  }

  const bottom = Math.max(insets.bottom, keyboardHeight);
  const tallest = window.height - insets.top - space.xl;
  const wanted = HANDLE_HEIGHT + heights.header + heights.content + heights.footer + bottom;
  const height = scroll ? Math.min(wanted, tallest) : tallest;
  const rule = height === tallest ? colors.divider : colors.card;

  const toastFitsAbove = height + TOAST_ROOM <= tallest;
  useBottomBar((toastFitsAbove ? height : heights.footer + bottom) - keyboardHeight);

  return (
    <BottomSheetModal
      ref={modal}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      onChange={cameToRest}
      onDismiss={dismissed}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <View
        collapsable={false}
        aria-hidden={!isOnTop}
        style={[layout.fill, { paddingBottom: bottom }]}
        onStartShouldSetResponderCapture={wasTakenAway}
        onAccessibilityEscape={close}
      >
        <Row
          style={styles.header}
          onLayout={(event) => measured('header', event.nativeEvent.layout.height)}
        >
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={layout.fill}
          >
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={close} />
        </Row>
        <CrashGuard inSheet>
          {scroll ? (
            <SheetScroll
              style={styles.content}
              onLayout={(event) => measured('content', event.nativeEvent.layout.height)}
            >
              {children}
            </SheetScroll>
          ) : (
            <View style={layout.fill}>{children}</View>
          )}
          <View
            style={!!footer && [styles.content, styles.footer, { borderColor: rule }]}
            onLayout={(event) => measured('footer', event.nativeEvent.layout.height)}
          >
            <TextScaleLimit value={BAR_TEXT_SCALE}>{footer}</TextScaleLimit>
          </View>
        </CrashGuard>
      </View>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  footer: { paddingTop: space.sm, borderTopWidth: 1 },
});
