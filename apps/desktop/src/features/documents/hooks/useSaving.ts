import { useRef, useState } from 'react';
import { useNavigate } from 'react-router';

import { confirm, showError, showToast } from '@/components';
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
import { Problem } from '@bahi/core/problems';

import { billLink, entryLink } from '../links';
import { useIssue } from './useIssue';
import { paperSizeFor, usePrintBill } from './usePaper';

import type { Entry } from './useEntry';
import type { Saved } from '@bahi/core/books';
import type { Document } from '@bahi/core/records';

export type SaveWay = 'issue' | 'print' | 'draft';

export interface Saving {
  onSave: (way: SaveWay) => Promise<void>;
  /** Why the bill on the screen was not saved. It goes as soon as the bill changes. */
  refusal: Problem | null;
}

export function useSaving({ keeper, number }: Entry, shown: Bill, typedBill: () => Bill): Saving {
  const t = useText();
  const books = useBooks();
  const navigate = useNavigate();
  const issue = useIssue();
  const print = usePrintBill();
  const keepAsDraft = useBooksAction(saveDraft);
  const adopt = useBooksAction(adoptPrices);
  const isSaving = useRef(false);
  const [refused, setRefused] = useState<{ bill: Bill; problem: Problem }>();
  const isNew = number === '';

  async function offerPrices(purchase: Document): Promise<void> {
    const changes = await newPricesOn(books, purchase);
    if (changes.length > 0 && (await confirm(pricesQuestion(t, changes)))) await adopt(changes);
  }

  /** A cash sale leaves the screen ready for the next customer. Any other bill is shown. */
  async function moveOn(document: Saved<Document>, andPrint: boolean): Promise<void> {
    const { id, kind, grandTotal } = document;
    const atCounter = isNew && kind === 'cashSale';
    if (atCounter) showToast(t('counter.sold', { amount: formatRupees(grandTotal) }));
    await navigate(atCounter ? entryLink({ kind }) : billLink(document), { replace: true });
    if (andPrint) await print(id, paperSizeFor(kind), { atOnce: atCounter });
    if (isNew) await offerPrices(document);
  }

  async function save(bill: Bill, andPrint: boolean): Promise<void> {
    const document = await issue(bill);
    if (!document) return;
    keeper.drop();
    // The bill is saved and its screen is going, so what fails from here on is no refusal.
    await moveOn(document, andPrint).catch(showError);
  }

  async function saveAsDraft(bill: Bill): Promise<void> {
    await keepAsDraft(bill);
    keeper.drop();
    showToast(t('common.saved'));
    await navigate('/bills', { replace: true });
  }

  async function onSave(way: SaveWay): Promise<void> {
    if (isSaving.current) return;
    const bill = typedBill();
    isSaving.current = true;
    try {
      await (way === 'draft' ? saveAsDraft(bill) : save(bill, way === 'print'));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      setRefused({ bill, problem: error });
    } finally {
      isSaving.current = false;
    }
  }

  return { onSave, refusal: refused?.bill === shown ? refused.problem : null };
}
