import { type Document, DOCUMENT_RULES } from '../../records';

import type { Heading, PaperLabels } from './types';

// The CGST Rules prescribe these words (rules 5, 46, 46A, 48, 49, 53 and 55), so no language
// replaces them.

const COMPOSITION_WORDS = 'Composition taxable person, not eligible to collect tax on supplies';

const COPIES = {
  goods: ['ORIGINAL FOR RECIPIENT', 'DUPLICATE FOR TRANSPORTER', 'TRIPLICATE FOR SUPPLIER'],
  services: ['ORIGINAL FOR RECIPIENT', 'DUPLICATE FOR SUPPLIER'],
  challan: ['ORIGINAL FOR CONSIGNEE', 'DUPLICATE FOR TRANSPORTER', 'TRIPLICATE FOR CONSIGNER'],
  unmarked: [''],
} satisfies Record<string, Heading['copies']>;

export function isSaleBill({ kind }: Document): boolean {
  return DOCUMENT_RULES[kind].posts?.account === 'sales';
}

/** A regular dealer's bill for exempt goods alone has no tax columns either. */
export function showsTax({ tax, lines }: Document): boolean {
  return tax !== 'none' && lines.some((line) => line.treatment === 'taxable');
}

function prescribedTitle(document: Document): string | null {
  if (document.shop.scheme === 'unregistered') return null;
  if (document.kind === 'creditNote') return 'Credit Note';
  if (document.kind === 'challan') return 'Delivery Challan';
  if (!isSaleBill(document)) return null;
  if (!showsTax(document)) return 'Bill of Supply';

  const isMixed = document.lines.some((line) => line.treatment !== 'taxable');
  return isMixed && !document.party?.gstin ? 'Invoice-cum-Bill of Supply' : 'Tax Invoice';
}

function declarationOf(document: Document, t: PaperLabels): string {
  if (isSaleBill(document) && document.shop.scheme === 'composition') return COMPOSITION_WORDS;
  const looksLikeInvoice = DOCUMENT_RULES[document.kind].convertsTo === 'invoice';
  return looksLikeInvoice && showsTax(document) ? t('printing.paper.notTaxInvoice') : '';
}

function copiesOf(document: Document): Heading['copies'] {
  if (document.shop.scheme === 'unregistered' || document.state === 'draft') return COPIES.unmarked;
  if (document.kind === 'challan') return COPIES.challan;
  if (!isSaleBill(document)) return COPIES.unmarked;
  const isAllServices = document.lines.every((line) => line.hsn.startsWith('99'));
  return isAllServices ? COPIES.services : COPIES.goods;
}

export function headingOf(document: Document, language: string, t: PaperLabels): Heading {
  const prescribed = prescribedTitle(document);
  const ownWords = t(
    isSaleBill(document) ? 'printing.paper.bill' : `common.kinds.${document.kind}`,
  );
  return {
    title: prescribed ?? ownWords,
    localTitle: prescribed && language !== 'en' ? ownWords : '',
    declaration: declarationOf(document, t),
    stamp: document.state === 'issued' ? '' : t(`printing.paper.${document.state}`),
    copies: copiesOf(document),
  };
}
