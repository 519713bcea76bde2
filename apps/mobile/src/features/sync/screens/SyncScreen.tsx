import { Loaded, Screen, Section } from '@/components';
import { useText } from '@/providers/text';

import { BackupCard } from '../components/BackupCard';
import { ConcernCard } from '../components/ConcernCard';
import { CopyCard } from '../components/CopyCard';
import { RecordCard } from '../components/RecordCard';
import { useConcerns, useCopiesToSend, usePendingRecords } from '../hooks/useAttention';

import type { Query } from '@/providers/queries';
import type { ReactNode } from 'react';

interface CardsProps<Row> {
  title: string;
  query: Query<Row[]>;
  children: (row: Row) => ReactNode;
}

/** A titled run of cards, left out when there are none. */
function Cards<Row>({ title, query, children }: CardsProps<Row>): ReactNode {
  return (
    <Loaded query={query}>
      {(rows) => rows.length > 0 && <Section title={title}>{rows.map(children)}</Section>}
    </Loaded>
  );
}

export function SyncScreen(): ReactNode {
  const t = useText();
  return (
    <Screen title={t('backup.title')}>
      <BackupCard />
      <Cards title={t('backup.needsAttention')} query={useConcerns()}>
        {(concern) => <ConcernCard key={concern.id} concern={concern} />}
      </Cards>
      <Cards title={t('backup.copies')} query={useCopiesToSend()}>
        {(copy) => <CopyCard key={copy.id} copy={copy} />}
      </Cards>
      <Cards title={t('backup.waiting')} query={usePendingRecords()}>
        {(record) => <RecordCard key={record.id} record={record} />}
      </Cards>
    </Screen>
  );
}
