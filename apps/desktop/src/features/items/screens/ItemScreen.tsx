import { Text } from '@mantine/core';
import { IoCubeOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import {
  Card,
  type Column,
  EmptyState,
  FigureRow,
  HeroCard,
  LoadedPage,
  Notice,
  Page,
  QueryTable,
  Split,
  Strong,
} from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { useOpenRecord } from '@/navigation/useOpenRecord';
import { useBooksPages, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { expiryText, itemFacts, packsText, stockLabel } from '@bahi/core/items';
import { formatQuantity } from '@bahi/core/money';
import {
  changeText,
  getItemStock,
  type ItemStock,
  listMovements,
  type Movement,
  movementTitle,
} from '@bahi/core/stock';
import { dotted } from '@bahi/core/text';

import { ItemActions } from '../components/ItemActions';

import type { ReactNode } from 'react';

function Summary({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const chargesGst = useBusiness().data?.scheme === 'regular';
  const { item, qty, level, godowns } = stock;
  const batches = stock.batches.filter((batch) => batch.qty !== 0);

  return (
    <>
      {item.stocked && (
        <HeroCard
          label={t('items.inStock')}
          value={stockLabel(t, item, qty)}
          hint={packsText(t, item, qty) ?? undefined}
        />
      )}
      {level === 'low' && <Notice tone="warning" message={t('items.filters.low')} />}
      <Card>
        {itemFacts(stock, chargesGst, t).map((fact) => (
          <FigureRow key={fact.label} {...fact} />
        ))}
      </Card>
      {godowns.length > 1 && (
        <Card title={t('stock.godowns.title')}>
          {godowns.map((godown) => (
            <FigureRow
              key={godown.id}
              label={godown.name}
              value={stockLabel(t, item, godown.qty)}
            />
          ))}
        </Card>
      )}
      {batches.length > 0 && (
        <Card title={t('stock.batches')}>
          {batches.map((batch) => (
            <FigureRow
              key={batch.id}
              label={dotted(
                batch.code,
                expiryText(batch.expiry),
                batch.expired && t('items.expired'),
              )}
              value={stockLabel(t, item, batch.qty)}
              tone={batch.expired ? 'bad' : undefined}
            />
          ))}
        </Card>
      )}
    </>
  );
}

function quantityOf({ change, moved }: Movement): ReactNode {
  if (change === 0) return formatQuantity(moved);
  return <Strong tone={change > 0 ? 'good' : 'bad'}>{changeText(change)}</Strong>;
}

function Movements({ itemId }: { itemId: string }): ReactNode {
  const t = useText();
  const opener = useOpenRecord();
  const movements = useBooksPages(['movements', itemId], (books, page) =>
    listMovements(books, itemId, page),
  );

  const columns: Column<Movement>[] = [
    { title: t('common.date'), width: 110, cell: (row) => formatDay(row.date) },
    {
      title: t('stock.movements'),
      cell: (row) => (
        <>
          {movementTitle(row, t)} {row.number}
          <Text size="xs" c="dimmed">
            {row.partyName}
          </Text>
        </>
      ),
    },
    { title: t('common.quantity'), numeric: true, cell: quantityOf },
    { title: t('items.inStock'), numeric: true, cell: (row) => formatQuantity(row.balance) },
  ];

  return (
    <QueryTable
      {...opener}
      label={t('stock.movements')}
      query={movements}
      keyOf={(row) => row.id}
      columns={columns}
      empty={
        <EmptyState
          icon={IoCubeOutline}
          title={t('stock.movements')}
          message={t('stock.noMovements')}
        />
      }
    />
  );
}

export function ItemScreen(): ReactNode {
  const t = useText();
  const { id = '' } = useParams();
  const query = useBooksQuery(['itemStock', id], (books) => getItemStock(books, id));

  return (
    <LoadedPage query={query}>
      {(stock) => (
        <Page
          title={stock.item.name}
          subtitle={stock.item.archived ? t('common.archived') : stock.item.category}
          back="/items"
          actions={<ItemActions stock={stock} />}
        >
          <Split aside={<Summary stock={stock} />}>
            <Movements itemId={id} />
          </Split>
        </Page>
      )}
    </LoadedPage>
  );
}
