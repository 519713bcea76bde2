import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Card, LongList, Text } from '@/components';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';
import { isLoose, type Till } from '@bahi/core/counter';
import { priceUnit, withSizeUnbroken } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';
import { unitLabel } from '@bahi/i18n';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';
import type { FlashListRef } from '@shopify/flash-list';

/** The least width of a tile at the usual text size. */
const TILE_WIDTH = 116;

interface TileProps {
  till: Till;
  item: Saved<Item>;
  onPick: (item: Saved<Item>) => void;
}

function Tile({ till, item, onPick }: TileProps): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const inCart = useStore(till.state, ({ cart }) =>
    cart.lines.some((line) => line.itemId === item.id),
  );
  const { unit } = priceUnit(item);
  const chosen = { backgroundColor: colors.tint.brand, borderColor: colors.brand };

  return (
    <Card selected={inCart} onPress={() => onPick(item)} style={[styles.tile, inCart && chosen]}>
      <Text variant="small" numberOfLines={3}>
        {withSizeUnbroken(item.name)}
      </Text>
      {item.salePrice === null ? (
        <Text variant="label" tone="secondary">
          {t('items.noPrice')}
        </Text>
      ) : (
        <Text variant="smallStrong" tone="brand">
          {formatRupees(item.salePrice)}
          {isLoose(unit) && (
            <Text variant="label" tone="secondary">
              {` / ${unitLabel(t, unit)}`}
            </Text>
          )}
        </Text>
      )}
    </Card>
  );
}

interface ItemGridProps extends Omit<TileProps, 'item'> {
  items: readonly Saved<Item>[];
  /** What found them. */
  search: string;
  empty: ReactElement;
  onEndReached: () => void;
}

export function ItemGrid({
  items,
  search,
  empty,
  onEndReached,
  ...tile
}: ItemGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Saved<Item>>>(null);
  const cartId = useStore(tile.till.state, ({ cart }) => cart.id);

  // Each search and each customer starts from the top.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search, cartId]);

  return (
    <LongList
      ref={list}
      data={items}
      numColumns={Math.max(2, Math.floor(width / (TILE_WIDTH * fontScale)))}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <Tile item={item} {...tile} />}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.grid}
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.md, paddingBottom: space.sm },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    margin: space.xs,
    padding: space.sm,
    gap: 0,
    borderRadius: radius.control,
    justifyContent: 'space-between',
  },
});
