import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoAdd, IoPeopleOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Button, EmptyState, Page, QueryTable } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { formatRupees } from '@bahi/core/money';
import { listEmployees } from '@bahi/core/payroll';

import { EmployeeDialog } from '../components/EmployeeDialog';
import { EmployeeStatus } from '../components/EmployeeStatus';
import { wageText, weekdayName } from '../wording';

export function EmployeesScreen(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const employees = useBooksQuery(['employees'], listEmployees);
  const [adding, setAdding] = useState(false);
  const add = { label: t('payroll.addEmployee'), icon: IoAdd, onClick: () => setAdding(true) };

  return (
    <Page title={t('desktop.employees')} actions={<Button {...add} />}>
      <QueryTable
        label={t('desktop.employees')}
        query={employees}
        keyOf={(row) => row.id}
        onOpen={(row) => navigate(`/employees/${row.id}`)}
        empty={
          <EmptyState
            icon={IoPeopleOutline}
            title={t('parties.empty')}
            message={t('payroll.emptyHint')}
            action={add}
          />
        }
        columns={[
          {
            title: t('common.name'),
            cell: (row) => (
              <Group gap="xs" fw={500}>
                {row.name}
                <EmployeeStatus employee={row} />
              </Group>
            ),
          },
          { title: t('payroll.job'), cell: (row) => row.job },
          { title: t('payroll.wage'), cell: (row) => wageText(t, row.wageNow, row.paidPer) },
          { title: t('payroll.joinedOn'), cell: (row) => formatDay(row.joinedOn) },
          { title: t('payroll.days.weeklyOff'), cell: (row) => weekdayName(t, row.weeklyOff) },
          { title: t('payroll.leaveLeft'), numeric: true, cell: (row) => row.leaveLeft },
          {
            title: t('payroll.advanceOwed'),
            numeric: true,
            cell: (row) => formatRupees(row.advanceOwed),
          },
          {
            title: t('payroll.salaryDue'),
            numeric: true,
            cell: (row) => formatRupees(row.salaryDue),
          },
        ]}
      />
      {adding && <EmployeeDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}
