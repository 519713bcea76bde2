import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Chip, Column, confirm, Divider, IconButton, LongList, Row, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout } from '@/theme';

import { CartLine } from './CartLine';
import { MeasureSheet } from './MeasureSheet';

import type { Till } from '@bahi/core/counter';
import type { BillLine } from '@bahi/core/documents';
import type { FlashListRef } from '@shopify/flash-list';

function CartHeading({ till, count }: { till: Till; count: number }): ReactNode {
  const t = useText();
  const customer = useStore(till.state, ({ cart }) => cart.party?.name);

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
    <Row gap="xs" style={layout.gutter}>
      <Column gap="none" fill>
        <Text variant="strong">{t('counter.items', { count })}</Text>
        {!!customer && (
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {customer}
          </Text>
        )}
      </Column>
      <Chip icon="pause" label={t('counter.hold')} onPress={till.hold} />
      <IconButton icon="trash-outline" label={t('counter.clear')} onPress={clear} />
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
