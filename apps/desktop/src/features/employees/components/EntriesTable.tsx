import { IoTrashOutline, IoWalletOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { confirm, EmptyState, IconButton, QueryTable, showToast } from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatMoney, type Paise } from '@bahi/core/money';
import { deleteStaffEntry, listStaffEntries, type StaffEntry } from '@bahi/core/payroll';
import { deleteEntryQuestion, monthName } from '@bahi/i18n';

import type { ReactNode } from 'react';

function change(amount: Paise): string {
  return amount === 0 ? '' : formatMoney(amount);
}

/** An employee's advances, payslips and payments. */
export function EntriesTable({ employeeId }: { employeeId: string }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const entries = useBooksQuery(['staffEntries', employeeId], (books) =>
    listStaffEntries(books, employeeId),
  );
  const deleteEntry = useBooksAction(deleteStaffEntry);

  async function askAndDelete(entry: StaffEntry): Promise<void> {
    if (!(await confirm(deleteEntryQuestion(t)))) return;
    await deleteEntry(entry);
    showToast(t('common.deleted'));
  }

  return (
    <QueryTable
      label={t('expenses.entries')}
      query={entries}
      keyOf={(entry) => entry.id}
      opens={(entry) => entry.month !== undefined}
      onOpen={(entry) => navigate(`/payroll?month=${entry.month}`)}
      empty={<EmptyState icon={IoWalletOutline} title={t('payroll.noEntries')} />}
      columns={[
        { title: t('common.date'), width: 120, cell: (entry) => formatDay(entry.date) },
        { title: t('reports.columns.type'), cell: (entry) => t(`payroll.entries.${entry.kind}`) },
        { title: t('reports.gstr1.month'), cell: ({ month }) => month && monthName(t, month) },
        { title: t('common.note'), cell: (entry) => entry.note },
        {
          title: t('reports.columns.advance'),
          numeric: true,
          cell: (entry) => change(entry.advance),
        },
        { title: t('payroll.wage'), numeric: true, cell: (entry) => change(entry.salary) },
        {
          title: '',
          numeric: true,
          width: 64,
          cell: (entry) =>
            entry.kind !== 'payslip' && (
              <IconButton
                icon={IoTrashOutline}
                label={t('common.delete')}
                size={32}
                display="flex"
                onClick={() => askAndDelete(entry)}
              />
            ),
        },
      ]}
    />
  );
}
