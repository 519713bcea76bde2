import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionSheet, confirm, IconButton, type MenuRowProps, showToast } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { stockLabel, updateItem } from '@bahi/core/items';

import type { ItemStock } from '@bahi/core/stock';

/** The owner's buttons at the head of an item's page. */
export function ItemActions({ stock: { item, qty } }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const update = useBooksAction(updateItem);
  const [open, setOpen] = useState(false);

  function confirmWithStock(): Promise<boolean> {
    return confirm({
      title: t('items.archive.title', { name: item.name }),
      message: t('items.archive.message', { stock: stockLabel(t, item, qty) }),
      confirmLabel: t('common.archive'),
    });
  }

  async function setArchived(archived: boolean): Promise<void> {
    if (archived && qty > 0 && !(await confirmWithStock())) return;
    await update(item.id, { archived });
    showToast(t('common.saved'));
  }

  const addOpening: MenuRowProps = {
    icon: 'cube-outline',
    label: t('stock.actions.opening'),
    onPress: () => router.push(`/change-stock?itemId=${item.id}&kind=opening`),
  };
  const actions: MenuRowProps[] = [
    ...(item.stocked ? [addOpening] : []),
    {
      icon: 'pricetags-outline',
      label: t('items.printLabels'),
      onPress: () => router.push(`/labels?itemId=${item.id}`),
    },
    {
      icon: 'archive-outline',
      label: t(item.archived ? 'common.unarchive' : 'common.archive'),
      onPress: () => setArchived(!item.archived),
    },
  ];

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/edit-item?id=${item.id}`)}
      />
      <IconButton icon="ellipsis-vertical" label={t('common.more')} onPress={() => setOpen(true)} />
      {open && <ActionSheet title={item.name} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}
