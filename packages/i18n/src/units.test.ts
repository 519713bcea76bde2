import { expect, test } from 'vitest';

import { packsText, stockLabel } from '@bahi/core/items';
import { Problem } from '@bahi/core/problems';

import { createI18n, describeError, switchLanguage, textIn } from '.';

test.each([
  ['en', 1000, 'bottle', '1 bottle'],
  ['en', 120_000, 'bottle', '120 bottles'],
  ['en', -1000, 'box', '-1 box'],
  ['en', 2500, 'foot', '2.5 feet'],
  ['en', 2000, 'kg', '2 kg'],
  ['hi', 1000, 'box', '1 डिब्बा'],
  ['hi', 125_000_000, 'box', '1,25,000 डिब्बे'],
  ['hi', 2000, 'kg', '2 किलो'],
  ['hi', 2000, 'tin', '2 tin'],
])('in %s, %i thousandths of a %s read %s', async (language, qty, unit, text) => {
  const t = await textIn(createI18n(), language);

  expect(stockLabel(t, { unit }, qty)).toBe(text);
});

test('34 tablets are 2 strips of 15 and 4 loose', () => {
  const item = { unit: 'tablet', altUnit: { unit: 'strip', factor: 15_000 } };

  expect(packsText(createI18n().t, item, 34_000)).toBe('2 strips + 4 tablets');
});

test.each([
  ['documents.moreThanLeft', { name: 'Crocin', qty: 2000, unit: 'strip' }, '2 पत्ते'],
  ['items.unitInUse', { unit: 'kg' }, 'किलो'],
])('the refusal %s names its unit in the chosen language', async (code, details, words) => {
  const i18n = createI18n();
  await switchLanguage(i18n, 'hi');

  expect(describeError(i18n, new Problem(code, details))).toContain(words);
});
