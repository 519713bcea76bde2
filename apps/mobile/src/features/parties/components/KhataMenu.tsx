import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ActionSheet, IconButton, type MenuRowProps } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';
import { setPartyArchived, USUAL_TRADE } from '@bahi/core/parties';

import { StatementSheet } from './StatementSheet';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

function useKhataActions({ id, type, phone, archived }: Saved<Party>): MenuRowProps[] {
  const t = useText();
  const { contacts } = useServices();
  const setArchived = useBooksAction(setPartyArchived);
  const { bill, payment, refund } = USUAL_TRADE[type];

  const call: MenuRowProps = {
    icon: 'call-outline',
    label: t('parties.call'),
    onPress: () => contacts.call(phone),
  };
  return [
    ...(phone ? [call] : []),
    {
      icon: 'receipt-outline',
      label: t('parties.newBill'),
      onPress: () => router.push(`/edit-document?kind=${bill}&partyId=${id}`),
    },
    {
      icon: 'cash-outline',
      label: t(`payments.title.${payment}`),
      onPress: () => router.push(`/edit-payment?direction=${payment}&partyId=${id}`),
    },
    {
      icon: 'arrow-undo-outline',
      label: t('payments.refund'),
      onPress: () => router.push(`/edit-payment?direction=${refund}&partyId=${id}`),
    },
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => router.push(`/edit-party?id=${id}`),
    },
    {
      icon: 'archive-outline',
      label: t(archived ? 'common.unarchive' : 'common.archive'),
      onPress: () => setArchived(id, !archived),
    },
  ];
}

export function KhataMenu({ party }: { party: Saved<Party> }): ReactNode {
  const t = useText();
  const actions = useKhataActions(party);
  const [sheet, setSheet] = useState<'statement' | 'more' | null>(null);

  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('parties.statement.title')}
        onPress={() => setSheet('statement')}
      />
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setSheet('more')}
      />
      {sheet === 'statement' && <StatementSheet party={party} onClose={() => setSheet(null)} />}
      {sheet === 'more' && (
        <ActionSheet title={party.name} actions={actions} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
