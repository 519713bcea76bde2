import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoReceiptOutline } from 'react-icons/io5';
import { useNavigate, useSearchParams } from 'react-router';

import { EmptyState, Loaded, NoMatch, Page, SearchBox, Select } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { filtersFor, kindsFor } from '@bahi/core/documents';

import { BillNotices } from '../components/BillNotices';
import { BillsTable } from '../components/BillsTable';
import { NewBillMenu } from '../components/NewBillMenu';
import { useBills } from '../hooks/useBills';
import { entryLink } from '../links';

export function BillsScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { role } = useBooks().user;
  // The address holds the choices, so coming back from a bill finds the same list.
  const [params, setParams] = useSearchParams();
  const [search, setSearch] = useState(params.get('search') ?? '');

  const allKinds = kindsFor(role);
  const kind = allKinds.find((each) => each === params.get('kind'));
  const kinds = kind ? [kind] : allKinds;
  const filters = filtersFor(kinds, role);
  const filter = filters.find((each) => each === params.get('filter')) ?? 'all';
  const bills = useBills({ search, kinds, filter });

  function choose(name: string, value: string): void {
    setParams({ ...Object.fromEntries(params), [name]: value }, { replace: true });
  }

  function find(text: string): void {
    setSearch(text);
    choose('search', text);
  }

  const kindOptions = [
    { value: 'all', label: t('common.all') },
    ...allKinds.map((value) => ({ value, label: t(`common.kinds.${value}`) })),
  ];
  const filterOptions = filters.map((value) => ({
    value,
    label: t(value === 'all' ? 'common.all' : `documents.statuses.${value}`),
  }));
  const nothingYet = (
    <EmptyState
      icon={IoReceiptOutline}
      title={t('documents.list.emptyTitle')}
      message={t(filter === 'all' ? 'documents.list.emptyMessage' : 'documents.list.noneSuch')}
      action={
        filter === 'all'
          ? { label: t('documents.list.new'), onClick: () => navigate(entryLink({ kind })) }
          : undefined
      }
    />
  );

  return (
    <Page title={t('common.tabs.bills')} actions={<NewBillMenu />}>
      <BillNotices />
      <Group gap="sm" align="flex-end">
        <SearchBox placeholder={t('documents.list.search')} value={search} onChange={find} />
        <Select
          label={t('documents.list.kind')}
          maxDropdownHeight={420}
          options={kindOptions}
          value={kind ?? 'all'}
          onChange={(value) => choose('kind', value)}
        />
        <Select
          label={t('entry.status')}
          maxDropdownHeight={420}
          options={filterOptions}
          value={filter}
          onChange={(value) => choose('filter', value)}
        />
      </Group>
      <Loaded query={bills}>
        {(rows) => (
          <BillsTable
            label={t('common.tabs.bills')}
            rows={rows}
            empty={search ? <NoMatch /> : nothingYet}
            onEndReached={bills.loadMore}
          />
        )}
      </Loaded>
    </Page>
  );
}
