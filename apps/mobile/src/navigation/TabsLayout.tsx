import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';

import { CrashGuard } from '@/components';
import { useRecurringDrafts } from '@/features/recurring/hooks/useRecurringDrafts';
import { useLowStockAlert } from '@/features/stock/hooks/useLowStockAlert';

import { TabBar } from './TabBar';

import type { ReactNode } from 'react';

const TABLET_WIDTH = 768;

export function TabsLayout(): ReactNode {
  const sidebar = useWindowDimensions().width >= TABLET_WIDTH;
  useRecurringDrafts();
  useLowStockAlert();

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: sidebar ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      tabBar={(props) => <TabBar {...props} sidebar={sidebar} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
