import { IoBookOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { type Column, EmptyState, LoadedPage, Page, QueryTable, Strong } from '@/components';
import { useOpenRecord } from '@/navigation/useOpenRecord';
import { useBooksPages, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatMoney } from '@bahi/core/money';
import {
  type BookRow,
  entryHeading,
  entryRemarks,
  getStanding,
  readKhata,
  sideOfBalance,
  type Standing,
} from '@bahi/core/parties';
import { dotted, formatPhone } from '@bahi/core/text';

import { KhataActions } from '../components/KhataActions';
import { StandingCard } from '../components/StandingCard';

import type { ReactNode } from 'react';

function Khata({ standing }: { standing: Standing }): ReactNode {
  const t = useText();
  const opener = useOpenRecord();
  const { party } = standing;
  const rows = useBooksPages(['khata', party.id], (books, page) =>
    readKhata(books, party.id, page),
  );
  const facts = [t(`parties.types.${party.type}`), formatPhone(party.phone), party.gstin];

  function balanceAfter({ balance }: BookRow): string {
    if (balance === 0) return t('parties.settled');
    return t(`parties.balanceAfter.${sideOfBalance(balance)}`, {
      amount: formatMoney(Math.abs(balance)),
    });
  }

  const columns: Column<BookRow>[] = [
    { title: t('common.date'), width: 120, cell: (row) => formatDay(row.date) },
    { title: t('parties.statement.details'), cell: (row) => entryHeading(row, t) },
    { title: t('common.note'), cell: (row) => dotted(...entryRemarks(row, t)) },
    {
      title: t('parties.gave'),
      numeric: true,
      cell: ({ debit }) => debit > 0 && <Strong tone="bad">{formatMoney(debit)}</Strong>,
    },
    {
      title: t('parties.got'),
      numeric: true,
      cell: ({ credit }) => credit > 0 && <Strong tone="good">{formatMoney(credit)}</Strong>,
    },
    { title: t('parties.balance'), numeric: true, cell: balanceAfter },
  ];

  return (
    <Page
      title={party.name}
      subtitle={dotted(...facts)}
      back="/parties"
      actions={<KhataActions party={party} />}
    >
      <StandingCard {...standing} />
      <QueryTable
        {...opener}
        label={party.name}
        query={rows}
        keyOf={(row) => row.id}
        columns={columns}
        empty={
          <EmptyState
            icon={IoBookOutline}
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          />
        }
      />
    </Page>
  );
}

export function KhataScreen(): ReactNode {
  const { id = '' } = useParams();
  const query = useBooksQuery(['partyStanding', id], (books) => getStanding(books, id));
  return <LoadedPage query={query}>{(standing) => <Khata standing={standing} />}</LoadedPage>;
}
