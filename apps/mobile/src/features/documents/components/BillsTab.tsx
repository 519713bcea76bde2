import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  ActionSheet,
  Chip,
  Column,
  EmptyState,
  IconButton,
  List,
  OptionSheet,
  Row,
  SearchBox,
  Segments,
} from '@/components';
import { PendingBanner } from '@/features/sync/components/PendingBanner';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout } from '@/theme';
import { type BillFilter, filtersFor, kindsFor } from '@bahi/core/documents';
import { DOCUMENT_KINDS, type DocumentKind } from '@bahi/core/records';

import { useBills } from '../hooks/useBills';
import { openEditor } from '../links';
import { BillCard } from './BillCard';
import { KIND_ICONS } from './kind-icons';

function startNew(kind: DocumentKind): void {
  if (kind === 'cashSale') router.push('/cash-sale');
  else openEditor({ kind });
}

export function BillsTab(): ReactNode {
  const t = useText();
  const { role } = useBooks().user;
  const [search, setSearch] = useState('');
  const [onlyKind, setOnlyKind] = useState<DocumentKind | null>(null);
  const [chosenFilter, setFilter] = useState<BillFilter>('all');
  const [sheet, setSheet] = useState<'kind' | 'new' | null>(null);

  const allKinds = kindsFor(role);
  const kinds = onlyKind ? [onlyKind] : DOCUMENT_KINDS;
  const filters = filtersFor(kinds, role);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const bills = useBills({ search, kinds, filter });

  const nameOf = (kind: DocumentKind): string => t(`common.kinds.${kind}`);
  const filterOptions = filters.map((value) => ({
    value,
    label: t(value === 'all' ? 'common.all' : `documents.statuses.${value}`),
  }));
  const seeAll = { label: t('common.seeAll'), onPress: () => setFilter('all') };
  const add = {
    label: t('documents.list.new'),
    onPress: () => (onlyKind ? startNew(onlyKind) : setSheet('new')),
  };

  return (
    <>
      <Column gap="sm" style={layout.gutter}>
        <Row gap="sm">
          <Column fill>
            <SearchBox
              placeholder={t('documents.list.search')}
              value={search}
              onChangeText={setSearch}
            />
          </Column>
          <IconButton
            icon="funnel-outline"
            tone={onlyKind ? 'brand' : 'neutral'}
            label={t('documents.list.kind')}
            onPress={() => setSheet('kind')}
          />
          <IconButton icon="add" tone="brand" {...add} />
        </Row>
        {onlyKind && (
          <Row>
            <Chip
              selected
              icon="close"
              label={nameOf(onlyKind)}
              onPress={() => setOnlyKind(null)}
            />
          </Row>
        )}
        <Segments options={filterOptions} value={filter} onChange={setFilter} />
        <PendingBanner />
      </Column>
      <List
        query={bills}
        keyOf={(bill) => bill.id}
        renderRow={(bill) => <BillCard bill={bill} />}
        filtered={search !== ''}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('documents.list.emptyTitle')}
            message={t(
              filter === 'all' ? 'documents.list.emptyMessage' : 'documents.list.noneSuch',
            )}
            action={filter === 'all' ? add : seeAll}
          />
        }
      />
      {sheet === 'kind' && (
        <OptionSheet
          title={t('documents.list.kind')}
          options={allKinds.map((value) => ({ value, label: nameOf(value) }))}
          value={onlyKind ?? undefined}
          onChange={setOnlyKind}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'new' && (
        <ActionSheet
          title={add.label}
          actions={allKinds.map((kind) => ({
            icon: KIND_ICONS[kind],
            label: nameOf(kind),
            onPress: () => startNew(kind),
          }))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
