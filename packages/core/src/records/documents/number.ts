import { z } from 'zod';

import { financialYearLabel } from '../../dates';

// Eight characters leave room for the sequence and a device's suffix within the legal sixteen.
const PREFIX = /^[A-Za-z1-9][A-Za-z0-9/-]{0,7}$/;

export function expandPrefix(prefix: string, financialYear: number): string {
  return prefix.replace('{FY}', financialYearLabel(financialYear));
}

const width = z.int().min(1).max(5);
const start = z.int().min(1, 'common.mustBeAboveZero').max(99_999, 'common.tooLarge');

/** How the owner wants one kind of document numbered. */
export const seriesSchema = z.object({
  prefix: z
    .string()
    .trim()
    .refine((prefix) => PREFIX.test(expandPrefix(prefix, 2026)), 'common.notAPrefix'),
  width,
  start,
  /** The financial year that `start` is for. Every other year starts at 1. */
  startYear: z.int(),
});

export const documentNumberSchema = z.object({
  prefix: z.string().regex(PREFIX, 'common.notAPrefix'),
  width,
  /** The lowest sequence that the server may give. */
  start,
  /** The device's proposal, until the server has confirmed it or given another. */
  sequence: z.int().min(1).max(99_999_999),
  confirmed: z.boolean(),
  /** The number as first issued, with the device's suffix: `INV-0042-B`. */
  provisional: z.string().regex(/^[A-Za-z0-9/-]{1,24}$/),
});

export type Series = z.infer<typeof seriesSchema>;
export type DocumentNumber = z.infer<typeof documentNumberSchema>;

/** `INV-0042` */
export function sequenceText(
  number: Pick<DocumentNumber, 'prefix' | 'width' | 'sequence'>,
): string {
  return number.prefix + String(number.sequence).padStart(number.width, '0');
}

/** The number to show and print. A draft has none. */
export function numberText(number: DocumentNumber | null): string {
  if (!number) return '';
  return number.confirmed ? sequenceText(number) : number.provisional;
}
