import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '@/providers/text';
import { layout, space, useTheme } from '@/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useBackButton } from '../useBackButton';
import { SheetScroll } from './SheetScroll';
import { Row } from './Stacks';
import { useKeyboardHeight } from './useKeyboardHeight';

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

/** The library's spring on iOS is slow to come to rest, and its backdrop takes every tap till then. */
const SLIDE = { duration: 200 };

/** VoiceOver skips only the siblings of a modal view, so this must be the sheet's outermost one. */
function Layer({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.layer]}>
      {children}
    </View>
  );
}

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
  const keyboardHeight = useKeyboardHeight();
  const [heights, setHeights] = useState({ header: 0, content: 0, footer: 0 });
  const modal = useRef<BottomSheetModal>(null);
  const presented = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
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

  function dismissed(): void {
    if (!wasTakenAway()) onClose();
  }

  function cameToRest(): void {
    // The library goes on opening a sheet that was taken away before it had begun to move.
    if (wasTakenAway()) presented.current?.close();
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
      animationConfigs={SLIDE}
      onChange={cameToRest}
      onDismiss={dismissed}
      containerComponent={Layer}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.card }}
      handleIndicatorStyle={{ backgroundColor: colors.border }}
    >
      <View
        style={[layout.fill, { paddingBottom: bottom }]}
        onStartShouldSetResponderCapture={wasTakenAway}
        onAccessibilityEscape={onClose}
      >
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
  layer: { pointerEvents: 'box-none' },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.xs },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});
