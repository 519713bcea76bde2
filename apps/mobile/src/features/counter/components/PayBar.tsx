import { useStore } from 'zustand';

import { Button, Column, Row, Text } from '@/components';
import { useText } from '@/providers/text';
import { exactCash, type Till } from '@bahi/core/counter';
import { formatRupees } from '@bahi/core/money';

import { PaySheet } from './PaySheet';
import { useSell } from '../hooks/useSell';

import type { ReactNode } from 'react';

/** More characters than this would squeeze the buttons at headline size. */
const LONG_TOTAL = 6;

interface PayBarProps {
  till: Till;
  paying: boolean;
  onPaying: (paying: boolean) => void;
}

/** The total, one tap for exact cash, and the way to every other kind of payment. */
export function PayBar({ till, paying, onPaying }: PayBarProps): ReactNode {
  const t = useText();
  const sell = useSell(till);
  const total = useStore(till.state, ({ priced }) => priced.grandTotal);
  const isEmpty = useStore(till.state, ({ cart }) => cart.lines.length === 0);
  const amount = formatRupees(total);

  return (
    <Row gap="sm" align="stretch">
      <Column
        gap="none"
        accessible
        aria-label={`${t('common.total')} ${amount}`}
        style={{ minWidth: 88 }}
      >
        <Text variant="label" tone="secondary">
          {t('common.total')}
        </Text>
        <Text variant={amount.length > LONG_TOTAL ? 'title' : 'headline'}>{amount}</Text>
      </Column>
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
      {paying && <PaySheet till={till} total={total} onClose={() => onPaying(false)} />}
    </Row>
  );
}
