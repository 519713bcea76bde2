import { router } from 'expo-router';

import { Divider, FigureRow, ListCard, Text } from '@/components';
import { useText } from '@/providers/text';
import {
  type ExpiringBatch,
  expiryText,
  type ListedItem,
  priceText,
  stockLabel,
  withSizeUnbroken,
} from '@bahi/core/items';
import { formatQuantity } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { StockPill } from './StockPill';

import type { ReactNode } from 'react';

export function ItemCard({ listed }: { listed: ListedItem }): ReactNode {
  const t = useText();
  const { item, qty, level, godowns, expiring } = listed;
  const onlyGodown = godowns.length === 1 && godowns[0]?.name;

  function batchLabel(batch: ExpiringBatch): string {
    const name = `${t('stock.batch')} ${batch.code}`;
    return batch.qty === qty ? name : `${name}: ${formatQuantity(batch.qty)}`;
  }

  return (
    <ListCard
      title={withSizeUnbroken(item.name)}
      subtitle={dotted(priceText(item, item.salePrice, t), onlyGodown)}
      value={item.stocked ? stockLabel(t, item, qty) : undefined}
      valueTone={qty < 0 ? 'bad' : undefined}
      trailing={<StockPill level={level} />}
      onPress={() => router.push(`/item/${item.id}`)}
    >
      {(godowns.length > 1 || expiring.length > 0) && <Divider />}
      {godowns.length > 1 && (
        <Text variant="small" tone="secondary">
          {dotted(...godowns.map((godown) => `${godown.name}: ${formatQuantity(godown.qty)}`))}
        </Text>
      )}
      {expiring.map((batch) => (
        <FigureRow
          key={batch.id}
          label={batchLabel(batch)}
          value={
            batch.expired
              ? t('items.expired')
              : t('stock.expires', { expiry: expiryText(batch.expiry) })
          }
          tone={batch.expired ? 'bad' : 'warning'}
        />
      ))}
    </ListCard>
  );
}
