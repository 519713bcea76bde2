import { showsTax } from './heading';
import { stateTaxName } from '../../gst';
import { formatAmount, formatHalfPercent, formatPercent, type Percent } from '../../money';

import type { Fact, PaperLabels, TaxTable } from './types';
import type { LineFigures, Taxes } from '../../documents';
import type { Document, DocumentLine } from '../../records';

interface TaxHead {
  key: keyof Taxes;
  name: string;
  formatRate: (gstRate: Percent) => string;
}

type TaxGroup = LineFigures & Pick<DocumentLine, 'hsn' | 'gstRate'>;

function taxHeads({ tax, placeOfSupply }: Document): TaxHead[] {
  if (tax === 'interState') return [{ key: 'igst', name: 'IGST', formatRate: formatPercent }];
  return [
    { key: 'cgst', name: 'CGST', formatRate: formatHalfPercent },
    { key: 'sgst', name: stateTaxName(placeOfSupply), formatRate: formatHalfPercent },
  ];
}

/** Adds up the lines that share a key, lowest rate first. */
function summedBy(lines: DocumentLine[], keyOf: (line: DocumentLine) => string): TaxGroup[] {
  const groups = new Map<string, TaxGroup>();
  for (const line of lines) {
    const key = keyOf(line);
    const sum = groups.get(key) ?? { taxable: 0, cgst: 0, sgst: 0, igst: 0 };
    groups.set(key, {
      hsn: line.hsn,
      gstRate: line.gstRate,
      taxable: sum.taxable + line.taxable,
      cgst: sum.cgst + line.cgst,
      sgst: sum.sgst + line.sgst,
      igst: sum.igst + line.igst,
    });
  }
  return [...groups.values()].sort((a, b) => a.gstRate - b.gstRate);
}

/** Tax by HSN and rate. */
export function taxTableOf(document: Document, t: PaperLabels): TaxTable | null {
  if (!showsTax(document)) return null;
  const heads = taxHeads(document);
  const groups = summedBy(document.lines, (line) => `${line.hsn} ${line.gstRate}`);
  return {
    headings: ['HSN/SAC', t('printing.paper.taxable'), 'GST', ...heads.map(({ name }) => name)],
    rows: groups.map((group) => [
      group.hsn || '-',
      formatAmount(group.taxable),
      formatPercent(group.gstRate),
      ...heads.map(({ key }) => formatAmount(group[key])),
    ]),
  };
}

/** Each tax at each rate, such as `CGST 9%`, with its amount. */
export function taxesByRate(document: Document): Fact[] {
  if (!showsTax(document)) return [];
  const taxedLines = document.lines.filter((line) => line.gstRate > 0);
  return summedBy(taxedLines, (line) => String(line.gstRate)).flatMap((group) =>
    taxHeads(document).map(({ key, name, formatRate }) => ({
      label: `${name} ${formatRate(group.gstRate)}`,
      value: formatAmount(group[key]),
    })),
  );
}
