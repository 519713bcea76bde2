import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoCubeOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import {
  type Action,
  Button,
  type Column,
  EmptyState,
  NoMatch,
  Page,
  Pill,
  QueryTable,
  SearchBox,
  Segments,
  Strong,
} from '@/components';
import { SheetButtons } from '@/features/importing/components/SheetButtons';
import { useChoiceInAddress } from '@/navigation/useChoiceInAddress';
import { useBooksPages } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  expiryText,
  ITEM_FILTER_LABELS,
  ITEM_FILTERS,
  type ItemFilter,
  type ListedItem,
  listItems,
  priceText,
  stockLabel,
} from '@bahi/core/items';
import { formatPercent } from '@bahi/core/money';

import { ItemDialog } from '../components/ItemDialog';

function NameAndStanding({ item, level, expiring: [batch] }: ListedItem): ReactNode {
  const t = useText();
  return (
    <Group gap="2px 8px">
      <Strong>{item.name}</Strong>
      {level === null && <Pill tone="neutral" label={t('items.service')} />}
      {level === 'low' && <Pill tone="warning" label={t('items.filters.low')} />}
      {level === 'out' && <Pill tone="bad" label={t('items.filters.out')} />}
      {batch?.expired && <Pill tone="bad" label={t('items.expired')} />}
      {batch?.expired === false && (
        <Pill tone="warning" label={t('stock.expires', { expiry: expiryText(batch.expiry) })} />
      )}
    </Group>
  );
}

function NoItems({ filter, add }: { filter: ItemFilter; add: Action }): ReactNode {
  const t = useText();
  if (filter === 'all')
    return <EmptyState icon={IoCubeOutline} title={t('items.emptyTitle')} action={add} />;
  return (
    <EmptyState
      icon={IoCubeOutline}
      title={t('items.nothing.title')}
      message={t(`items.nothing.${filter}`)}
    />
  );
}

export function ItemsScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const [filter, setFilter] = useChoiceInAddress('filter', ITEM_FILTERS);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const items = useBooksPages(['items', filter, search], (books, page) =>
    listItems(books, { filter, search }, page),
  );
  const add = { icon: IoAdd, label: t('items.add'), onClick: () => setAdding(true) };

  const columns: Column<ListedItem>[] = [
    { title: t('reports.columns.item'), cell: (listed) => <NameAndStanding {...listed} /> },
    { title: t('reports.columns.hsn'), width: 100, cell: ({ item }) => item.hsn },
    {
      title: t('items.fields.gstRate'),
      numeric: true,
      width: 90,
      cell: ({ item }) => (item.apparel ? t('items.byPrice') : formatPercent(item.gstRate)),
    },
    {
      title: t('items.fields.purchasePrice'),
      numeric: true,
      width: 150,
      cell: ({ item }) => item.purchasePrice !== null && priceText(item, item.purchasePrice, t),
    },
    {
      title: t('items.fields.salePrice'),
      numeric: true,
      width: 150,
      cell: ({ item }) => priceText(item, item.salePrice, t),
    },
    {
      title: t('items.inStock'),
      numeric: true,
      width: 130,
      cell: ({ item, qty }) =>
        item.stocked && (
          <Strong tone={qty < 0 ? 'bad' : undefined}>{stockLabel(t, item, qty)}</Strong>
        ),
    },
  ];

  return (
    <Page
      title={t('common.tabs.items')}
      actions={
        <>
          <SheetButtons kind="items" />
          <Button {...add} />
        </>
      }
    >
      <Group gap="sm">
        <SearchBox placeholder={t('items.search')} value={search} onChange={setSearch} />
        <Segments
          options={ITEM_FILTERS.map((value) => ({ value, label: t(ITEM_FILTER_LABELS[value]) }))}
          value={filter}
          onChange={setFilter}
        />
      </Group>
      <QueryTable
        label={t('common.tabs.items')}
        query={items}
        keyOf={({ item }) => item.id}
        onOpen={({ item }) => navigate(`/item/${item.id}`)}
        columns={columns}
        empty={search ? <NoMatch /> : <NoItems filter={filter} add={add} />}
      />
      {adding && (
        <ItemDialog
          searched={items.data?.length === 0 ? search : ''}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
}
