import { router } from 'expo-router';

import { Menu, MenuRow, type MenuRowProps } from '@/components';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { MONEY_PURPOSES, type MoneyPurpose, schemesOf } from '@bahi/core/records';

import type { ReactNode } from 'react';

const LOOKS: Record<MoneyPurpose, Pick<MenuRowProps, 'icon' | 'tone'>> = {
  ownerIn: { icon: 'wallet-outline', tone: 'good' },
  ownerOut: { icon: 'home-outline', tone: 'warning' },
  loanTaken: { icon: 'arrow-down', tone: 'good' },
  loanRepaid: { icon: 'arrow-up', tone: 'warning' },
  otherIncome: { icon: 'gift-outline', tone: 'good' },
};

export function OtherEntriesMenu(): ReactNode {
  const t = useText();
  const business = useBusiness().data;
  const paysGst = !business || schemesOf(business).some((scheme) => scheme !== 'unregistered');
  return (
    <Menu title={t('banking.otherEntries')}>
      {MONEY_PURPOSES.map((purpose) => (
        <MenuRow
          key={purpose}
          {...LOOKS[purpose]}
          label={t(`parties.entries.${purpose}`)}
          onPress={() => router.push(`/money-entry/new?purpose=${purpose}`)}
        />
      ))}
      {paysGst && (
        <MenuRow
          icon="library-outline"
          tone="warning"
          label={t('parties.entries.gstPayment')}
          onPress={() => router.push('/gst-payment/new')}
        />
      )}
    </Menu>
  );
}
