import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { z } from 'zod';

import { Screen, TopTabs } from '@/components';
import { CashAndBankTab } from '@/features/banking/components/CashAndBankTab';
import { BillsTab } from '@/features/documents/components/BillsTab';
import { ExpensesTab } from '@/features/expenses/components/ExpensesTab';
import { ReportsTab } from '@/features/reports/components/ReportsTab';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';

const TABS = ['bills', 'cashAndBank', 'expenses', 'reports'] as const;
const tabParam = z.enum(TABS).catch('bills');

export function BooksScreen(): ReactNode {
  const t = useText();
  const isOwner = useIsOwner();
  const tab = tabParam.parse(useLocalSearchParams().tab);

  // A link to one of the owner's tabs sends a biller to Home, as the owner's routes do.
  useFocusEffect(
    useCallback(() => {
      if (isOwner || tab === 'bills') return;
      router.setParams({ tab: 'bills' });
      router.navigate('/');
    }, [isOwner, tab]),
  );

  if (!isOwner) {
    return (
      <Screen title={t('common.tabs.bills')} exit="none" scroll={false}>
        <BillsTab />
      </Screen>
    );
  }

  const options = TABS.map((value) => ({ value, label: t(`common.tabs.${value}`) }));
  return (
    <Screen scroll={false}>
      <TopTabs options={options} value={tab} onChange={(tab) => router.setParams({ tab })} />
      {tab === 'bills' && <BillsTab />}
      {tab === 'cashAndBank' && <CashAndBankTab />}
      {tab === 'expenses' && <ExpensesTab />}
      {tab === 'reports' && <ReportsTab />}
    </Screen>
  );
}
