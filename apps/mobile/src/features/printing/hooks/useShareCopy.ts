import { useBooks } from '@/providers/session';

import { readPrintedBill } from '../printed-bill';
import { useBillCopies } from './useBillCopies';

/** Shares a bill as an A4 PDF without opening it. */
export function useShareCopy(): (documentId: string) => Promise<void> {
  const books = useBooks();
  const { sharePdf } = useBillCopies();
  return async (id) => sharePdf(await readPrintedBill(books, id), 'A4');
}
