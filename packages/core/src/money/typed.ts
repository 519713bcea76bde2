import { z } from 'zod';

import { LIMITS } from '../problems';
import { parseMoney, parsePercent, parseQuantity } from './parse';
import { HUNDRED_PERCENT } from './units';

// Schemas for form fields: they take the text as typed and give the number as stored.

type Parse = (text: string) => number | null;

function typedOrBlank(
  parse: Parse,
  most: number,
  message: string,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;

    const value = parse(text);
    if (value === null) context.addIssue(message);
    else if (value > most) context.addIssue('common.tooLarge');
    return value;
  });
}

export const typedMoneyOrBlank = typedOrBlank(parseMoney, LIMITS.amount, 'common.notAnAmount');
export const typedQuantityOrBlank = typedOrBlank(
  parseQuantity,
  LIMITS.quantity,
  'common.notAQuantity',
);

const aboveZero = z.number('common.required').positive('common.mustBeAboveZero');

/** Required, and more than zero. */
export const typedMoney = typedMoneyOrBlank.pipe(aboveZero);
export const typedQuantity = typedQuantityOrBlank.pipe(aboveZero);

/** A blank counts as zero. */
export const typedMoneyOrZero = typedMoneyOrBlank.transform((value) => value ?? 0);
export const typedQuantityOrZero = typedQuantityOrBlank.transform((value) => value ?? 0);
export const typedPercentOrZero = typedOrBlank(
  parsePercent,
  HUNDRED_PERCENT,
  'common.notAPercent',
).transform((value) => value ?? 0);
