import { withUnitWords } from '@bahi/core/items';
import { isProblemCode, Problem, type ProblemDetails } from '@bahi/core/problems';

import type { i18n as I18n } from 'i18next';

/** The words for a problem code, such as a form field's error. */
export function describeCode(i18n: I18n, code: string, details: ProblemDetails = {}): string {
  const key = isProblemCode(code) ? code.replace('.', '.problems.') : 'common.problems.invalid';
  return i18n.t([key, 'common.problems.unexpected'], withUnitWords(i18n.t, details));
}

/** The words for anything that was thrown. */
export function describeError(i18n: I18n, error: unknown): string {
  if (error instanceof Problem) return describeCode(i18n, error.code, error.details);
  const diskIsFull = /disk is full|no space left|QuotaExceeded/i.test(String(error));
  return describeCode(i18n, diskIsFull ? 'common.diskFull' : 'common.unexpected');
}
