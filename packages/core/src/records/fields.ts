import { z } from 'zod';

import { GST_RATES, isGstin, isHsn, isStateCode, tidyGstin } from '../gst';
import { HUNDRED_PERCENT } from '../money';
import { LIMITS } from '../problems';
import { latinDigits } from '../text';

// The rules of single fields, declared once for forms, the write path and the server.

export const id = z.uuid('common.required');
export const day = z.iso
  .date('common.notADate')
  .refine((date) => date >= '1990' && date < '2100', 'common.notADate');
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'common.notADate');

export const paise = z
  .int()
  .min(0, 'common.notAnAmount')
  .max(LIMITS.amount, 'common.amountOverLimit');
export const positivePaise = paise.positive('common.mustBeAboveZero');
export const signedPaise = z
  .int()
  .min(-LIMITS.amount, 'common.amountOverLimit')
  .max(LIMITS.amount, 'common.amountOverLimit');

export const quantity = z
  .int()
  .min(0, 'common.notAQuantity')
  .max(LIMITS.quantity, 'common.tooLarge');
export const positiveQuantity = quantity.positive('common.mustBeAboveZero');
export const signedQuantity = z
  .int()
  .min(-LIMITS.quantity, 'common.tooLarge')
  .max(LIMITS.quantity, 'common.tooLarge');

export const percent = z
  .int()
  .min(0, 'common.notAPercent')
  .max(HUNDRED_PERCENT, 'common.notAPercent');
export const gstRate = z.int().refine((rate) => GST_RATES.includes(rate), 'common.notAGstRate');

export const name = z.string().trim().min(1, 'common.required').max(200, 'common.tooLong');
export const shortText = z.string().trim().max(200, 'common.tooLong');
export const longText = z.string().trim().max(2000, 'common.tooLong');
export const unit = z.string().trim().min(1, 'common.required').max(20, 'common.tooLong');

export const stateCode = z.string().refine(isStateCode, 'common.chooseState');

// These may be blank.
export const gstin = z
  .string()
  .overwrite(tidyGstin)
  .refine((text) => text === '' || isGstin(text), 'common.notAGstin');
export const hsn = z
  .string()
  .trim()
  .overwrite(latinDigits)
  .refine((text) => text === '' || isHsn(text), 'common.notAnHsn');
export const phone = z
  .string()
  .overwrite((text) => latinDigits(text).replace(/[\s().-]/g, ''))
  .regex(/^(\+?\d{6,15})?$/, 'common.notAPhone');
export const upiId = z
  .string()
  .trim()
  .regex(/^([\w.-]{2,200}@[a-zA-Z][\w.-]{1,64})?$/, 'common.notAUpiId');

export const paymentMode = z.enum(['cash', 'upi', 'card', 'bank', 'cheque']);
