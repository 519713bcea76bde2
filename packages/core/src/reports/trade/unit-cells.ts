import { unitLabel } from '../../gst';
import { ONE_UNIT, type Quantity } from '../../money';

import type { ReportLabels } from '../labels';

/** Every quantity from this one up takes the same word. */
const SEVERAL = 2 * ONE_UNIT;

/** `unitLabel` for a table of thousands of items, which looks each word up only once. */
export function unitCells(t: ReportLabels): (unit: string, qty: Quantity) => string {
  const words = new Map<string, string>();
  return (unit, qty) => {
    const key = `${Math.min(Math.abs(qty), SEVERAL)} ${unit}`;
    const word = words.get(key) ?? unitLabel(t, unit, qty);
    words.set(key, word);
    return word;
  };
}
