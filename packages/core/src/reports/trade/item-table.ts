import { unitLabel } from '../../gst';
import { ONE_UNIT, type Paise, type Quantity } from '../../money';
import { summedTable } from '../report';
import { column, type ReportRow } from '../table';

import type { ReportLabels } from '../labels';

/** Lines of no item come as one, which has only a value. */
export interface ItemFigures {
  id: string | null;
  name: string;
  unit: string | null;
  qty: Quantity | null;
  value: Paise;
}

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

export function itemTable(t: ReportLabels, items: ItemFigures[]): ReturnType<typeof summedTable> {
  const columns = [
    column(t('reports.columns.item'), 'text', 'title'),
    column(t('common.quantity'), 'quantity', 'detail'),
    column(t('reports.columns.unit'), 'text', 'unit'),
    column(t('reports.columns.value'), 'money', 'figure'),
  ];
  const unitCell = unitCells(t);
  const rows = items.map(({ id, name, qty, unit, value }): ReportRow => ({
    cells: [name, qty, unit && unitCell(unit, qty ?? 0), value],
    link: id ? { table: 'item', id } : undefined,
  }));
  return summedTable(t, columns, rows);
}
