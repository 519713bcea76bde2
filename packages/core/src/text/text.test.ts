import { expect, test } from 'vitest';

import {
  html,
  latinDigits,
  nameSpellings,
  parseMobileNumber,
  safeFileName,
  searchWords,
  whatsAppLink,
} from '.';

const finds = (typed, name) =>
  searchWords(typed).every((word) => nameSpellings(name).includes(word));

test.each([
  ['chini', 'चीनी'],
  ['cheeni', 'चीनी'],
  ['ramesh', 'रमेश'],
  ['रमेश', 'Ramesh Traders'],
  ['namkeen', 'नमकीन'],
  ['doodh', 'दूध'],
  ['chawal', 'चावल'],
  ['sanjay', 'संजय'],
  ['krishna', 'कृष्ण'],
  ['pyaz', 'प्याज़'],
  ['biswas', 'বিশ্বাস'],
  ['ramesh', 'ৰমেশ'],
  ['singh', 'ਸਿੰਘ'],
  ['khand', 'ખાંડ'],
  ['chini', 'ଚିନି'],
  ['murugan', 'முருகன்'],
  ['arisi', 'அரிசி'],
  ['sarkkarai', 'சர்க்கரை'],
  ['biyyam', 'బియ్యం'],
  ['sakkare', 'ಸಕ್ಕರೆ'],
  ['rajan', 'രാജൻ'],
])('"%s" finds %s', (typed, name) => {
  expect(finds(typed, name)).toBe(true);
});

test('a different name is not found', () => {
  expect(finds('suresh', 'रमेश')).toBe(false);
});

test.each(['Cheese Spread', 'Toothpaste', 'नमकीन', 'அரிசி'])(
  '%s is found at every letter while it is typed',
  (name) => {
    const halfTyped = [...name].map((_letter, index) => name.slice(0, index + 1));

    expect(halfTyped.filter((typed) => !finds(typed, name))).toEqual([]);
  },
);

test('the digits of all nine scripts are understood', () => {
  expect(latinDigits('१২੩૪୫௬౭೮൯')).toBe('123456789');
});

test.each(['9198765432', '09198765432', '+91 91987-65432', '919198765432'])(
  '%s is one mobile number',
  (typed) => {
    expect(parseMobileNumber(typed)).toBe('+919198765432');
  },
);

test('a WhatsApp link carries its text as text', () => {
  expect(whatsAppLink('9800000001', 'A&B owes ₹5')).toBe(
    'https://wa.me/919800000001?text=A%26B%20owes%20%E2%82%B95',
  );
});

test('a name cannot steer where its file is written', () => {
  expect(safeFileName('../x INV/26-27', 'pdf')).toBe('x-INV-26-27.pdf');
});

test('text put into HTML is escaped', () => {
  expect(html`<b>${'<script>'}</b>`.markup).toBe('<b>&#60;script&#62;</b>');
});
