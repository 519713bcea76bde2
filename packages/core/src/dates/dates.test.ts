import { expect, test } from 'vitest';

import {
  dayAt,
  financialYearLabel,
  financialYearOf,
  formatDay,
  monthPeriod,
  plusMonths,
  quarterPeriod,
} from '.';

test('twenty past midnight in India is already the new day', () => {
  expect(dayAt(Date.parse('2027-03-31T18:50:00Z'))).toBe('2027-04-01');
});

test('the financial year turns on 1 April', () => {
  expect(['2027-03-31', '2027-04-01'].map(financialYearOf)).toEqual([2026, 2027]);
});

test('a financial year is labelled by both of its years', () => {
  expect(financialYearLabel(2026)).toBe('26-27');
});

test('a month after 31 January is the end of February', () => {
  expect(plusMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('February of a leap year ends on the 29th', () => {
  expect(monthPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('a day in November is in the quarter from October to December', () => {
  expect(quarterPeriod('2026-11-15')).toEqual({ from: '2026-10-01', to: '2026-12-31' });
});

test('a date is written with its day first', () => {
  expect(formatDay('2027-01-07')).toBe('07/01/2027');
});
