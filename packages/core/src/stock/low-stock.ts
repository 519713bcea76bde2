import { getBusiness } from '../business';
import { countLowStock, listItems } from '../items';

import type { Books } from '../books';

const NAMED = 3;

export interface LowStockSummary {
  count: number;
  /** `Annapurna Stores: Atta, Salt, Sugar…` */
  sample: string;
}

/** What an alert has room to say. Null when nothing is low. */
export async function summariseLowStock(books: Books): Promise<LowStockSummary | null> {
  const count = await countLowStock(books);
  if (count === 0) return null;

  const first = await listItems(books, { filter: 'low' }, { offset: 0, limit: NAMED });
  const names = first.map(({ item }) => item.name).join(', ');
  const { name } = await getBusiness(books);
  return { count, sample: `${name}: ${names}${count > NAMED ? '…' : ''}` };
}
