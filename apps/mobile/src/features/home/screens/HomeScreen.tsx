import { Screen } from '@/components';
import { useCatalogueOffer } from '@/features/account/hooks/useCatalogueOffer';
import { PendingBanner } from '@/features/sync/components/PendingBanner';
import { useIsOwner } from '@/providers/session';

import { Figures } from '../components/Figures';
import { HomeHeader } from '../components/HomeHeader';
import { QuickButtons } from '../components/QuickButtons';

import type { ReactNode } from 'react';

export function HomeScreen(): ReactNode {
  const isOwner = useIsOwner();
  useCatalogueOffer();

  return (
    <Screen top={<HomeHeader />}>
      {isOwner && <Figures />}
      <QuickButtons />
      <PendingBanner />
    </Screen>
  );
}
