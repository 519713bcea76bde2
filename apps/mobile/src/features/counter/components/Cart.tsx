import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  Chip,
  Column,
  confirm,
  Divider,
  IconButton,
  LongList,
  Row,
  Text,
  useIsNarrow,
} from '@/components';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { CartDiscount } from './CartDiscount';
import { CartLine } from './CartLine';
import { MeasureSheet } from './MeasureSheet';

import type { Till } from '@bahi/core/counter';
import type { BillLine } from '@bahi/core/documents';
import type { FlashListRef } from '@shopify/flash-list';

function CartHeading({ till, count }: { till: Till; count: number }): ReactNode {
  const t = useText();
  const customer = useStore(till.state, ({ cart }) => cart.party?.name);
  const discount = useStore(till.state, ({ cart }) => cart.billDiscount);
  const [discounting, setDiscounting] = useState(false);
  const HoldButton = useIsNarrow() ? IconButton : Chip;
  const remarks = dotted(
    discount > 0 && `${t('documents.line.discount')}: ${formatRupees(discount)}`,
    customer,
  );

  async function clear(): Promise<void> {
    const agreed = await confirm({
      title: t('counter.clear'),
      message: t('counter.clearMessage'),
      confirmLabel: t('counter.clear'),
      danger: true,
    });
    if (agreed) await till.clear();
  }

  return (
    <Row gap="none" style={{ paddingLeft: space.lg, paddingRight: space.xs }}>
      <Column gap="none" fill>
        <Text variant="strong">{t('counter.items', { count })}</Text>
        {remarks !== '' && (
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {remarks}
          </Text>
        )}
      </Column>
      <IconButton
        icon="pricetag-outline"
        label={t('documents.totals.discount')}
        onPress={() => setDiscounting(true)}
      />
      <HoldButton icon="pause" label={t('counter.hold')} onPress={till.hold} />
      <IconButton icon="trash-outline" label={t('counter.clear')} onPress={clear} />
      {discounting && <CartDiscount till={till} onClose={() => setDiscounting(false)} />}
    </Row>
  );
}

/** The bill being made, with its newest line on top. */
export function Cart({ till }: { till: Till }): ReactNode {
  const list = useRef<FlashListRef<number>>(null);
  const [opened, setOpened] = useState<BillLine | null>(null);
  const keys = useStore(
    till.state,
    useShallow(({ cart }) => cart.lines.map((line) => line.key).reverse()),
  );

  const [newest] = keys;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0 });
  }, [newest]);

  return (
    <>
      <CartHeading till={till} count={keys.length} />
      <Divider />
      <LongList
        ref={list}
        data={keys}
        keyExtractor={String}
        renderItem={({ item }) => <CartLine till={till} lineKey={item} onOpen={setOpened} />}
        contentContainerStyle={layout.gutter}
      />
      {opened && <MeasureSheet till={till} opened={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
