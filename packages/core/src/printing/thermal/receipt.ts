import { qrModules } from '../codes';
import { TEMPLATE_STYLES } from '../templates';

import type { ReceiptRow, TextRow } from './rows';
import type { Fact, PrintLine, PrintModel } from '../model/types';

const LOGO_DOTS = 120;
const SIGNATURE_DOTS = 64;
const SPACE: ReceiptRow = { kind: 'space' };

/** A row for each line of the text, and none for a blank one. */
function say(text: string, look: Omit<TextRow, 'kind' | 'text'> = {}): ReceiptRow[] {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  return lines.map((line) => ({ kind: 'text', text: line, ...look }));
}

function headRows(model: PrintModel): ReceiptRow[] {
  const { name, lines, logo } = model.shop;
  // A logo is always printed in the middle.
  const align = logo ? 'centre' : TEMPLATE_STYLES[model.template].receipt.align;
  const logoRows: ReceiptRow[] = logo ? [{ kind: 'image', uri: logo, height: LOGO_DOTS }] : [];
  return [
    ...say(model.declaration, { align }),
    ...logoRows,
    ...say(name, { align, weight: 'large' }),
    ...say(lines.join('\n'), { align }),
    SPACE,
    ...say(model.title, { align, weight: 'bold' }),
    ...say(model.localTitle, { align }),
    ...say(model.copies[0], { align }),
    ...say(model.stamp && `*** ${model.stamp.toUpperCase()} ***`, { align, weight: 'large' }),
  ];
}

function particularRows({ facts, addresses }: PrintModel): ReceiptRow[] {
  return [
    ...facts.flatMap(({ label, value }) => say(`${label}: ${value}`)),
    ...addresses.flatMap(({ heading, name, lines }) => [
      ...say(`${heading}: ${name}`, { weight: 'bold' }),
      ...say(lines.join('\n')),
    ]),
  ];
}

function lineRows(line: PrintLine): ReceiptRow[] {
  return [
    ...say(line.name, { weight: 'bold' }),
    ...say([line.taxNote, line.details].filter(Boolean).join(', ')),
    { kind: 'text', text: line.working, figure: line.amount },
  ];
}

function figureRow({ label, value }: Fact): TextRow {
  return { kind: 'text', text: label, figure: value, align: 'right' };
}

async function upiRows({ upi }: PrintModel): Promise<ReceiptRow[]> {
  if (!upi) return [];
  return [
    { kind: 'qr', modules: await qrModules(upi.link) },
    ...say(upi.caption, { align: 'centre', weight: 'bold' }),
    ...say(`UPI: ${upi.id}`, { align: 'centre' }),
    SPACE,
  ];
}

function signatureRows({ signature }: PrintModel): ReceiptRow[] {
  return [
    signature.image ? { kind: 'image', uri: signature.image, height: SIGNATURE_DOTS } : SPACE,
    ...say(signature.caption, { align: 'centre' }),
  ];
}

/** A document on a roll. The printer, the PDF and Preview all draw these rows. */
export async function receiptRows(model: PrintModel): Promise<ReceiptRow[]> {
  const rule: ReceiptRow = {
    kind: 'rule',
    character: TEMPLATE_STYLES[model.template].receipt.rule,
  };
  return [
    ...headRows(model),
    rule,
    ...particularRows(model),
    rule,
    ...model.lines.flatMap(lineRows),
    rule,
    ...model.sums.map(figureRow),
    { ...figureRow(model.total), weight: 'large' },
    ...say(model.inWords.value),
    ...model.settlement.map(figureRow),
    SPACE,
    ...(await upiRows(model)),
    ...model.remarks.flatMap(({ label, value }) => [
      ...say(label, { weight: 'bold' }),
      ...say(value),
    ]),
    ...signatureRows(model),
  ];
}
