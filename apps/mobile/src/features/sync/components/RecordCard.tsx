import { router } from 'expo-router';

import { ListCard, Pill } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { dotted, formatPhone } from '@bahi/core/text';
import { recordTitle } from '@bahi/i18n';

import type { RecordSummary } from '@bahi/core/sync';
import type { ReactNode } from 'react';

function Standing({ state, moneyTaken }: RecordSummary): ReactNode {
  const t = useText();
  if (state === 'cancelled' || state === 'deleted')
    return <Pill tone="neutral" label={t(`sync.actions.${state}`)} />;
  return (
    moneyTaken > 0 && (
      <Pill tone="good" label={t('backup.moneyTaken', { amount: formatRupees(moneyTaken) })} />
    )
  );
}

/** `opens` is false for a version that is not the one in the books. */
export function RecordCard({
  record,
  opens = true,
}: {
  record: RecordSummary;
  opens?: boolean;
}): ReactNode {
  const t = useText();
  const link = opens && record.state !== 'deleted' ? recordLink(record) : null;
  const facts = [
    record.kind && record.name,
    record.date && formatDay(record.date),
    formatPhone(record.author),
  ];

  return (
    <ListCard
      leading={null}
      title={recordTitle(t, record)}
      subtitle={dotted(...facts)}
      value={record.amount === null ? undefined : formatRupees(record.amount)}
      trailing={<Standing {...record} />}
      onPress={link ? () => router.push(link) : undefined}
    />
  );
}
