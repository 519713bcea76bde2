import { withUnitWords } from '../items';
import { formatRupees, type Paise } from '../money';
import { type Document, moneyWith, numberText } from '../records';
import { type Bill, takesFromStock } from './bill';
import { guardCancel, guardDelete } from './cancel';
import { ITEM_PRICES, type NewPrices } from './new-prices';
import { type BillWarning, billWarnings, type WarningOptions } from './warnings';

import type { Books, Saved } from '../books';
import type { UnitKey } from '../gst';
import type { Labels, Question } from '../text';

type QuestionLabels = Labels<
  | UnitKey
  | `documents.warnings.${BillWarning['reason'] | 'title' | 'confirm'}`
  | `documents.cancel.${'title' | 'message' | 'final' | 'keep' | 'handBack' | 'takeBack'}`
  | `documents.cancel.${'deleteTitle' | 'deleteDraftTitle'}`
  | `documents.prices.${'title' | 'update' | 'keep'}`
  | `items.fields.${(typeof ITEM_PRICES)[number]}`
  | 'documents.actions.cancel'
  | 'documents.andMore'
  | 'documents.editor.startAgain'
  | 'common.delete'
  | 'common.leave.message'
  | 'common.leave.stay'
>;

const PARAGRAPHS_IN_A_DIALOG = 8;

/** A bill of a thousand lines can have as many things to say about it. */
function firstFew(t: QuestionLabels, paragraphs: string[]): string {
  const shown = paragraphs.slice(0, PARAGRAPHS_IN_A_DIALOG);
  const more = paragraphs.length - shown.length;
  if (more > 0) shown.push(t('documents.andMore', { more }));
  return shown.join('\n\n');
}

/** All of a bill's warnings at once, or null when it has none. */
export async function warningsQuestion(
  books: Books,
  t: QuestionLabels,
  bill: Bill,
  options?: WarningOptions,
): Promise<Question | null> {
  const warnings = (await billWarnings(books, bill, options)).map(({ reason, details }) =>
    t(`documents.warnings.${reason}`, withUnitWords(t, details)),
  );
  if (warnings.length === 0) return null;

  return {
    title: t('documents.warnings.title'),
    message: firstFew(t, warnings),
    confirmLabel: t('documents.warnings.confirm'),
  };
}

/** Throws instead when the document cannot be cancelled. */
export async function cancelQuestion(
  books: Books,
  t: QuestionLabels,
  document: Saved<Document>,
): Promise<Question> {
  await guardCancel(books, document.id);
  const lines = [t('documents.cancel.message')];
  if (moneyWith(document) > 0) {
    const way = takesFromStock(document) ? 'handBack' : 'takeBack';
    lines.unshift(t(`documents.cancel.${way}`, { amount: formatRupees(moneyWith(document)) }));
  }
  return {
    title: t('documents.cancel.title', { number: numberText(document.number) }),
    message: lines.join('\n\n'),
    confirmLabel: t('documents.actions.cancel'),
    cancelLabel: t('documents.cancel.keep'),
    danger: true,
  };
}

/** Throws instead when the document cannot be deleted. */
export async function deleteQuestion(
  books: Books,
  t: QuestionLabels,
  document: Saved<Document>,
): Promise<Question> {
  await guardDelete(books, document);
  return {
    title: document.number
      ? t('documents.cancel.deleteTitle', { number: numberText(document.number) })
      : t('documents.cancel.deleteDraftTitle'),
    message: t('documents.cancel.final'),
    confirmLabel: t('common.delete'),
    cancelLabel: t('documents.cancel.keep'),
    danger: true,
  };
}

function priceText(price: Paise | null): string {
  return price === null ? '–' : formatRupees(price);
}

function describePrices(t: QuestionLabels, { name, before, after }: NewPrices): string {
  const changes = ITEM_PRICES.filter((price) => before[price] !== after[price]).map(
    (price) =>
      `${t(`items.fields.${price}`)}: ${priceText(before[price])} → ${priceText(after[price])}`,
  );
  return [name, ...changes].join('\n');
}

export function pricesQuestion(t: QuestionLabels, changes: readonly NewPrices[]): Question {
  const descriptions = changes.map((change) => describePrices(t, change));
  return {
    title: t('documents.prices.title'),
    message: firstFew(t, descriptions),
    confirmLabel: t('documents.prices.update'),
    cancelLabel: t('documents.prices.keep'),
  };
}

export function startAgainQuestion(t: QuestionLabels): Question {
  return {
    title: t('documents.editor.startAgain'),
    message: t('common.leave.message'),
    confirmLabel: t('documents.editor.startAgain'),
    cancelLabel: t('common.leave.stay'),
    danger: true,
  };
}
