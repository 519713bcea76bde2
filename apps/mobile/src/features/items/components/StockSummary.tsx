import { router } from 'expo-router';

import { Button, Card, Column, FigureRow, HeroCard, Notice, Row } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { packsText, stockLabel } from '@bahi/core/items';

import type { ItemStock, StockChange } from '@bahi/core/stock';
import type { ReactNode } from 'react';

/** How much of an item there is and where, with the owner's ways to put that right. */
export function StockSummary({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const { item, qty, level, godowns } = stock;
  const changes: StockChange['kind'][] = ['count', 'writeOff'];
  if (godowns.length > 1) changes.push('transfer');

  return (
    <>
      <HeroCard
        label={t('items.inStock')}
        value={stockLabel(t, item, qty)}
        caption={packsText(t, item, qty) ?? undefined}
      />
      {level === 'low' && (
        <Notice tone="warning" icon="alert-circle-outline" message={t('items.filters.low')} />
      )}
      {isOwner && (
        <Row gap="sm" wrap>
          {changes.map((kind) => (
            <Column key={kind} style={{ flexGrow: 1 }}>
              <Button
                variant="tinted"
                label={t(`stock.actions.${kind}`)}
                onPress={() => router.push(`/change-stock?itemId=${item.id}&kind=${kind}`)}
              />
            </Column>
          ))}
        </Row>
      )}
      {godowns.length > 1 && (
        <Card>
          {godowns.map((godown) => (
            <FigureRow
              key={godown.id}
              label={godown.name}
              value={stockLabel(t, item, godown.qty)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
