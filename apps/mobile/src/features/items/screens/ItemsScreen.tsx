import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { Chip, IconButton, List, Row, Screen, SearchBox, Segments } from '@/components';
import { ScanCodeSheet } from '@/features/item-picker/components/ScanCodeSheet';
import { LowStockActions } from '@/features/stock/components/LowStockActions';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  EXPIRING_WITHIN_DAYS,
  EXPIRY_WINDOWS,
  ITEM_FILTER_LABELS,
  ITEM_FILTERS,
} from '@bahi/core/items';

import { ItemCard } from '../components/ItemCard';
import { ItemsMenu } from '../components/ItemsMenu';
import { NoItems } from '../components/NoItems';
import { useItemFilters, useItems } from '../hooks/useItems';

const filterParam = z.enum(ITEM_FILTERS).catch('all');

export function ItemsScreen(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const filter = filterParam.parse(useLocalSearchParams().filter);
  const [search, setSearch] = useState('');
  const [withinDays, setWithinDays] = useState(EXPIRING_WITHIN_DAYS);
  const [sheet, setSheet] = useState<'menu' | 'scan' | null>(null);
  const filters = useItemFilters(filter);
  const items = useItems({ search, filter, withinDays });
  const offersReorder = isOwner && filter === 'low' && search === '' && !!items.data?.length;

  const actions = (
    <>
      <IconButton icon="barcode-outline" label={t('items.scan')} onPress={() => setSheet('scan')} />
      {isOwner && (
        <>
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.more')}
            onPress={() => setSheet('menu')}
          />
          <IconButton
            icon="add"
            tone="brand"
            label={t('items.add')}
            onPress={() => router.push('/edit-item')}
          />
        </>
      )}
    </>
  );

  const top = (
    <>
      <SearchBox placeholder={t('items.search')} value={search} onChangeText={setSearch} />
      <Segments
        options={filters.map((value) => ({ value, label: t(ITEM_FILTER_LABELS[value]) }))}
        value={filter}
        onChange={(filter) => router.setParams({ filter })}
      />
      {filter === 'expiring' && (
        <Row gap="sm" wrap style={{ rowGap: 0 }}>
          {EXPIRY_WINDOWS.map((days) => (
            <Chip
              key={days}
              label={t('items.withinDays', { days })}
              selected={days === withinDays}
              onPress={() => setWithinDays(days)}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Screen title={t('common.tabs.items')} exit="none" scroll={false} actions={actions} top={top}>
      <List
        query={items}
        keyOf={({ item }) => item.id}
        renderRow={(listed) => <ItemCard listed={listed} />}
        header={offersReorder ? <LowStockActions /> : undefined}
        filtered={search !== ''}
        empty={<NoItems filter={filter} />}
      />
      {sheet === 'menu' && <ItemsMenu onClose={() => setSheet(null)} />}
      {sheet === 'scan' && <ScanCodeSheet onCode={setSearch} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
