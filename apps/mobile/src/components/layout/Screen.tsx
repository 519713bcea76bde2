import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, space, useTheme } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { useBottomBar } from '../feedback/bottom-bars';
import { BAR_TEXT_SCALE, TextScaleLimit } from '../Text';

export interface ScreenProps extends Partial<HeaderProps> {
  /** Stays put under the header, such as a search box and filters. */
  top?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, scrolling content and a footer. */
export function Screen({
  title,
  top,
  footer,
  scroll = true,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [lastFooterHeight, setFooterHeight] = useState(0);

  // The tab bar already keeps its screens clear of the home bar.
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const footerHeight = footer ? lastFooterHeight : 0;
  useBottomBar(isFocused ? tabBarHeight + Math.max(footerHeight, bottomInset) : 0);

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottomInset,
  };
  const footerLook = {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    paddingBottom: bottomInset + space.md,
  };

  return (
    <View style={[layout.fill, safeArea, { backgroundColor: colors.page }]}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {title !== undefined && <Header title={title} {...header} />}
        {top && <View style={styles.top}>{top}</View>}
      </TextScaleLimit>
      {scroll ? (
        <KeyboardAwareScrollView
          style={layout.fill}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, footerLook]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <TextScaleLimit value={BAR_TEXT_SCALE}>{footer}</TextScaleLimit>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, gap: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
