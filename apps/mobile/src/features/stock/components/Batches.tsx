import { type ReactNode, useState } from 'react';

import { ListCard, Pill, Section } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { expiryText, stockLabel } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { BatchSheet } from './BatchSheet';

import type { ItemStock, StockedBatch } from '@bahi/core/stock';

function ExpiryPill({ expired, expiring }: StockedBatch): ReactNode {
  const t = useText();
  if (expired) return <Pill tone="bad" label={t('items.expired')} />;
  return expiring && <Pill tone="warning" label={t('items.filters.expiring')} />;
}

/** The batches of an item that hold stock. */
export function Batches({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const [editing, setEditing] = useState<StockedBatch | null>(null);
  const batches = stock.batches.filter((batch) => batch.qty !== 0);
  if (batches.length === 0) return null;

  function describe({ expiry, mrp }: StockedBatch): string {
    const expires = expiry && t('stock.expires', { expiry: expiryText(expiry) });
    const price = mrp !== null && `${t('items.fields.mrp')} ${formatRupees(mrp)}`;
    return dotted(expires, price);
  }

  return (
    <Section title={t('stock.batches')}>
      {batches.map((batch) => (
        <ListCard
          key={batch.id}
          leading={null}
          title={batch.code}
          subtitle={describe(batch)}
          value={stockLabel(t, stock.item, batch.qty)}
          trailing={<ExpiryPill {...batch} />}
          onPress={isOwner ? () => setEditing(batch) : undefined}
        />
      ))}
      {editing && <BatchSheet batch={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
