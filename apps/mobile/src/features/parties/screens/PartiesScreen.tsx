import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  EmptyState,
  IconButton,
  List,
  type Option,
  Screen,
  SearchBox,
  Segments,
} from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { PARTY_TYPES, type PartyFilter, type PartyOrder, type PartyType } from '@bahi/core/parties';

import { PartiesMenu } from '../components/PartiesMenu';
import { PartyCard } from '../components/PartyCard';
import { PartyTotals } from '../components/PartyTotals';
import { useHasArchivedParties, useParties } from '../hooks/useParties';

type Shown = 'all' | PartyType | 'archived';

const FILTERS: Record<Shown, PartyFilter> = {
  all: {},
  customer: { type: 'customer' },
  supplier: { type: 'supplier' },
  archived: { archived: true },
};

export function PartiesScreen(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const hasArchived = useHasArchivedParties();
  const [shown, setShown] = useState<Shown>('all');
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<PartyOrder>(isOwner ? 'recent' : 'name');
  const parties = useParties({ ...FILTERS[shown], search, order });

  const options: Option<Shown>[] = [
    { value: 'all', label: t('common.all') },
    ...PARTY_TYPES.map((value) => ({ value, label: t(`parties.lists.${value}`) })),
  ];
  if (isOwner && (hasArchived || shown === 'archived')) {
    options.push({ value: 'archived', label: t('common.archived') });
  }

  const type = isOwner && shown === 'supplier' ? 'supplier' : 'customer';
  const add = {
    label: t(`parties.add.${type}`),
    onPress: () => router.push(`/edit-party?type=${type}`),
  };

  return (
    <Screen
      title={t('common.tabs.parties')}
      exit="none"
      scroll={false}
      actions={
        <>
          {isOwner && <PartiesMenu order={order} onOrder={setOrder} />}
          <IconButton icon="add" tone="brand" {...add} />
        </>
      }
      top={
        <>
          <SearchBox placeholder={t('parties.search')} value={search} onChangeText={setSearch} />
          <Segments options={options} value={shown} onChange={setShown} />
        </>
      }
    >
      <List
        query={parties}
        keyOf={(party) => party.id}
        renderRow={(party) => <PartyCard party={party} />}
        filtered={search !== '' || shown === 'archived'}
        header={isOwner && search === '' ? <PartyTotals /> : undefined}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('parties.empty')}
            message={t('parties.emptyHint')}
            action={add}
          />
        }
      />
    </Screen>
  );
}
