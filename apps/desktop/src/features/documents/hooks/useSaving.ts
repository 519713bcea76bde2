import { useRef } from 'react';
import { useNavigate } from 'react-router';

import { confirm, showToast } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  adoptPrices,
  type Bill,
  newPricesOn,
  pricesQuestion,
  saveDraft,
} from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';

import { billLink, entryLink } from '../links';
import { useIssue } from './useIssue';
import { paperSizeFor, usePrintBill } from './usePaper';

import type { Entry } from './useEntry';
import type { Document } from '@bahi/core/records';

export type SaveWay = 'issue' | 'print' | 'draft';

export function useSaving(
  { keeper, number }: Entry,
  typedBill: () => Bill,
): (way: SaveWay) => Promise<void> {
  const t = useText();
  const books = useBooks();
  const navigate = useNavigate();
  const issue = useIssue();
  const print = usePrintBill();
  const keepAsDraft = useBooksAction(saveDraft);
  const adopt = useBooksAction(adoptPrices);
  const isSaving = useRef(false);
  const isNew = number === '';

  async function offerPrices(purchase: Document): Promise<void> {
    const changes = await newPricesOn(books, purchase);
    if (changes.length > 0 && (await confirm(pricesQuestion(t, changes)))) await adopt(changes);
  }

  /** A cash sale leaves the screen ready for the next customer. Any other bill is shown. */
  async function save(bill: Bill, andPrint: boolean): Promise<void> {
    const document = await issue(bill);
    if (!document) return;
    keeper.drop();

    const { id, kind, grandTotal } = document;
    const atCounter = isNew && kind === 'cashSale';
    if (atCounter) showToast(t('counter.sold', { amount: formatRupees(grandTotal) }));
    await navigate(atCounter ? entryLink({ kind }) : billLink(document), { replace: true });
    if (andPrint) await print(id, paperSizeFor(kind), { atOnce: atCounter });
    if (isNew) await offerPrices(document);
  }

  async function saveAsDraft(bill: Bill): Promise<void> {
    await keepAsDraft(bill);
    keeper.drop();
    showToast(t('common.saved'));
    await navigate('/bills', { replace: true });
  }

  return async (way) => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await (way === 'draft' ? saveAsDraft(typedBill()) : save(typedBill(), way === 'print'));
    } finally {
      isSaving.current = false;
    }
  };
}
