import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Row, showError, Stepper, Tappable, Text } from '@/components';
import { ShortStock } from '@/features/documents/components/ShortStock';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import { countText, lineTotal, stepInCart, type Till } from '@bahi/core/counter';
import { type BillLine, taxSplitOf } from '@bahi/core/documents';
import { withSizeUnbroken } from '@bahi/core/items';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import type { ReactNode } from 'react';

interface CartLineProps {
  till: Till;
  lineKey: number;
  onOpen: (line: BillLine) => void;
}

/** Watches its own line of the cart, so that a step draws no other. */
export function CartLine({ till, lineKey, onOpen }: CartLineProps): ReactNode {
  const t = useText();
  const cartId = useStore(till.state, ({ cart }) => cart.id);
  const line = useStore(till.state, ({ cart }) => cart.lines.find(({ key }) => key === lineKey));
  const tax = useStore(till.state, ({ cart }) => taxSplitOf(cart));
  if (!line) return null;

  // Not awaited, or the button would ignore a quick second tap.
  function step(by: 1 | -1): void {
    till.change((cart) => stepInCart(cart, lineKey, by)).catch(showError);
  }

  return (
    <Row gap="sm" style={styles.line}>
      <Tappable onPress={() => onOpen(line)} style={[layout.fill, styles.name]}>
        <Text variant="smallStrong" numberOfLines={2}>
          {withSizeUnbroken(line.name)}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {dotted(formatRupees(lineTotal(line, tax)), line.batch?.code)}
        </Text>
        <ShortStock key={line.itemId} billId={cartId} line={line} />
      </Tappable>
      <Stepper
        name={line.name}
        text={countText(t, line)}
        onStep={step}
        onPressText={() => onOpen(line)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  name: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
