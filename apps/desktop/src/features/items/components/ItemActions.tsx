import { type ReactNode, useState } from 'react';
import { IoArchiveOutline, IoCreateOutline, IoCubeOutline } from 'react-icons/io5';

import { Button, confirm, MoreMenu } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { stockLabel, updateItem } from '@bahi/core/items';

import { ChangeStockDialog } from './ChangeStockDialog';
import { ItemDialog } from './ItemDialog';

import type { ItemStock, StockChange } from '@bahi/core/stock';

export function ItemActions({ stock }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const update = useBooksAction(updateItem);
  const [editing, setEditing] = useState(false);
  const [change, setChange] = useState<StockChange['kind'] | null>(null);
  const { item, qty, godowns } = stock;

  const changes: StockChange['kind'][] = ['count', 'writeOff'];
  if (godowns.length > 1) changes.push('transfer');

  async function toggleArchived(): Promise<void> {
    const question = {
      title: t('items.archive.title', { name: item.name }),
      message: t('items.archive.message', { stock: stockLabel(t, item, qty) }),
      confirmLabel: t('common.archive'),
    };
    if (item.archived || qty <= 0 || (await confirm(question)))
      await update(item.id, { archived: !item.archived });
  }

  return (
    <>
      {item.stocked &&
        changes.map((kind) => (
          <Button
            key={kind}
            variant="default"
            label={t(`stock.actions.${kind}`)}
            onClick={() => setChange(kind)}
          />
        ))}
      <Button icon={IoCreateOutline} label={t('common.edit')} onClick={() => setEditing(true)} />
      <MoreMenu
        actions={[
          item.stocked && {
            icon: IoCubeOutline,
            label: t('stock.actions.opening'),
            onClick: () => setChange('opening'),
          },
          {
            icon: IoArchiveOutline,
            label: t(item.archived ? 'common.unarchive' : 'common.archive'),
            onClick: toggleArchived,
          },
        ]}
      />
      {editing && <ItemDialog id={item.id} onClose={() => setEditing(false)} />}
      {change && <ChangeStockDialog kind={change} stock={stock} onClose={() => setChange(null)} />}
    </>
  );
}
