import { Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { type Column, DataTable, Pill } from '@/components';
import { wageText } from '@/features/employees/wording';
import { useText } from '@/providers/text';
import { formatAmount, formatQuantity, type Paise, sumOf } from '@bahi/core/money';

import { AdjustDialog } from './AdjustDialog';
import { PayDialog } from './PayDialog';
import { PayRowMenu } from './PayRowMenu';

import type { Payroll, PayRow, PayStatus } from '@bahi/core/payroll';
import type { TextKey } from '@bahi/i18n';
import type { Tone } from '@bahi/theme';

const PARTS = ['earned', 'overtimePay', 'bonus', 'deduction', 'recovery'] as const;

const STATUSES: Record<PayStatus, { label: TextKey; tone: Tone }> = {
  draft: { label: 'documents.statuses.draft', tone: 'neutral' },
  unpaid: { label: 'documents.statuses.unpaid', tone: 'warning' },
  partlyPaid: { label: 'documents.statuses.partlyPaid', tone: 'warning' },
  paid: { label: 'documents.statuses.paid', tone: 'good' },
  overpaid: { label: 'payroll.overpaid', tone: 'bad' },
};

export function PayTable({ payroll }: { payroll: Payroll }): ReactNode {
  const t = useText();
  const { month, rows } = payroll;
  const [opened, setOpened] = useState<PayRow | null>(null);
  const close = (): void => setOpened(null);

  function amounts(title: string, amountOf: (row: PayRow) => Paise): Column<PayRow> {
    const text = (amount: Paise): string => (amount === 0 ? '–' : formatAmount(amount));
    return {
      title,
      numeric: true,
      cell: (row) => text(amountOf(row)),
      total: text(sumOf(rows, amountOf)),
    };
  }

  function employeeOf({ figures }: PayRow): ReactNode {
    return (
      <>
        <Text size="sm" fw={500}>
          {figures.name}
        </Text>
        <Text size="xs" c="dimmed">
          {wageText(t, figures.wage, figures.paidPer)}
        </Text>
      </>
    );
  }

  return (
    <>
      <DataTable
        label={t('desktop.payroll')}
        rows={rows}
        keyOf={(row) => row.employee.id}
        opens={(row) => row.status === 'draft' || row.due > 0}
        onOpen={setOpened}
        columns={[
          { title: t('payroll.employee'), cell: employeeOf, total: t('common.total') },
          {
            title: t('payroll.figures.paidDays'),
            numeric: true,
            cell: (row) => formatQuantity(row.figures.paidDays),
          },
          ...PARTS.map((part) => amounts(t(`payroll.figures.${part}`), (row) => row.figures[part])),
          amounts(t('payroll.figures.net'), (row) => row.net),
          amounts(t('printing.paper.paid'), (row) => row.paid),
          {
            title: '',
            cell: ({ status }) => (
              <Pill label={t(STATUSES[status].label)} tone={STATUSES[status].tone} />
            ),
          },
          {
            title: '',
            numeric: true,
            width: 64,
            cell: (row) => <PayRowMenu payroll={payroll} row={row} onOpen={() => setOpened(row)} />,
          },
        ]}
      />
      {opened?.status === 'draft' && <AdjustDialog month={month} row={opened} onClose={close} />}
      {opened && opened.due > 0 && <PayDialog payroll={payroll} row={opened} onClose={close} />}
    </>
  );
}
