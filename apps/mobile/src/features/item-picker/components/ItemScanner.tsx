import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Column, Notice, showError } from '@/components';
import { useServices } from '@/providers/services';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, TOUCH_SIZE } from '@/theme';
import { findItemByBarcode } from '@bahi/core/items';

import { NewItemSheet } from './NewItemSheet';
import { Scanner } from './Scanner';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

export interface ItemScannerProps {
  onItem: (item: Saved<Item>) => unknown;
  /** See `NewItemSheet`. */
  onUnlisted?: (item: Item) => unknown;
  paused?: boolean;
}

interface Scan {
  code: string;
  item: Saved<Item> | null;
}

/** Scans one item after another, and offers to add any that is not in the list. */
export function ItemScanner({ onItem, onUnlisted, paused }: ItemScannerProps): ReactNode {
  const t = useText();
  const books = useBooks();
  const { haptics } = useServices();
  const mayAdd = useIsOwner() || onUnlisted !== undefined;
  const [last, setLast] = useState<Scan | null>(null);
  const [adding, setAdding] = useState<string | null>(null);

  // A look-up may end after the next drawing, when the handler that it began with is stale.
  const latestOnItem = useRef(onItem);
  useEffect(() => {
    latestOnItem.current = onItem;
  });

  async function take(scan: Scan): Promise<void> {
    setLast(scan);
    if (!scan.item) return haptics.buzz();
    haptics.tick();
    await latestOnItem.current(scan.item);
  }

  async function lookUp(code: string): Promise<void> {
    try {
      await take({ code, item: await findItemByBarcode(books, code) });
    } catch (error) {
      setLast(null);
      showError(error);
    }
  }

  function startAdding(code: string): void {
    setLast(null);
    setAdding(code);
  }

  return (
    <Column gap="sm" style={layout.shrink}>
      <Scanner paused={paused || adding !== null} onCode={(code) => void lookUp(code)} />
      <View aria-live="polite" style={{ minHeight: TOUCH_SIZE }}>
        {last?.item && <Notice tone="good" icon="checkmark-circle" message={last.item.name} />}
        {last && !last.item && (
          <Notice
            tone="warning"
            icon="help-circle-outline"
            message={t(mayAdd ? 'counter.scan.unknownAdd' : 'counter.scan.unknown', {
              code: last.code,
            })}
            onPress={mayAdd ? () => startAdding(last.code) : undefined}
          />
        )}
      </View>
      {adding !== null && (
        <NewItemSheet
          barcode={adding}
          onAdded={(item) => take({ code: adding, item })}
          onUnlisted={onUnlisted}
          onClose={() => setAdding(null)}
        />
      )}
    </Column>
  );
}
