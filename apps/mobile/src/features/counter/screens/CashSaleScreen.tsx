import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BAR_TEXT_SCALE,
  Column,
  IconButton,
  LoadedScreen,
  Screen,
  showError,
  TextScaleLimit,
} from '@/components';
import { ItemScanner } from '@/features/item-picker/components/ItemScanner';
import { PriceSheet } from '@/features/item-picker/components/PriceSheet';
import { useText } from '@/providers/text';
import { space } from '@/theme';
import { addToCart, addUnlisted, needsPrice, type Till } from '@bahi/core/counter';

import { BillPanel } from '../components/BillPanel';
import { HeldBills } from '../components/HeldBills';
import { ItemShelf } from '../components/ItemShelf';
import { PayBar } from '../components/PayBar';
import { useTill } from '../hooks/useTill';

import type { Saved } from '@bahi/core/books';
import type { Item } from '@bahi/core/records';

/** It watches nothing in the till. Each part watches what it shows, so a tap draws little. */
function Counter({ till }: { till: Till }): ReactNode {
  const t = useText();
  const isFocused = useIsFocused();
  const [scanning, setScanning] = useState(false);
  const [paying, setPaying] = useState(false);
  const [unpriced, setUnpriced] = useState<Saved<Item> | null>(null);

  function add(item: Saved<Item>): void {
    if (needsPrice(till.state.getState().cart, item)) setUnpriced(item);
    else till.change((cart) => addToCart(cart, item)).catch(showError);
  }

  function sellUnlisted(details: Item): void {
    till.change((cart) => addUnlisted(cart, details)).catch(showError);
  }

  const actions = (
    <>
      <HeldBills till={till} />
      <IconButton
        icon={scanning ? 'grid-outline' : 'barcode-outline'}
        tone="brand"
        label={t(scanning ? 'counter.showItems' : 'items.scan')}
        onPress={() => setScanning(!scanning)}
      />
    </>
  );

  return (
    <Screen
      title={t('common.kinds.cashSale')}
      actions={actions}
      scroll={false}
      footer={<PayBar till={till} paying={paying} onPaying={setPaying} />}
    >
      {scanning && isFocused ? (
        <Column fill style={styles.scanner}>
          <TextScaleLimit value={BAR_TEXT_SCALE}>
            <ItemScanner
              onItem={add}
              onUnlisted={sellUnlisted}
              paused={paying || unpriced !== null}
            />
          </TextScaleLimit>
        </Column>
      ) : (
        <ItemShelf till={till} onItem={add} onUnlisted={sellUnlisted} />
      )}
      <BillPanel till={till} />
      {unpriced && <PriceSheet item={unpriced} onPriced={add} onClose={() => setUnpriced(null)} />}
    </Screen>
  );
}

export function CashSaleScreen(): ReactNode {
  return <LoadedScreen query={useTill()}>{(till) => <Counter till={till} />}</LoadedScreen>;
}

const styles = StyleSheet.create({
  scanner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
