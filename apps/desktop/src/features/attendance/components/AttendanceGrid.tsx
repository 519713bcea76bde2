import { Group } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';

import { weekdayInitial } from '@/features/employees/wording';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { today, weekdayOf } from '@bahi/core/dates';
import { formatQuantity } from '@bahi/core/money';
import { type AttendanceMonth, markAttendance, overtimeOf } from '@bahi/core/payroll';

import classes from './Attendance.module.css';
import { DayCell } from './DayCell';
import { DayDialog, type OpenedDay } from './DayDialog';
import { useGridFocus } from '../hooks/useGridFocus';

export function AttendanceGrid({ dates, rows }: AttendanceMonth): ReactNode {
  const t = useText();
  const now = today(useBooks().clock);
  const mark = useBooksAction(markAttendance);
  const focus = useGridFocus(rows.length, dates.length, Math.max(0, dates.indexOf(now)));
  const [opened, setOpened] = useState<OpenedDay | null>(null);
  const isPartlyOpen = rows.some((row) => !row.payslip);

  return (
    <div className={classes.frame}>
      <table role="grid" aria-label={t('desktop.attendance')}>
        <thead>
          <tr>
            <th className={classes.name}>{t('payroll.employee')}</th>
            {dates.map((date, index) => (
              <th key={date} aria-current={date === now ? 'date' : undefined}>
                {index + 1}
                <small>{weekdayInitial(t, weekdayOf(date))}</small>
              </th>
            ))}
            <th className={classes.count}>{t('payroll.figures.overtimeHours')}</th>
            <th className={classes.count}>{t('payroll.leaveLeft')}</th>
          </tr>
        </thead>
        <tbody onKeyDown={focus.onKeyDown}>
          {rows.map((row, rowIndex) => (
            <tr key={row.employee.id}>
              <th scope="row" className={classes.name}>
                <Group gap={4} wrap="nowrap">
                  {row.employee.name}
                  {row.payslip && isPartlyOpen && <IoLockClosedOutline size={13} aria-hidden />}
                </Group>
              </th>
              {dates.map((date, column) => (
                <DayCell
                  key={date}
                  row={row}
                  date={date}
                  isToCome={date > now}
                  {...focus.cellProps({ row: rowIndex, column })}
                  onOpen={(day) => setOpened({ employee: row.employee, day })}
                  onChange={(change) => mark([row.employee.id], { from: date, to: date }, change)}
                />
              ))}
              <td className={classes.count}>{formatQuantity(overtimeOf(row.days))}</td>
              <td className={classes.count}>{row.leaveLeft}</td>
            </tr>
          ))}
        </tbody>
      </table>
      {opened && <DayDialog {...opened} onClose={() => setOpened(null)} />}
    </div>
  );
}
