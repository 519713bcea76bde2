import { IconTile, ListCard, Text } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { openDocument } from '../links';
import { KIND_ICONS } from './kind-icons';
import { StatusPill } from './StatusPill';

import type { BillRow } from '@bahi/core/documents';
import type { ReactNode } from 'react';

export function BillCard({ bill }: { bill: BillRow }): ReactNode {
  const t = useText();
  const kind = t(`common.kinds.${bill.kind}`);
  const showsInitials = bill.kind === 'invoice' && bill.partyName !== '';
  const isPartlyDue = bill.due > 0 && bill.due < bill.total;
  const date = formatDay(bill.date);
  const namesKind = bill.kind !== 'invoice' && bill.partyName !== '';
  const lines = namesKind ? [kind, dotted(bill.number, date)] : [bill.number || kind, date];

  return (
    <ListCard
      title={bill.partyName || kind}
      subtitle={lines.join('\n')}
      leading={showsInitials ? undefined : <IconTile icon={KIND_ICONS[bill.kind]} size={44} />}
      value={formatRupees(bill.total)}
      valueTone={bill.status === 'cancelled' ? 'neutral' : undefined}
      trailing={
        <>
          <StatusPill status={bill.status} />
          {isPartlyDue && (
            <Text variant="label" tone="secondary" align="right">
              {t('documents.list.due', { amount: formatRupees(bill.due) })}
            </Text>
          )}
        </>
      }
      onPress={() => openDocument(bill)}
    />
  );
}
