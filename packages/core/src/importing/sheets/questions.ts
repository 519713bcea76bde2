import { GST_RATES } from '../../gst';

import type { Answers, Question, Sheet } from './sheet';

/** The answers that each question offers. */
export const CHOICES: { [Asked in Question]: readonly Answers[Asked][] } = {
  bareNames: ['add', 'leaveOut'],
  lookalikes: ['same', 'different'],
  gstRate: GST_RATES,
  taxIncluded: ['yes', 'no'],
  pack: ['mainUnit', 'secondUnit'],
  negativeStock: ['zero', 'leaveOut'],
  partyType: ['customers', 'suppliers', 'byBalance'],
  supplierBalance: ['plain', 'minus'],
};

export function withAnswer<Asked extends Question>(
  sheet: Sheet,
  question: Asked,
  answer: Answers[Asked],
): Sheet {
  return { ...sheet, answers: { ...sheet.answers, [question]: answer } };
}
