import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  Card,
  Column,
  Divider,
  FigureRow,
  Labelled,
  Pair,
  Section,
  Text,
  TextBox,
} from '@/components';
import { useText } from '@/providers/text';
import { TOUCH_SIZE } from '@/theme';
import { checkCount, type Drawer } from '@bahi/core/banking';
import { formatRupees } from '@bahi/core/money';

const COUNT_TONES = { exact: 'good', short: 'bad', extra: 'warning' } as const;

export function DrawerCard({ drawer }: { drawer: Drawer }): ReactNode {
  const t = useText();
  const [counted, setCounted] = useState('');
  const count = checkCount(drawer, counted);
  const seeAll = { label: t('common.seeAll'), onPress: () => router.push(`/account/${drawer.id}`) };

  return (
    <Section title={drawer.name} action={seeAll}>
      <Card>
        <FigureRow label={t('banking.dayClose.opening')} value={formatRupees(drawer.opening)} />
        <FigureRow label={t('banking.moneyIn')} value={formatRupees(drawer.cashIn)} tone="good" />
        <FigureRow label={t('banking.moneyOut')} value={formatRupees(drawer.cashOut)} tone="bad" />
        <Divider />
        <FigureRow
          strong
          label={t('banking.dayClose.expected')}
          value={formatRupees(drawer.expected)}
        />
        {/* The result is beside the input, where the keyboard cannot cover it. */}
        <Labelled label={t('banking.dayClose.counted')}>
          <Pair>
            <TextBox
              aria-label={t('banking.dayClose.counted')}
              keyboardType="decimal-pad"
              before={<Text tone="secondary">₹</Text>}
              value={counted}
              onChangeText={setCounted}
            />
            <Column justify="center" style={{ minHeight: TOUCH_SIZE }}>
              {count && (
                <Text aria-live="polite" variant="smallStrong" tone={COUNT_TONES[count.result]}>
                  {t(`banking.dayClose.counts.${count.result}`, { amount: formatRupees(count.by) })}
                </Text>
              )}
            </Column>
          </Pair>
        </Labelled>
      </Card>
    </Section>
  );
}
