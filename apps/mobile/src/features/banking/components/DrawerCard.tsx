import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Card, Divider, FigureRow, Input, Notice, Section } from '@/components';
import { useText } from '@/providers/text';
import { checkCount, type Drawer } from '@bahi/core/banking';
import { formatRupees } from '@bahi/core/money';

const COUNT_LOOKS = {
  exact: { tone: 'good', icon: 'checkmark-circle-outline' },
  short: { tone: 'bad', icon: 'alert-circle-outline' },
  extra: { tone: 'warning', icon: 'alert-circle-outline' },
} as const;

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
        {/* Above the input, where the keyboard cannot cover it. */}
        {count && (
          <Notice
            {...COUNT_LOOKS[count.result]}
            message={t(`banking.dayClose.counts.${count.result}`, {
              amount: formatRupees(count.by),
            })}
          />
        )}
        <Input
          kind="money"
          label={t('banking.dayClose.counted')}
          value={counted}
          onChangeText={setCounted}
        />
      </Card>
    </Section>
  );
}
