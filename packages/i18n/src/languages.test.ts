import { describe, expect, test } from 'vitest';

import { createI18n, firstKnownLanguage, LANGUAGE_CODES, switchLanguage, textIn } from '.';
import { textsOf } from '../test/texts';

const SCRIPTS = {
  as: 'Bengali',
  bn: 'Bengali',
  gu: 'Gujarati',
  hi: 'Devanagari',
  kn: 'Kannada',
  ml: 'Malayalam',
  mr: 'Devanagari',
  or: 'Oriya',
  pa: 'Gurmukhi',
  ta: 'Tamil',
  te: 'Telugu',
};

/** Abbreviations and product names that every language writes in Latin letters. */
const KEPT_IN_LATIN =
  /\b(A[45]|CMP|CSV|ESI|Excel|FY|GSTIN|GSTR(-\dB)?|(C|I|S|UT)?GST|HDMI|HSN|ID|IFSC|IMEI|IP|JPEG|JSON|LAN|LED|MB|MCB|MRP|ORS|OTG|PDF|PF|PIN|PNG|PVC|QR|SAC|SMS|UPI|USB|UTF|WhatsApp|Wi-Fi|https|name@bank|xlsx?|zip|Alt|Ctrl|Enter|Esc|Shift|Tab|[A-Z]\d*)\b/g;

const PLACEHOLDER = /\{\{.*?\}\}/g;

const english = await textsOf('en');
const placeholdersOf = (text) => [...(text.match(PLACEHOLDER) ?? [])].sort().join();

test('there are twelve languages', () => {
  expect([...LANGUAGE_CODES].sort()).toEqual(['en', ...Object.keys(SCRIPTS)].sort());
});

describe.each(Object.entries(SCRIPTS))('%s', async (language, script) => {
  const texts = await textsOf(language);
  const keysWhere = (isWrong) => Object.keys(texts).filter((key) => isWrong(texts[key], key));

  test('has every text that English has, and no other', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(english).sort());
  });

  test('keeps every placeholder', () => {
    expect(keysWhere((text, key) => placeholdersOf(text) !== placeholdersOf(english[key]))).toEqual(
      [],
    );
  });

  test('writes digits as 0–9', () => {
    expect(keysWhere((text) => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });

  test('leaves nothing in English or in another script', () => {
    const foreignLetter = new RegExp(
      `(?![\\p{sc=${script}}\\p{sc=Inherited}\\p{sc=Common}])[\\p{L}\\p{M}]`,
      'u',
    );

    expect(
      keysWhere((text) =>
        foreignLetter.test(text.replace(PLACEHOLDER, ' ').replace(KEPT_IN_LATIN, ' ')),
      ),
    ).toEqual([]);
  });
});

test('Assamese is written with its own ৰ, never the Bengali র', async () => {
  const texts = Object.values(await textsOf('as'));

  expect(texts.filter((text) => text.includes('র'))).toEqual([]);
});

test('a count has lakh commas and the digits 0–9, even in a language with digits of its own', async () => {
  const t = await textIn(createI18n(), 'bn');

  expect(t('home.bills', { count: 125000 })).toContain('1,25,000');
});

test('only the chosen language is loaded', async () => {
  const i18n = createI18n();

  await switchLanguage(i18n, 'ta');

  expect(Object.keys(i18n.store.data)).toEqual(['en', 'ta']);
});

test("the app starts in the first of the device's languages that it has", () => {
  expect(firstKnownLanguage(['ur-IN', 'mr-IN', 'en-IN'])).toBe('mr');
});
