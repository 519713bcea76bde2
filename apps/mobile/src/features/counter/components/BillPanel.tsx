import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BAR_TEXT_SCALE, Column, Icon, Text, TextScaleLimit } from '@/components';
import { useText } from '@/providers/text';
import { radius, space, useTheme } from '@/theme';

import { Cart } from './Cart';
import { LastSale } from './LastSale';

import type { Till } from '@bahi/core/counter';
import type { ReactNode } from 'react';

function Waiting({ till }: { till: Till }): ReactNode {
  const t = useText();
  const lastSale = useStore(till.state, (state) => state.lastSale);
  return (
    <ScrollView contentContainerStyle={styles.waiting}>
      {lastSale ? (
        <LastSale sale={lastSale} />
      ) : (
        <Column gap="sm" align="center">
          <Icon name="receipt-outline" tone="placeholder" size={32} />
          <Text variant="small" tone="secondary" align="center">
            {t('counter.emptyBill')}
          </Text>
        </Column>
      )}
    </ScrollView>
  );
}

/** Its height never changes, so that no tile moves or hides under a thumb on its way down. */
export function BillPanel({ till }: { till: Till }): ReactNode {
  const { colors } = useTheme();
  const isEmpty = useStore(till.state, ({ cart }) => cart.lines.length === 0);
  return (
    <View style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {isEmpty ? <Waiting till={till} /> : <Cart till={till} />}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    height: '35%',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  waiting: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
