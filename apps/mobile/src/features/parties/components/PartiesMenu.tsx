import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionSheet, IconButton, type MenuRowProps, OptionSheet } from '@/components';
import { useText } from '@/providers/text';
import { PARTY_ORDERS, type PartyOrder } from '@bahi/core/parties';

interface PartiesMenuProps {
  order: PartyOrder;
  onOrder: (order: PartyOrder) => void;
}

/** The owner's buttons at the head of the list. */
export function PartiesMenu({ order, onOrder }: PartiesMenuProps): ReactNode {
  const t = useText();
  const [sheet, setSheet] = useState<'sort' | 'more' | null>(null);
  const orders = PARTY_ORDERS.map((value) => ({ value, label: t(`parties.orders.${value}`) }));
  const actions: MenuRowProps[] = [
    {
      icon: 'alarm-outline',
      label: t('parties.collect.title'),
      onPress: () => router.push('/to-collect'),
    },
    {
      icon: 'document-attach-outline',
      label: t('parties.importOrExport'),
      onPress: () => router.push('/import?what=parties'),
    },
  ];

  return (
    <>
      <IconButton icon="swap-vertical" label={t('parties.sort')} onPress={() => setSheet('sort')} />
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setSheet('more')}
      />
      {sheet === 'sort' && (
        <OptionSheet
          title={t('parties.sort')}
          options={orders}
          value={order}
          onChange={onOrder}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'more' && (
        <ActionSheet
          title={t('common.tabs.parties')}
          actions={actions}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
