import { ROLLS, type RollSize } from '../paper';
import { checkBarsFit, type LabelRun } from './label';

import type { ReceiptRow } from '../thermal/rows';

const THINNEST_BAR_DOTS = 2;
const BAR_HEIGHT_DOTS = 64;

function rowsOf({ name, price, barcode, modules }: LabelRun): ReceiptRow[] {
  return [
    { kind: 'text', text: name, align: 'centre' },
    { kind: 'text', text: price, align: 'centre', weight: 'bold' },
    { kind: 'barcode', modules, height: BAR_HEIGHT_DOTS },
    { kind: 'text', text: barcode, align: 'centre' },
    { kind: 'rule', character: '-' },
  ];
}

/** Labels one below another, with a line to cut along. */
export function labelRows(runs: LabelRun[], paper: RollSize): ReceiptRow[] {
  checkBarsFit(runs, ROLLS[paper].dots / THINNEST_BAR_DOTS);
  return runs.flatMap((run) => Array<ReceiptRow[]>(run.copies).fill(rowsOf(run)).flat());
}
