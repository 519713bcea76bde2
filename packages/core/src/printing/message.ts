import { formatDay } from '../dates';
import { formatRupees } from '../money';
import { numberText } from '../records';
import { headingOf, isSaleBill } from './model/heading';

import type { PaperLabels } from './model/types';
import type { PrintSource } from './source';

export interface ChatMessage {
  phone: string;
  text: string;
}

/** A few lines about a bill, for the party's chat. A link to a chat cannot carry the file. */
export function billMessage(source: PrintSource, t: PaperLabels): ChatMessage {
  const { document, stationery, due } = source;
  const { title, localTitle, stamp } = headingOf(document, stationery.language, t);
  const { upiId } = stationery;
  const isOwed = isSaleBill(document) && due !== null && due > 0;
  const lines = [
    stamp,
    t('printing.message.total', {
      title: localTitle || title,
      number: numberText(document.number),
      shop: document.shop.name,
      date: formatDay(document.date),
      amount: formatRupees(document.grandTotal),
    }),
    isOwed && t('printing.message.due', { amount: formatRupees(due) }),
    isOwed && upiId && t('printing.message.upi', { upiId }),
  ];
  return { phone: source.partyPhone, text: lines.filter(Boolean).join('\n') };
}
