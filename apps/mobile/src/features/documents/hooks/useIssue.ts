import { confirm, showError } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  adoptPrices,
  type Bill,
  issueBill,
  newPricesOn,
  pricesQuestion,
  withBatches,
} from '@bahi/core/documents';

import { useConfirmWarnings } from './useConfirmWarnings';

import type { Document } from '@bahi/core/records';

function useOfferPrices(): (purchase: Document) => Promise<void> {
  const t = useText();
  const books = useBooks();
  const adopt = useBooksAction(adoptPrices);

  return async (purchase) => {
    const changes = await newPricesOn(books, purchase);
    if (changes.length > 0 && (await confirm(pricesQuestion(t, changes)))) await adopt(changes);
  };
}

/** Warns, saves, and resolves to whether it did. A new purchase then offers its prices. */
export function useIssue({ isEdit = false } = {}): (bill: Bill) => Promise<boolean> {
  const books = useBooks();
  const issue = useBooksAction(issueBill);
  const confirmWarnings = useConfirmWarnings();
  const offerPrices = useOfferPrices();

  return async (written) => {
    const bill = await withBatches(books, written);
    if (!(await confirmWarnings(bill))) return false;
    const document = await issue(bill);
    if (!isEdit) offerPrices(document).catch(showError);
    return true;
  };
}
