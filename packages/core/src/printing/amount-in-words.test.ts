import { expect, test } from 'vitest';

import { amountInWords } from './amount-in-words';
import { rupees } from '../../test/shop';

test.each([
  [0, 'Zero'],
  [13, 'Thirteen'],
  [236, 'Two Hundred Thirty Six'],
  [4500, 'Four Thousand Five Hundred'],
  [1_00_010, 'One Lakh Ten'],
  [12_34_56_789, 'Twelve Crore Thirty Four Lakh Fifty Six Thousand Seven Hundred Eighty Nine'],
  [1000_00_00_000, 'One Thousand Crore'],
  [20.05, 'Twenty and Five Paise'],
])('₹%d is %s', (amount, words) => {
  expect(amountInWords(rupees(amount))).toBe(`Rupees ${words} Only`);
});
