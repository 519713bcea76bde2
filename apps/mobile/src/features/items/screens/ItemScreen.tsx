import { Column, List, LoadedScreen, Screen, Text } from '@/components';
import { Batches } from '@/features/stock/components/Batches';
import { MovementCard } from '@/features/stock/components/MovementCard';
import { useItemStock, useMovements } from '@/features/stock/hooks/useStock';
import { useRouteId } from '@/navigation/useRouteId';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { space } from '@/theme';

import { ItemActions } from '../components/ItemActions';
import { ItemDetails } from '../components/ItemDetails';
import { StockSummary } from '../components/StockSummary';

import type { ItemStock } from '@bahi/core/stock';
import type { ReactNode } from 'react';

function StockAndHistory({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const movements = useMovements(stock.item.id);

  const header = (
    <Column>
      <StockSummary stock={stock} />
      <ItemDetails stock={stock} />
      <Batches stock={stock} />
      <Text role="heading" variant="strong" style={{ paddingTop: space.sm }}>
        {t('stock.movements')}
      </Text>
    </Column>
  );
  return (
    <List
      query={movements}
      header={header}
      keyOf={(movement) => movement.id}
      renderRow={(movement) => <MovementCard movement={movement} />}
      empty={
        <Text variant="small" tone="secondary">
          {t('stock.noMovements')}
        </Text>
      }
    />
  );
}

function ItemPage({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const { item, shelves } = stock;
  const hasStock = item.stocked || shelves.length > 0;

  return (
    <Screen
      title={item.name}
      subtitle={item.archived ? t('common.archived') : item.category}
      scroll={!hasStock}
      actions={isOwner && <ItemActions stock={stock} />}
    >
      {hasStock ? <StockAndHistory stock={stock} /> : <ItemDetails stock={stock} />}
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  const id = useRouteId();
  return (
    <LoadedScreen query={useItemStock(id)}>{(stock) => <ItemPage stock={stock} />}</LoadedScreen>
  );
}
