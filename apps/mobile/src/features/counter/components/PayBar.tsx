import { useStore } from 'zustand';

import { Button, Column, Row, Text, useIsNarrow, useIsOneColumn } from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { exactCash, type Till } from '@bahi/core/counter';
import { formatRupees } from '@bahi/core/money';

import { PaySheet } from './PaySheet';
import { useSell } from '../hooks/useSell';

import type { ReactNode } from 'react';

/** More characters than this would squeeze the buttons at headline size. */
const LONG_TOTAL = { usual: 6, narrow: 4 };

/** With less room than this, the buttons go under the total. */
const BUTTONS_WIDTH = 176;

interface PayBarProps {
  till: Till;
  paying: boolean;
  onPaying: (paying: boolean) => void;
}

/** The total, one tap for exact cash, and the way to every other kind of payment. */
export function PayBar({ till, paying, onPaying }: PayBarProps): ReactNode {
  const t = useText();
  const buttonsWidth = useIsOneColumn() ? '100%' : BUTTONS_WIDTH;
  const longTotal = useIsNarrow() ? LONG_TOTAL.narrow : LONG_TOTAL.usual;
  const firstWay = useBusiness().data?.upiId ? 'upi' : 'cash';
  const sell = useSell(till);
  const total = useStore(till.state, ({ priced }) => priced.grandTotal);
  const isEmpty = useStore(till.state, ({ cart }) => cart.lines.length === 0);
  const amount = formatRupees(total);

  return (
    <Row gap="sm" align="stretch" wrap>
      <Column
        gap="none"
        accessible
        aria-label={`${t('common.total')} ${amount}`}
        style={{ minWidth: 68 }}
      >
        <Text variant="label" tone="secondary">
          {t('common.total')}
        </Text>
        <Text variant={amount.length > longTotal ? 'title' : 'headline'}>{amount}</Text>
      </Column>
      <Row gap="sm" align="stretch" style={{ flexGrow: 1, flexShrink: 1, flexBasis: buttonsWidth }}>
        <Button
          fill
          variant="tinted"
          label={t('counter.payOther')}
          disabled={isEmpty}
          onPress={() => onPaying(true)}
        />
        <Button
          fill
          label={t('counter.payCash')}
          disabled={isEmpty}
          onPress={() => sell(total, exactCash(total))}
        />
      </Row>
      {paying && (
        <PaySheet till={till} total={total} firstWay={firstWay} onClose={() => onPaying(false)} />
      )}
    </Row>
  );
}
