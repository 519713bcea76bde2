import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Icon, ListCard, Row, Sheet, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, radius, space, TOUCH_SIZE, useTheme } from '@/theme';
import { formatTime } from '@bahi/core/dates';
import { priceBill } from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';

import type { HeldBill, Till } from '@bahi/core/counter';

const NAMES_SHOWN = 3;

function HeldCard({ bill, heldAt, onPress }: HeldBill & { onPress: () => unknown }): ReactNode {
  const t = useText();
  const names = bill.lines.slice(0, NAMES_SHOWN).map((line) => line.name);
  return (
    <ListCard
      nested
      leading={null}
      title={bill.party?.name ?? t('counter.items', { count: bill.lines.length })}
      subtitle={names.join(', ')}
      value={formatRupees(priceBill(bill).grandTotal)}
      trailing={
        <Row gap="xs">
          <Text variant="small" tone="secondary">
            {formatTime(heldAt)}
          </Text>
          <Icon name="play" tone="brand" size={16} />
        </Row>
      }
      onPress={onPress}
    />
  );
}

/** Shows only while there are bills on hold, and brings one back. */
export function HeldBills({ till }: { till: Till }): ReactNode {
  const t = useText();
  const { colors } = useTheme();
  const held = useStore(till.state, (state) => state.held);
  const [open, setOpen] = useState(false);
  if (held.length === 0) return null;

  function resume(billId: string): Promise<void> {
    setOpen(false);
    return till.resume(billId);
  }

  return (
    <>
      <Tappable
        aria-label={t('counter.held', { bills: held.length })}
        onPress={() => setOpen(true)}
        style={[styles.button, layout.centre, { backgroundColor: colors.tint.warning }]}
      >
        <Icon name="pause" tone="warning" />
        <Text variant="strong" tone="warning">
          {held.length}
        </Text>
      </Tappable>
      {open && (
        <Sheet title={t('counter.heldTitle')} onClose={() => setOpen(false)}>
          {held.map(({ bill, heldAt }) => (
            <HeldCard key={bill.id} bill={bill} heldAt={heldAt} onPress={() => resume(bill.id)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
