import { qrModules } from '../codes';
import { isRoll, type PaperSize, type Printable } from '../paper';
import { rollHtml } from './roll';
import { sheetHtml } from './sheet';
import { receiptRows } from '../thermal/receipt';

import type { PrintModel } from '../model/types';

/** A document as HTML for a PDF or a print dialog: its first copy, or on sheets all of them. */
export async function billHtml(
  model: PrintModel,
  size: PaperSize,
  { allCopies = false } = {},
): Promise<Printable> {
  if (isRoll(size)) return rollHtml(model, await receiptRows(model), size);
  const qr = model.upi && (await qrModules(model.upi.link));
  return sheetHtml(model, size, qr, allCopies ? model.copies : [model.copies[0]]);
}
