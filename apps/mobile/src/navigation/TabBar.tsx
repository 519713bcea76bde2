import { router } from 'expo-router';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { BAR_TEXT_SCALE, Icon, type IconName, Tappable, Text } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, radius, space, useTheme } from '@/theme';

/** Four tabs around a raised "+". On a wide screen they stand in a column at the side. */
export function TabBar({
  state,
  navigation,
  insets,
  sidebar,
}: BottomTabBarProps & { sidebar: boolean }): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const isOwner = useIsOwner();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function tab(route: string, label: string, icon: IconName, activeIcon: IconName): ReactNode {
    const active = state.routes[state.index]?.name === route;
    const tone = active ? 'brand' : 'secondary';
    return (
      <Tappable
        key={route}
        role="tab"
        aria-label={label}
        aria-selected={active}
        onPress={() => navigation.navigate(route)}
        style={[styles.tab, layout.centre, !sidebar && layout.fill]}
      >
        <Icon name={active ? activeIcon : icon} tone={tone} size={24} />
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {label}
        </Text>
      </Tappable>
    );
  }

  const firstTabs = [
    tab('index', t('common.tabs.home'), 'home-outline', 'home'),
    tab('parties', t('common.tabs.parties'), 'people-outline', 'people'),
  ];
  const lastTabs = [
    tab('items', t('common.tabs.items'), 'cube-outline', 'cube'),
    tab('books', t(isOwner ? 'common.tabs.books' : 'common.tabs.bills'), 'book-outline', 'book'),
  ];

  const shape = sidebar
    ? [styles.sidebar, { paddingTop: insets.top + space.lg }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[shape, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      {firstTabs}
      <Tappable
        aria-label={t('common.tabs.newSale')}
        onPress={() => router.push('/edit-document?kind=invoice')}
        style={[
          styles.plus,
          layout.centre,
          sidebar ? styles.level : styles.raised,
          { backgroundColor: colors.brand, borderColor: colors.card },
        ]}
      >
        <Icon name="add" tone="onFill" size={30} />
      </Tappable>
      {lastTabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  sidebar: { width: 104, gap: space.lg, borderRightWidth: 1 },
  tab: { minHeight: 60 },
  plus: { width: 64, height: 64, borderRadius: radius.round, borderWidth: space.xs },
  raised: { marginTop: -space.lg },
  level: { alignSelf: 'center' },
});
