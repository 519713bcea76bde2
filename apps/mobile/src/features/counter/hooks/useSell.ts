import { useConfirmWarnings } from '@/features/documents/hooks/useConfirmWarnings';
import { useReceipt } from '@/features/printing/hooks/useReceipt';
import { useBooksAction } from '@/providers/queries';

import type { Checkout, Tender, Till } from '@bahi/core/counter';
import type { Paise } from '@bahi/core/money';

/** Saves the sale first and prints after. Resolves to whether it was saved. */
export function useSell(till: Till): (total: Paise, tender: Tender) => Promise<boolean> {
  const confirmWarnings = useConfirmWarnings();
  const receipt = useReceipt();
  const sell = useBooksAction((_books, checkout: Checkout) => till.sell(checkout));

  // Short stock is already marked on its line, and is too common to stop the queue for.
  const approve: Checkout['approve'] = (bill) => confirmWarnings(bill, { checksStock: false });

  return async (total, tender) => {
    const sale = await sell({ total, tender, approve });
    if (sale) void receipt.afterSale(sale.id);
    return sale !== null;
  };
}
