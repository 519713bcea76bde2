import { formatRupees, type Paise } from '@bahi/core/money';

import type { Employee } from '@bahi/core/records';
import type { Translate } from '@bahi/i18n';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** 0 is Sunday, and null is no weekly off. */
export function weekdayName(t: Translate, weekday: number | null): string {
  const name = weekday === null ? undefined : WEEKDAYS[weekday];
  return name ? t(`payroll.weekdays.${name}`) : t('payroll.noWeeklyOff');
}

const letters = new Intl.Segmenter();

/** The first letter with its vowel sign, as a calendar heads its columns. */
export function weekdayInitial(t: Translate, weekday: number): string {
  const [first] = letters.segment(weekdayName(t, weekday));
  return first?.segment ?? '';
}

/** `₹12,000 a month` */
export function wageText(t: Translate, wage: Paise, paidPer: Employee['paidPer']): string {
  return t(paidPer === 'month' ? 'expenses.perMonth' : 'payroll.perDay', {
    amount: formatRupees(wage),
  });
}
