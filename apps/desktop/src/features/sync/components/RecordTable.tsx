import { DataTable, Pill, Strong } from '@/components';
import { useOpenRecord } from '@/navigation/useOpenRecord';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatMoney, formatRupees } from '@bahi/core/money';
import { formatPhone } from '@bahi/core/text';
import { recordTitle } from '@bahi/i18n';

import type { RecordSummary } from '@bahi/core/sync';
import type { ReactNode } from 'react';

interface RecordTableProps {
  title: string;
  records: RecordSummary[];
  /** False for versions that are not the ones in the books. */
  inBooks?: boolean;
}

export function RecordTable({ title, records, inBooks = true }: RecordTableProps): ReactNode {
  const t = useText();
  const { opens, onOpen } = useOpenRecord();
  if (records.length === 0) return null;

  function standingOf({ state, moneyTaken }: RecordSummary): ReactNode {
    if (state === 'cancelled' || state === 'deleted')
      return <Pill tone="neutral" label={t(`sync.actions.${state}`)} />;
    return (
      moneyTaken > 0 && (
        <Pill tone="good" label={t('backup.moneyTaken', { amount: formatRupees(moneyTaken) })} />
      )
    );
  }

  return (
    <DataTable
      label={title}
      rows={records}
      keyOf={(record) => record.id}
      opens={(record) => inBooks && record.state !== 'deleted' && opens(record)}
      onOpen={onOpen}
      columns={[
        {
          title,
          cell: (record) => (
            <>
              <Strong>{recordTitle(t, record)}</Strong> {record.kind && record.name}{' '}
              {standingOf(record)}
            </>
          ),
        },
        { title: t('common.date'), width: 120, cell: ({ date }) => date && formatDay(date) },
        { title: t('entry.savedBy'), width: 160, cell: ({ author }) => formatPhone(author) },
        {
          title: t('common.amount'),
          numeric: true,
          width: 150,
          cell: ({ amount }) => amount !== null && formatMoney(amount),
        },
      ]}
    />
  );
}
