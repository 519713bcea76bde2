import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoPeopleOutline, IoSwapVertical } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import {
  Button,
  type Column,
  EmptyState,
  NoMatch,
  Page,
  QueryTable,
  SearchBox,
  Segments,
  Select,
  Strong,
} from '@/components';
import { SheetButtons } from '@/features/importing/components/SheetButtons';
import { useChoiceInAddress } from '@/navigation/useChoiceInAddress';
import { useBooksPages, useBooksQuery } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { partyTotals } from '@bahi/core/business';
import { daysBetween } from '@bahi/core/dates';
import { formatMoney } from '@bahi/core/money';
import {
  BALANCE_SIDES,
  BALANCE_TONES,
  listParties,
  PARTY_ORDERS,
  PARTY_TYPES,
  type PartyRow,
  sideOfBalance,
} from '@bahi/core/parties';
import { formatPhone } from '@bahi/core/text';

import { PartyDialog } from '../components/PartyDialog';

export function PartiesScreen(): ReactNode {
  const t = useText();
  const today = useToday();
  const navigate = useNavigate();
  const [shown, setShown] = useChoiceInAddress('filter', ['all', ...PARTY_TYPES, 'archived']);
  const [order, setOrder] = useChoiceInAddress('order', PARTY_ORDERS);
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);

  const filter = {
    type: PARTY_TYPES.find((type) => type === shown),
    archived: shown === 'archived',
    search,
    order,
  };
  const parties = useBooksPages(['parties', filter], (books, page) =>
    listParties(books, filter, page),
  );
  const totals = useBooksQuery(['partyTotals'], partyTotals).data;

  const listsAll = shown === 'all' && search === '';
  const newType = filter.type ?? 'customer';
  const add = { icon: IoAdd, label: t(`parties.add.${newType}`), onClick: () => setAdding(true) };
  const openKhata = ({ id }: { id: string }): unknown => navigate(`/party/${id}`);

  function ageOfDue({ dueSince }: PartyRow): ReactNode {
    const count = daysBetween(dueSince ?? today, today);
    return count > 0 && t('parties.dueForDays', { count });
  }

  const balanceColumns = BALANCE_SIDES.map((side): Column<PartyRow> => ({
    title: t(`common.${side}`),
    numeric: true,
    width: '13%',
    cell: ({ balance }) =>
      balance !== 0 &&
      sideOfBalance(balance) === side && (
        <Strong tone={BALANCE_TONES[side]}>{formatMoney(Math.abs(balance))}</Strong>
      ),
    total: listsAll && totals && formatMoney(totals[side]),
  }));

  return (
    <Page
      title={t('common.tabs.parties')}
      actions={
        <>
          <SheetButtons kind="parties" />
          <Button {...add} />
        </>
      }
    >
      <Group gap="sm">
        <SearchBox placeholder={t('parties.search')} value={search} onChange={setSearch} />
        <Segments
          options={[
            { value: 'all', label: t('common.all') },
            ...PARTY_TYPES.map((value) => ({ value, label: t(`parties.lists.${value}`) })),
            { value: 'archived', label: t('common.archived') },
          ]}
          value={shown}
          onChange={setShown}
        />
        <Select
          ml="auto"
          w={200}
          aria-label={t('parties.sort')}
          searchable={false}
          leftSection={<IoSwapVertical aria-hidden />}
          options={PARTY_ORDERS.map((value) => ({ value, label: t(`parties.orders.${value}`) }))}
          value={order}
          onChange={setOrder}
        />
      </Group>
      <QueryTable
        label={t('common.tabs.parties')}
        query={parties}
        keyOf={(party) => party.id}
        onOpen={openKhata}
        columns={[
          {
            title: t('common.name'),
            width: '24%',
            cell: (party) => <Strong>{party.name}</Strong>,
            total: listsAll && t('common.total'),
          },
          { title: t('common.phone'), cell: (party) => formatPhone(party.phone) },
          {
            title: t('reports.columns.type'),
            cell: (party) => t(`parties.types.${party.type}`),
          },
          { title: t('parties.orders.age'), cell: ageOfDue },
          ...balanceColumns,
        ]}
        empty={
          search ? (
            <NoMatch />
          ) : (
            <EmptyState
              icon={IoPeopleOutline}
              title={t('parties.empty')}
              {...(!filter.archived && { message: t('parties.emptyHint'), action: add })}
            />
          )
        }
      />
      {adding && (
        <PartyDialog type={newType} onSaved={openKhata} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
}
