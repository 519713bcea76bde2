import { router } from 'expo-router';

import { FigureRow, ListCard, Pill, Row } from '@/components';
import { recordLink } from '@/navigation/record-link';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { dotted, formatPhone } from '@bahi/core/text';
import { recordTitle } from '@bahi/i18n';

import type { RecordSummary } from '@bahi/core/sync';
import type { ReactNode } from 'react';

interface RecordCardProps {
  record: RecordSummary;
  /** False for a version that is not the one in the books. */
  opens?: boolean;
  showsAuthor?: boolean;
  nested?: boolean;
}

export function RecordCard({
  record,
  opens = true,
  showsAuthor,
  nested,
}: RecordCardProps): ReactNode {
  const t = useText();
  const { state, moneyTaken } = record;
  const isGone = state === 'cancelled' || state === 'deleted';
  const link = opens && state !== 'deleted' ? recordLink(record) : null;

  return (
    <ListCard
      nested={nested}
      leading={null}
      title={recordTitle(t, record)}
      subtitle={dotted(record.date && formatDay(record.date), record.kind && record.name)}
      value={record.amount === null ? undefined : formatRupees(record.amount)}
      trailing={isGone && <Pill tone="neutral" label={t(`sync.actions.${state}`)} />}
      onPress={link ? () => router.push(link) : undefined}
    >
      {!isGone && moneyTaken > 0 && (
        <Row>
          <Pill tone="good" label={t('backup.moneyTaken', { amount: formatRupees(moneyTaken) })} />
        </Row>
      )}
      {showsAuthor && <FigureRow label={t('entry.savedBy')} value={formatPhone(record.author)} />}
    </ListCard>
  );
}
