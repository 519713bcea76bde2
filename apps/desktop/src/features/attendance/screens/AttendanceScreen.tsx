import { Text } from '@mantine/core';
import { IoLockClosedOutline } from 'react-icons/io5';

import { Loaded, MonthStepper, Notice, Page } from '@/components';
import { NobodyThisMonth } from '@/features/employees/components/NobodyThisMonth';
import { useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { monthOf, today } from '@bahi/core/dates';
import { type AttendanceMonth, getAttendance } from '@bahi/core/payroll';

import { AttendanceGrid } from '../components/AttendanceGrid';
import { Legend } from '../components/Legend';
import { useMonthParam } from '../hooks/useMonthParam';

import type { ReactNode } from 'react';

function Register({ dates, rows }: AttendanceMonth): ReactNode {
  const t = useText();
  if (rows.length === 0) return <NobodyThisMonth />;

  const isLocked = rows.every((row) => row.payslip);
  return (
    <>
      {isLocked && <Notice icon={IoLockClosedOutline} message={t('payroll.problems.finalised')} />}
      <AttendanceGrid key={dates[0]} dates={dates} rows={rows} />
      <Legend />
      {!isLocked && (
        <Text size="sm" c="dimmed" px="md">
          {t('payroll.attendanceHint')}
        </Text>
      )}
    </>
  );
}

export function AttendanceScreen(): ReactNode {
  const t = useText();
  const { clock } = useBooks();
  const [chosen, setMonth] = useMonthParam();
  const month = chosen ?? monthOf(today(clock));
  const attendance = useBooksQuery(['attendance', month], (books) => getAttendance(books, month));

  return (
    <Page
      title={t('desktop.attendance')}
      actions={<MonthStepper value={month} onChange={setMonth} />}
    >
      <Loaded query={attendance}>{(data) => <Register {...data} />}</Loaded>
    </Page>
  );
}
