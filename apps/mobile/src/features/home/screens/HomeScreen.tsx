import { Screen } from '@/components';
import { useCatalogueOffer } from '@/features/account/hooks/useCatalogueOffer';
import { UnfinishedBills } from '@/features/documents/components/UnfinishedBills';
import { DraftsWaiting } from '@/features/recurring/components/DraftsWaiting';
import { ChangedAfterFiling } from '@/features/reports/components/ChangedAfterFiling';
import { AttentionNotices } from '@/features/sync/components/AttentionNotices';
import { PendingBanner } from '@/features/sync/components/PendingBanner';
import { useIsOwner } from '@/providers/session';

import { Figures } from '../components/Figures';
import { FirstInvoice } from '../components/FirstInvoice';
import { HomeHeader } from '../components/HomeHeader';
import { LowStockNotice } from '../components/LowStockNotice';
import { QuickButtons } from '../components/QuickButtons';
import { RecentBills } from '../components/RecentBills';
import { RecentCustomers } from '../components/RecentCustomers';
import { useRecentCustomers } from '../hooks/useHome';

import type { ReactNode } from 'react';

/** Notices come and go, so they sit below the quick buttons, which then never move under a thumb. */
export function HomeScreen(): ReactNode {
  const isOwner = useIsOwner();
  // A shop that has customers and no bills may only want the khata, so its figures come first.
  const isNew = useRecentCustomers().data?.length === 0;
  useCatalogueOffer();

  return (
    <Screen top={<HomeHeader />}>
      {isNew && <FirstInvoice />}
      {isOwner && <Figures />}
      <QuickButtons />
      <AttentionNotices />
      <PendingBanner />
      <UnfinishedBills />
      {isOwner && (
        <>
          <ChangedAfterFiling />
          <DraftsWaiting />
          <LowStockNotice />
          <RecentCustomers />
        </>
      )}
      {!isNew && <FirstInvoice />}
      <RecentBills />
    </Screen>
  );
}
