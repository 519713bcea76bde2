import { Text } from '@mantine/core';
import { useNavigate } from 'react-router';

import { DataTable, Strong } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { type BillRow, isPurchase } from '@bahi/core/documents';
import { formatMoney } from '@bahi/core/money';

import { billLink } from '../links';
import { StatusPill } from './StatusPill';

import type { ReactNode } from 'react';

interface BillsTableProps {
  label: string;
  rows: readonly BillRow[];
  empty?: ReactNode;
  onEndReached?: () => void;
}

export function BillsTable(table: BillsTableProps): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const navigate = useNavigate();

  function party(bill: BillRow): ReactNode {
    if (bill.partyName) return <Strong>{bill.partyName}</Strong>;
    return (
      !isPurchase(bill) && (
        <Text inherit c="dimmed">
          {t('documents.walkIn')}
        </Text>
      )
    );
  }

  return (
    <DataTable
      {...table}
      keyOf={(bill) => bill.id}
      onOpen={(bill) => navigate(billLink(bill))}
      columns={[
        { title: t('common.date'), cell: (bill) => formatDay(bill.date), width: 116 },
        { title: t('printing.paper.number'), cell: (bill) => bill.number },
        { title: t('sync.parts.party'), cell: party, width: '26%' },
        { title: t('documents.list.kind'), cell: (bill) => t(`common.kinds.${bill.kind}`) },
        { title: t('entry.status'), cell: (bill) => <StatusPill status={bill.status} /> },
        isOwner && {
          title: t('printing.paper.due'),
          numeric: true,
          cell: (bill) => bill.due > 0 && formatMoney(bill.due),
        },
        {
          title: t('common.total'),
          numeric: true,
          cell: (bill) => <Strong>{formatMoney(bill.total)}</Strong>,
        },
      ]}
    />
  );
}
