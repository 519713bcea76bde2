import { type ReactNode, useState } from 'react';
import { flushSync } from 'react-dom';
import { IoBarcodeOutline } from 'react-icons/io5';

import { Notice } from '@/components';
import { ItemDialog } from '@/features/items/components/ItemDialog';
import { ItemLookup } from '@/features/items/components/ItemLookup';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { needsPrice } from '@bahi/core/counter';
import {
  asksForBatch,
  type BillLine,
  type Editing,
  isPurchase,
  lineForItem,
  unlistedLine,
  withItem,
} from '@bahi/core/documents';
import { findItemByBarcode } from '@bahi/core/items';

import { PriceDialog } from './PriceDialog';
import { BOXES, firstBox, focusBox, quantityBox, takeInTyping } from '../../focus';
import { useScanner } from '../../hooks/useScanner';

import type { OpenLine } from '../../hooks/useOpenLine';
import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

/** An item picked by name goes on to its quantity. After a scan, the next item is awaited. */
type Way = 'picked' | 'scanned';

export function AddItem({ bill, change, onOpen }: Editing & { onOpen: OpenLine }): ReactNode {
  const t = useText();
  const books = useBooks();
  const isOwner = useIsOwner();
  const [unpriced, setUnpriced] = useState<{ item: Saved<Item>; way: Way }>();
  const [missing, setMissing] = useState<{ searched: string; way: Way }>();

  function putOnBill(item: Saved<Item>, way: Way): void {
    let line: BillLine | undefined;
    flushSync(() =>
      change((before) => {
        const after = withItem(before, item);
        line = after.lines.find((each, index) => each !== before.lines[index]);
        return after;
      }),
    );
    if (!line) return;
    document.getElementById(quantityBox(line.key))?.scrollIntoView({ block: 'nearest' });
    focusBox(way === 'picked' ? quantityBox(line.key) : BOXES.item);
  }

  async function add(item: Saved<Item>, way: Way): Promise<void> {
    if (asksForBatch(bill, item)) await onOpen(lineForItem(bill, item));
    else if (!isPurchase(bill) && needsPrice(bill, item)) setUnpriced({ item, way });
    else putOnBill(item, way);
  }

  useScanner(async (code) => {
    takeInTyping();
    focusBox(BOXES.item);
    const item = await findItemByBarcode(books, code);
    if (item) await add(item, 'scanned');
    else setMissing({ searched: code, way: 'scanned' });
  });

  // A biller cannot add to the item list, but can sell what is not in it.
  const addNew = isOwner
    ? {
        label: t('items.add'),
        onAdd: (searched: string) => setMissing({ searched, way: 'picked' }),
      }
    : {
        label: t('documents.editor.unlisted'),
        onAdd: (name: string) => onOpen({ ...unlistedLine(bill), name }),
      };
  const forgetMissing = (): void => setMissing(undefined);

  return (
    <>
      <ItemLookup
        id={BOXES.item}
        data-stop
        aria-label={t('entry.findItem')}
        placeholder={t('entry.findItem')}
        leftSection={<IoBarcodeOutline size={18} aria-hidden />}
        autoFocus={firstBox(bill) === 'item'}
        price={isPurchase(bill) ? 'purchasePrice' : 'salePrice'}
        addNew={addNew}
        onPick={(item) => add(item, 'picked')}
      />
      {missing && isOwner && (
        <ItemDialog
          searched={missing.searched}
          barcode={missing.way === 'scanned' ? missing.searched : undefined}
          onSaved={(item) => add(item, missing.way)}
          onClose={forgetMissing}
        />
      )}
      {missing && !isOwner && (
        <Notice
          tone="bad"
          message={t('counter.scan.unknown', { code: missing.searched })}
          action={{ label: t('common.close'), onClick: forgetMissing }}
        />
      )}
      {unpriced && (
        <PriceDialog
          item={unpriced.item}
          chargesGst={bill.shop.scheme === 'regular'}
          onPriced={(item) => putOnBill(item, unpriced.way)}
          onClose={() => setUnpriced(undefined)}
        />
      )}
    </>
  );
}
