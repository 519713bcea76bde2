import { showError } from '@/components';
import { useText } from '@/providers/text';
import { type Day, formatDay } from '@bahi/core/dates';
import { formatQuantity, ONE_UNIT } from '@bahi/core/money';
import { Problem } from '@bahi/core/problems';
import { DAY_MARKS, type WorkDay } from '@bahi/core/records';

import { DAY_LOOKS } from '../marks';
import classes from './Attendance.module.css';
import { DayLetter } from './DayLetter';

import type { AttendanceRow, DayChange } from '@bahi/core/payroll';
import type { KeyboardEvent, ReactNode } from 'react';

/** Letters go by their place on the keyboard, so they work in an Indian layout too. */
function changeFor({ key, code, ctrlKey, altKey, metaKey }: KeyboardEvent): DayChange | null {
  if (ctrlKey || altKey || metaKey) return null;
  if (key === 'Delete' || key === 'Backspace') return { mark: null, overtime: 0 };
  if (/^\d$/.test(key)) return { overtime: Number(key) * ONE_UNIT };
  const mark = DAY_MARKS.find((mark) => code === `Key${DAY_LOOKS[mark].letter}`);
  return mark ? { mark } : null;
}

interface DayCellProps {
  row: AttendanceRow;
  date: Day;
  isToCome: boolean;
  tabIndex: number;
  onFocus: () => void;
  onOpen: (day: WorkDay) => void;
  onChange: (change: DayChange) => Promise<void>;
}

export function DayCell({
  row,
  date,
  isToCome,
  onOpen,
  onChange,
  ...focus
}: DayCellProps): ReactNode {
  const t = useText();
  const day = row.days.find((day) => day.date === date);
  const hours = day && day.overtime > 0 && formatQuantity(day.overtime);
  const spoken = [
    row.employee.name,
    formatDay(date),
    day && t(`payroll.days.${day.status}`),
    hours && `${t('payroll.figures.overtimeHours')}: ${hours}`,
  ];

  function open(): void {
    if (row.payslip) showError(new Problem('payroll.finalised'));
    else if (day) onOpen(day);
  }

  function mark(event: KeyboardEvent): void {
    const change = changeFor(event);
    if (day && change) onChange(change).catch(showError);
  }

  return (
    <td>
      <button
        {...focus}
        type="button"
        className={classes.day}
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-disabled={!day || row.payslip !== null}
        onClick={open}
        onKeyDown={mark}
      >
        {day && (isToCome && day.status === 'present' ? '·' : <DayLetter status={day.status} />)}
        {hours && <small>+{hours}</small>}
      </button>
    </td>
  );
}
