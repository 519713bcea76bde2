import { confirm } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { type Bill, issueBill, warningsQuestion, withBatches } from '@bahi/core/documents';

import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

/** Warns and saves. Null when the person turned back at a warning. */
export function useIssue(): (bill: Bill) => Promise<Saved<Document> | null> {
  const t = useText();
  const books = useBooks();
  const issue = useBooksAction(issueBill);

  return async (written) => {
    const bill = await withBatches(books, written);
    // Short stock is marked on its line, and is too common to stop the counter's queue for.
    const warnings = await warningsQuestion(books, t, bill, {
      checksStock: bill.kind !== 'cashSale',
    });
    return !warnings || (await confirm(warnings)) ? issue(bill) : null;
  };
}
