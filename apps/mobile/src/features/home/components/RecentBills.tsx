import { router } from 'expo-router';

import { Loaded, Section } from '@/components';
import { BillCard } from '@/features/documents/components/BillCard';
import { useText } from '@/providers/text';

import { useRecentBills } from '../hooks/useHome';

import type { ReactNode } from 'react';

export function RecentBills(): ReactNode {
  const t = useText();
  const recent = useRecentBills();
  if (recent.data?.length === 0) return null;

  return (
    <Section
      title={t('home.recentBills')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/books?tab=bills') }}
    >
      <Loaded query={recent}>
        {(bills) => bills.map((bill) => <BillCard key={bill.id} bill={bill} />)}
      </Loaded>
    </Section>
  );
}
