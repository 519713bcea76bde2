import { expect, test } from 'vitest';

import { isGstin, stateName, stateOfGstin, stateTaxName, taxSplit, tidyGstin } from '.';
import { GSTINS } from '../../test/shop';

test.each(Object.values(GSTINS))('%s passes with its own check character and no other', (gstin) => {
  const endings = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

  expect(endings.map((ending) => gstin.slice(0, 14) + ending).filter(isGstin)).toEqual([gstin]);
});

test('a GSTIN typed in small letters with spaces is put right', () => {
  expect(tidyGstin(' 27zzzpz 0001z1z9 ')).toBe('27ZZZPZ0001Z1Z9');
});

test('a GSTIN names its state', () => {
  expect(stateName(stateOfGstin(GSTINS.karnataka))).toBe('Karnataka');
});

test('Chandigarh charges UTGST and Delhi charges SGST', () => {
  expect(['04', '07'].map(stateTaxName)).toEqual(['UTGST', 'SGST']);
});

test.each([
  ['regular', '27', 'intraState'],
  ['regular', '29', 'interState'],
  ['composition', '27', 'none'],
  ['unregistered', '29', 'none'],
] as const)(
  'a %s dealer in Maharashtra supplying state %s charges %s tax',
  (scheme, place, split) => {
    expect(taxSplit({ scheme, stateCode: '27' }, place)).toBe(split);
  },
);
