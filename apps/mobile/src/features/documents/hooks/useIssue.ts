import { confirm, showError } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  adoptPrices,
  type Bill,
  issueBill,
  ITEM_PRICES,
  type NewPrices,
  newPricesOn,
  withBatches,
} from '@bahi/core/documents';
import { formatRupees, type Paise } from '@bahi/core/money';

import { firstFew } from '../wording';
import { useConfirmWarnings } from './useConfirmWarnings';

import type { Document } from '@bahi/core/records';
import type { Translate } from '@bahi/i18n';

function priceText(price: Paise | null): string {
  return price === null ? '–' : formatRupees(price);
}

function describePrices(t: Translate, { name, before, after }: NewPrices): string {
  const changes = ITEM_PRICES.filter((price) => before[price] !== after[price]).map(
    (price) =>
      `${t(`items.fields.${price}`)}: ${priceText(before[price])} → ${priceText(after[price])}`,
  );
  return [name, ...changes].join('\n');
}

function useOfferPrices(): (purchase: Document) => Promise<void> {
  const t = useText();
  const books = useBooks();
  const adopt = useBooksAction(adoptPrices);

  return async (purchase) => {
    const changes = await newPricesOn(books, purchase);
    if (changes.length === 0) return;
    const descriptions = changes.map((change) => describePrices(t, change));
    const agreed = await confirm({
      title: t('documents.prices.title'),
      message: firstFew(t, descriptions),
      confirmLabel: t('documents.prices.update'),
      cancelLabel: t('documents.prices.keep'),
    });
    if (agreed) await adopt(changes);
  };
}

/** Warns, saves, and resolves to whether it did. A new purchase then offers its prices. */
export function useIssue(isEdit: boolean): (bill: Bill) => Promise<boolean> {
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
