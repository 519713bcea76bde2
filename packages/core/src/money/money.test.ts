import { expect, test } from 'vitest';

import {
  formatHalfPercent,
  formatMoney,
  formatQuantity,
  formatRupees,
  parseMoney,
  parseQuantity,
  shareOf,
  spread,
  typedMoney,
} from '.';

test('a half rounds away from zero', () => {
  expect([shareOf(5, 1, 2), shareOf(-5, 1, 2)]).toEqual([3, -3]);
});

test('a share stays exact where the product passes 2^53', () => {
  expect(shareOf(999_999_999_999, 999_999_999, 999_999_999)).toBe(999_999_999_999);
});

test('leftover paise go to the largest remainder', () => {
  expect(spread(100, [1, 2])).toEqual([33, 67]);
});

test('among equal remainders the earlier part gets the leftover paisa', () => {
  expect(spread(100, [1, 1, 1])).toEqual([34, 33, 33]);
});

test.each([
  [5, '₹0.05'],
  [99_900, '₹999.00'],
  [100_000, '₹1,000.00'],
  [1_234_567_850, '₹1,23,45,678.50'],
  [-23_600, '-₹236.00'],
])('%i paise is written %s', (paise, text) => {
  expect(formatMoney(paise)).toBe(text);
});

test('a headline amount shows paise only when it has some', () => {
  expect([formatRupees(23_600), formatRupees(23_650)]).toEqual(['₹236', '₹236.50']);
});

test('a quantity shows only the decimals it needs', () => {
  expect([0, 250, 10_000, 1_250_500].map(formatQuantity)).toEqual(['0', '0.25', '10', '1,250.5']);
});

test('half of the lowest rate keeps its third decimal', () => {
  expect(formatHalfPercent(25)).toBe('0.125%');
});

test.each([
  ['19.99', 1999],
  ['.5', 50],
  ['12.', 1200],
  ['₹ 1,00,000', 10_000_000],
  ['२५०', 25_000],
  ['௧௨.௫', 1250],
])('"%s" is read as %i paise', (text, paise) => {
  expect(parseMoney(text)).toBe(paise);
});

test.each(['', '.', '-5', '1.234', '12,50', '1e3', 'ten'])('"%s" is not an amount', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test('a quantity is read to the gram', () => {
  expect(parseQuantity('0.125')).toBe(125);
});

test('a required amount left blank says that it is required', () => {
  expect(typedMoney.safeParse(' ').error?.issues[0]?.message).toBe('common.required');
});
