import { type ReactNode, useState } from 'react';

import { Button, Column, IconButton, Row } from '@/components';
import { ItemPicker } from '@/features/item-picker/components/ItemPicker';
import { PriceSheet } from '@/features/item-picker/components/PriceSheet';
import { ScanSheet } from '@/features/item-picker/components/ScanSheet';
import { useBestSellers } from '@/features/item-picker/hooks/useBestSellers';
import { useText } from '@/providers/text';
import {
  asksForBatch,
  type Editing,
  isPurchase,
  lineForItem,
  type NewLine,
  unlistedLine,
  withItem,
  withLine,
} from '@bahi/core/documents';

import { LineSheet } from './LineSheet';
import { QuickPicks } from './QuickPicks';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

interface AddItemsProps extends Editing {
  picking: boolean;
  onPicking: (picking: boolean) => void;
}

/** Every way to put a line on the bill: search, scan, a best seller, or something unlisted. */
export function AddItems({ bill, change, picking, onPicking }: AddItemsProps): ReactNode {
  const t = useText();
  const bestSellers = useBestSellers().data ?? [];
  const [scanning, setScanning] = useState(false);
  const [unpriced, setUnpriced] = useState<Saved<Item> | null>(null);
  const [fresh, setFresh] = useState<{ line: NewLine; item: Saved<Item> | null } | null>(null);

  /** A sale takes an item as it is. A purchase seldom is of one piece, so it asks first. */
  function add(item: Saved<Item>): void {
    if (isPurchase(bill) || asksForBatch(bill, item))
      setFresh({ line: lineForItem(bill, item), item });
    else if (item.salePrice === null) setUnpriced(item);
    else change((bill) => withItem(bill, item));
  }

  const notOnBill = bestSellers.filter(({ id }) => !bill.lines.some((line) => line.itemId === id));
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Button
          fill
          variant="tinted"
          icon="search"
          label={t('items.add')}
          onPress={() => onPicking(true)}
        />
        <IconButton
          icon="barcode-outline"
          tone="brand"
          label={t('items.scan')}
          onPress={() => setScanning(true)}
        />
      </Row>
      <QuickPicks choices={notOnBill} icon="add" onPick={add} />
      <Button
        variant="plain"
        icon="add"
        label={t('documents.editor.unlisted')}
        onPress={() => setFresh({ line: unlistedLine(bill), item: null })}
      />

      {picking && (
        <ItemPicker
          price={isPurchase(bill) ? 'purchasePrice' : 'salePrice'}
          onPick={add}
          onClose={() => onPicking(false)}
        />
      )}
      {scanning && (
        <ScanSheet onItem={add} paused={!!unpriced || !!fresh} onClose={() => setScanning(false)} />
      )}
      {unpriced && <PriceSheet item={unpriced} onPriced={add} onClose={() => setUnpriced(null)} />}
      {fresh && (
        <LineSheet
          {...fresh}
          bill={bill}
          onDone={(line) => change((bill) => withLine(bill, line))}
          onClose={() => setFresh(null)}
        />
      )}
    </Column>
  );
}
