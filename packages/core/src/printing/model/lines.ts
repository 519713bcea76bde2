import { showsTax } from './heading';
import { formatDay } from '../../dates';
import { lineAmount } from '../../documents';
import { unitLabel } from '../../gst';
import { formatAmount, formatPercent, formatQuantity } from '../../money';
import { type Document, type DocumentLine, taxOf } from '../../records';

import type { LineColumn, PaperLabels, PrintLine } from './types';

function joined(parts: (string | false | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function detailsOf({ note, batch, mrp = 0, rate }: DocumentLine, t: PaperLabels): string {
  return joined(
    [
      note,
      batch && t('printing.paper.batch', { code: batch.code }),
      batch?.expiry && t('printing.paper.expiry', { date: formatDay(batch.expiry) }),
      mrp > rate && `MRP ${formatAmount(mrp)}`,
    ],
    ', ',
  );
}

/** A discount on the whole bill is shown on its lines, in rupees, so that each row reads across. */
function discountOf(line: DocumentLine, document: Document): string {
  if (document.billDiscount === 0) return line.discount > 0 ? formatPercent(line.discount) : '';
  const charged = line.taxable + (line.taxIncluded ? taxOf(line) : 0);
  const discount = lineAmount({ ...line, discount: 0 }) - charged;
  return discount > 0 ? formatAmount(discount) : '';
}

export function linesOf(document: Document, t: PaperLabels): PrintLine[] {
  const isTaxed = showsTax(document);
  const isRegistered = document.shop.scheme !== 'unregistered';

  return document.lines.map((line, index) => {
    const hsn = isRegistered ? line.hsn : '';
    const gstRate = isTaxed ? formatPercent(line.gstRate) : '';
    const quantity = `${formatQuantity(line.qty)} ${unitLabel(t, line.unit, line.qty)}`;
    const per = line.ratePer && unitLabel(t, line.ratePer.unit);
    const rate = joined([formatAmount(line.rate), per], '/');
    const discount = discountOf(line, document);
    const addsTax = !line.taxIncluded && taxOf(line) > 0;
    return {
      serial: String(index + 1),
      name: line.name,
      details: detailsOf(line, t),
      hsn,
      quantity,
      rate,
      discount,
      taxable: isTaxed ? formatAmount(line.taxable) : '',
      gstRate,
      amount: formatAmount(line.taxable + taxOf(line)),
      taxNote: joined([hsn && `HSN ${hsn}`, gstRate && `GST ${gstRate}`], ', '),
      working: joined(
        [`${quantity} x ${rate}`, discount && `- ${discount}`, addsTax && '+ GST'],
        ' ',
      ),
    };
  });
}

/** The columns that have something in them. */
export function columnsOf(lines: PrintLine[], t: PaperLabels): LineColumn[] {
  const columns: LineColumn[] = [
    { key: 'serial', heading: '#' },
    { key: 'name', heading: t('printing.paper.item') },
    { key: 'hsn', heading: 'HSN/SAC' },
    { key: 'quantity', heading: t('printing.paper.quantity') },
    { key: 'rate', heading: t('printing.paper.rate') },
    { key: 'discount', heading: t('printing.paper.discount') },
    { key: 'taxable', heading: t('printing.paper.taxable') },
    { key: 'gstRate', heading: 'GST' },
    { key: 'amount', heading: t('common.amount') },
  ];
  return columns.filter(({ key }) => lines.some((line) => line[key] !== ''));
}
