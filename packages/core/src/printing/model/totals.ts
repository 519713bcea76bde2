import { formatAmount, formatMoney, type Paise, sumOf } from '../../money';
import { type Document, DOCUMENT_RULES, moneyWith } from '../../records';
import { amountInWords } from '../amount-in-words';
import { showsTax } from './heading';
import { taxesByRate } from './taxes';

import type { PrintSource } from '../source';
import type { Fact, PaperLabels, Totals } from './types';

function unlessZero(label: string, amount: Paise): Fact[] {
  return amount === 0 ? [] : [{ label, value: formatAmount(amount) }];
}

function sumsOf(document: Document, t: PaperLabels): Fact[] {
  const isTaxed = showsTax(document);
  if (!isTaxed && document.roundOff === 0) return [];
  const label = t(isTaxed ? 'printing.paper.taxable' : 'printing.paper.subtotal');
  return [
    { label, value: formatAmount(document.taxableTotal) },
    ...taxesByRate(document),
    ...unlessZero(t('printing.paper.roundOff'), document.roundOff),
  ];
}

function changeOf({ money, tendered = 0 }: Document, t: PaperLabels): Fact[] {
  const cash = sumOf(money, (part) => (part.mode === 'cash' ? part.amount : 0));
  if (tendered <= cash) return [];
  return [
    { label: t('printing.paper.tendered'), value: formatAmount(tendered) },
    { label: t('printing.paper.change'), value: formatAmount(tendered - cash) },
  ];
}

/** It names the modes when all that was paid came with the bill. */
function paidLabel(document: Document, paid: Paise, t: PaperLabels): string {
  if (paid !== moneyWith(document)) return t('printing.paper.paid');
  const modes = new Set(document.money.map(({ mode }) => t(`common.modes.${mode}`)));
  return `${t('printing.paper.paid')} (${[...modes].join(', ')})`;
}

function settlementOf({ document, due, returned }: PrintSource, t: PaperLabels): Fact[] {
  const { posts, isReturn } = DOCUMENT_RULES[document.kind];
  if (!posts || document.state !== 'issued') return [];
  if (isReturn) return unlessZero(t('printing.paper.refunded'), moneyWith(document));

  // Goods that come back after they were paid for are credit on the khata, not on this bill.
  const settled = due === null ? moneyWith(document) : document.grandTotal - due;
  const byReturns = Math.max(0, Math.min(returned, settled - moneyWith(document)));
  const paid = settled - byReturns;
  return [
    ...unlessZero(paidLabel(document, paid, t), paid),
    ...changeOf(document, t),
    ...unlessZero(t('printing.paper.returned'), byReturns),
    ...unlessZero(t('printing.paper.due'), due ?? 0),
  ];
}

export function totalsOf(source: PrintSource, t: PaperLabels): Totals {
  const { grandTotal } = source.document;
  return {
    sums: sumsOf(source.document, t),
    total: { label: t('common.total'), value: formatMoney(grandTotal) },
    settlement: settlementOf(source, t),
    inWords: { label: t('printing.paper.inWords'), value: amountInWords(grandTotal) },
  };
}
