import { Button, Column, Notice, showToast } from '@/components';
import { BillCard } from '@/features/documents/components/BillCard';
import { useBills } from '@/features/documents/hooks/useBills';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { draftPurchaseOrders } from '@bahi/core/stock';

import { useAlertPermission } from '../hooks/useAlertPermission';

import type { ReactNode } from 'react';

export function LowStockActions(): ReactNode {
  const t = useText();
  const draftOrders = useBooksAction(draftPurchaseOrders);
  const drafts = useBills({ search: '', kinds: ['purchaseOrder'], filter: 'draft' }).data ?? [];
  const { granted, ask } = useAlertPermission();

  async function reorder(): Promise<void> {
    const count = (await draftOrders()).length;
    showToast(count > 0 ? t('stock.reorder.drafted', { count }) : t('stock.reorder.allOnOrder'));
  }

  return (
    <Column gap="sm">
      {granted === false && (
        <Notice icon="notifications-outline" message={t('stock.alert.offer')} onPress={ask} />
      )}
      <Button icon="cart-outline" label={t('stock.reorder.action')} onPress={reorder} />
      {drafts.map((draft) => (
        <BillCard key={draft.id} bill={draft} />
      ))}
    </Column>
  );
}
