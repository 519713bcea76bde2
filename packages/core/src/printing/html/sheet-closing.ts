import { type Block, fact, GAP, image, NOTHING, padded, picture, row, stack, text } from './blocks';
import { LINE_HEIGHT, textHeight } from './measure';
import { modulesSvg } from './page';
import { narrowestTaxTable, remarkTable, type Table, tableBlock, taxTable } from './tables';

import type { Modules } from '../codes';
import type { Fact, PrintModel, TaxTable } from '../model/types';

const QR_SIZE = 10;
const SIGNATURE_WIDTH = 15;
const TALLEST_SHORT_REMARK = 8 * LINE_HEIGHT;
const MOST_TAX_ROWS_BESIDE_TOTALS = 8;

function remarkBlock({ label, value }: Fact, width: number): Block {
  return stack([text(label, width, 'caption'), text(value, width)]);
}

function totalsBlock({ sums, total, settlement }: PrintModel, width: number): Block {
  const inside = width - 1;
  const figure = (each: Fact): Block => padded('', fact(each, inside), 0.1, 0.5);
  return stack(
    [
      stack(sums.map(figure)),
      padded('band', fact(total, inside, 'total'), 0.4, 0.5),
      stack(settlement.map(figure)),
    ],
    0.3,
  );
}

function signatureBlock({ signature }: PrintModel, width: number): Block {
  const parts = [
    text(signature.forShop, width, 'strong'),
    image(signature.image, 12, 4),
    text(signature.caption, width, 'faint'),
  ];
  return padded('signature', stack(parts), 0, 0.5);
}

function signOff(model: PrintModel, remarks: Fact[], qr: Modules | null, width: number): Block {
  const { upi } = model;
  const middle = width - SIGNATURE_WIDTH - GAP - (qr ? QR_SIZE : 0);
  const notes = upi ? [{ label: upi.caption, value: `UPI: ${upi.id}` }, ...remarks] : remarks;
  const cells: [Block, number][] = [
    [
      stack(
        notes.map((note) => remarkBlock(note, middle)),
        GAP / 2,
      ),
      middle,
    ],
    [signatureBlock(model, SIGNATURE_WIDTH - 1), SIGNATURE_WIDTH],
  ];
  if (qr) cells.unshift([picture(modulesSvg(qr), QR_SIZE, QR_SIZE), QR_SIZE]);
  return padded('sign-off', row('', cells), GAP * 0.7);
}

/**
 * All that follows the lines. It stays together on the last page, but a tax table or a remark
 * too large for that goes ahead of it as one of the `tables`, which may run over pages.
 */
export function closing(
  model: PrintModel,
  qr: Modules | null,
  width: number,
): { tables: Table[]; end: Block } {
  const left = width * 0.6;
  const right = width - left - 1.5 * GAP;
  const isShort = ({ value }: Fact): boolean =>
    textHeight(value, width / 2) <= TALLEST_SHORT_REMARK;
  const isSmall = (taxes: TaxTable): boolean =>
    taxes.rows.length <= MOST_TAX_ROWS_BESIDE_TOTALS && narrowestTaxTable(taxes) <= left;

  const tables = model.remarks
    .filter((remark) => !isShort(remark))
    .map((remark) => remarkTable(remark, width));
  let taxes = NOTHING;
  if (model.taxTable && isSmall(model.taxTable)) taxes = tableBlock(taxTable(model.taxTable, left));
  else if (model.taxTable) tables.unshift(taxTable(model.taxTable, width));

  const reckoning = row('reckoning', [
    [stack([taxes, remarkBlock(model.inWords, left)], GAP), left],
    [totalsBlock(model, right), right],
  ]);
  return {
    tables,
    end: stack([reckoning, signOff(model, model.remarks.filter(isShort), qr, width)], GAP),
  };
}
