import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/providers/services';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { summariseLowStock } from '@bahi/core/stock';

import { useAlertPermission } from './useAlertPermission';

/** Keeps the morning notification true to the open business's stock, and follows a tap on it. */
export function useLowStockAlert(): void {
  const t = useText();
  const books = useBooks();
  const isOwner = useIsOwner();
  const { dailyAlert, session } = useServices();
  const { granted = false } = useAlertPermission();
  const { data: low } = useQuery({
    queryKey: ['low-stock-summary'],
    queryFn: () => (isOwner ? summariseLowStock(books) : null),
    enabled: granted,
  });

  useEffect(() => {
    if (low === null) dailyAlert.cancel().catch(console.error);
    if (!low) return;

    const title = t('stock.alert.title', { count: low.count });
    const text = { channel: t('items.filters.low'), title, body: low.sample };
    dailyAlert.schedule(text).catch(console.error);
  }, [dailyAlert, low, t]);

  useEffect(() => dailyAlert.onOpen(() => router.navigate('/items?filter=low')), [dailyAlert]);

  useEffect(() => {
    // Android also unmounts the app when it is merely closed, and then the alert must stay.
    return () => {
      if (session.state.getState().stage !== 'open') dailyAlert.cancel().catch(console.error);
    };
  }, [dailyAlert, session]);
}
