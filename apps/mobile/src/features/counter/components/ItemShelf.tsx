import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  BAR_TEXT_SCALE,
  Button,
  Column,
  EmptyState,
  Loaded,
  SearchBox,
  showError,
  Text,
  TextScaleLimit,
} from '@/components';
import { NewItemSheet } from '@/features/item-picker/components/NewItemSheet';
import { useItemSearch } from '@/features/item-picker/hooks/useItemSearch';
import { useServices } from '@/providers/services';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { nameOrBarcode, type Till } from '@bahi/core/counter';
import { findItemByBarcode } from '@bahi/core/items';

import { ItemGrid } from './ItemGrid';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

interface ItemShelfProps {
  till: Till;
  onItem: (item: Saved<Item>) => void;
  onUnlisted: (item: Item) => void;
}

function NoItems(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const catalogue = { label: t('items.addCatalogue'), onPress: () => router.push('/catalogue') };
  return (
    <EmptyState
      icon="basket-outline"
      title={t('items.emptyTitle')}
      message={t('counter.noItemsHint')}
      action={isOwner ? catalogue : undefined}
    />
  );
}

/** Kept short, so that its button stays clear of the keyboard and the pay bar on a small phone. */
function NoMatch({ onAdd }: { onAdd: () => void }): ReactNode {
  const t = useText();
  return (
    <Column style={{ paddingHorizontal: space.xs, paddingTop: space.md }}>
      <Text tone="secondary" align="center">
        {t('common.noMatch')}
      </Text>
      <Button variant="tinted" icon="add" label={t('items.add')} onPress={onAdd} />
    </Column>
  );
}

/** The search box and the grid of items. */
export function ItemShelf({ till, onItem, onUnlisted }: ItemShelfProps): ReactNode {
  const t = useText();
  const books = useBooks();
  const { haptics } = useServices();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState<string | null>(null);
  const items = useItemSearch(search);

  function pick(item: Saved<Item>): void {
    haptics.tick();
    setSearch('');
    onItem(item);
  }

  function addNew(typed: string): void {
    setSearch('');
    setAdding(typed);
  }

  /** A keyboard-type scanner types its code into the search box and presses Enter. */
  async function enter(typed: string): Promise<void> {
    const item = await findItemByBarcode(books, typed);
    if (item) return pick(item);
    if (nameOrBarcode(typed).barcode) haptics.buzz();
    Keyboard.dismiss();
  }

  return (
    <Column gap="xs" fill>
      <Column style={layout.gutter}>
        <TextScaleLimit value={BAR_TEXT_SCALE}>
          <SearchBox
            placeholder={t('items.search')}
            value={search}
            onChangeText={setSearch}
            submitBehavior="submit"
            onSubmitEditing={(event) => void enter(event.nativeEvent.text).catch(showError)}
          />
        </TextScaleLimit>
      </Column>
      <Loaded query={items}>
        {(rows) => (
          <ItemGrid
            till={till}
            items={rows}
            search={search}
            empty={search === '' ? <NoItems /> : <NoMatch onAdd={() => addNew(search)} />}
            onPick={pick}
            onEndReached={items.loadMore}
          />
        )}
      </Loaded>
      {adding !== null && (
        <NewItemSheet
          {...nameOrBarcode(adding)}
          onAdded={pick}
          onUnlisted={onUnlisted}
          onClose={() => setAdding(null)}
        />
      )}
    </Column>
  );
}
