import { showError } from '@/components';
import { useBooks } from '@/providers/session';

import { readPrintedBill } from '../printed-bill';
import { useBillCopies } from './useBillCopies';
import { usePrinterSetup } from './usePrinterSetup';
import { useThermalPrinter } from './useThermalPrinter';

interface Receipts {
  print: (documentId: string) => Promise<void>;
  share: (documentId: string) => Promise<void>;
  /** Does what the printer's settings ask for after a sale. It shows a failure and never rejects. */
  afterSale: (documentId: string) => Promise<void>;
}

/** Receipts for a sale that is already saved. A customer is waiting, so the server is not asked. */
export function useReceipt(): Receipts {
  const books = useBooks();
  const copies = useBillCopies();
  const thermal = useThermalPrinter();
  const [{ paper, afterEachSale, drawer }] = usePrinterSetup();

  async function followSettings(id: string): Promise<void> {
    if (!thermal) return;
    const bill = await readPrintedBill(books, id);
    const openDrawer = drawer && bill.document.money.some(({ mode }) => mode === 'cash');
    if (afterEachSale) await copies.print(bill, paper, { openDrawer });
    else if (openDrawer) await thermal.openDrawer();
  }

  return {
    print: async (id) => copies.print(await readPrintedBill(books, id), paper),
    share: async (id) => copies.sharePdf(await readPrintedBill(books, id), paper),
    afterSale: (id) => followSettings(id).catch(showError),
  };
}
