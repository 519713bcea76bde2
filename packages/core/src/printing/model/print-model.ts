import { formatDay } from '../../dates';
import { formatMoney } from '../../money';
import { numberText } from '../../records';
import { upiLink } from '../upi';
import { headingOf, isSaleBill } from './heading';
import { columnsOf, linesOf } from './lines';
import { addressesOf, factsOf, remarksOf, traderLines } from './particulars';
import { taxTableOf } from './taxes';
import { totalsOf } from './totals';

import type { PrintSource } from '../source';
import type { PaperLabels, PrintModel } from './types';

function upiOf({ document, stationery, due }: PrintSource, t: PaperLabels): PrintModel['upi'] {
  const { upiId } = stationery;
  if (!upiId || !due || !isSaleBill(document)) return null;
  const note = numberText(document.number);
  return {
    id: upiId,
    link: upiLink({ upiId, payee: document.shop.name, amount: due, note }),
    caption: t('printing.paper.scanToPay', { amount: formatMoney(due) }),
  };
}

/** `t` must speak the language that the source's stationery names. */
export function printModel(source: PrintSource, t: PaperLabels): PrintModel {
  const { document, stationery } = source;
  const { shop, party } = document;
  const heading = headingOf(document, stationery.language, t);
  const lines = linesOf(document, t);

  return {
    ...heading,
    ...totalsOf(source, t),
    template: stationery.template,
    language: stationery.language,
    name: [heading.stamp, heading.title, numberText(document.number), (party ?? shop).name].join(
      ' ',
    ),
    reference: `${numberText(document.number)} ${formatDay(document.date)}`.trim(),
    shop: { name: shop.name, lines: traderLines(shop, t), logo: stationery.logo },
    addresses: addressesOf(document, t),
    facts: factsOf(source, t),
    columns: columnsOf(lines, t),
    lines,
    taxTable: taxTableOf(document, t),
    upi: upiOf(source, t),
    remarks: remarksOf(source, t),
    signature: {
      forShop: t('printing.paper.forShop', { name: shop.name }),
      image: document.state === 'issued' ? stationery.signature : null,
      caption: t('printing.paper.signatory'),
    },
    pageLabel: (page, pages) => t('printing.paper.page', { page, pages }),
  };
}
