import { createHashRouter, Navigate, type RouteObject } from 'react-router';

import { Spinner } from '@/components';
import { SettingsScreen } from '@/features/account/screens/SettingsScreen';
import { documentRoutes } from '@/features/documents/routes';
import { ExpensesScreen } from '@/features/expenses/screens/ExpensesScreen';
import { ItemScreen } from '@/features/items/screens/ItemScreen';
import { ItemsScreen } from '@/features/items/screens/ItemsScreen';
import { OverviewScreen } from '@/features/overview/screens/OverviewScreen';
import { KhataScreen } from '@/features/parties/screens/KhataScreen';
import { PartiesScreen } from '@/features/parties/screens/PartiesScreen';
import { PaymentScreen } from '@/features/payments/screens/PaymentScreen';
import { payrollRoutes } from '@/features/payroll/routes';
import { GstReturnScreen } from '@/features/reports/screens/GstReturnScreen';
import { ReportScreen } from '@/features/reports/screens/ReportScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { SyncScreen } from '@/features/sync/screens/SyncScreen';

import { CrashScreen } from './CrashScreen';
import { OwnerOnly } from './OwnerOnly';
import { Shell } from './Shell';

const ownerRoutes: RouteObject[] = [
  { index: true, Component: OverviewScreen },
  { path: 'parties', Component: PartiesScreen },
  { path: 'party/:id', Component: KhataScreen },
  { path: 'payment/:id', Component: PaymentScreen },
  { path: 'items', Component: ItemsScreen },
  { path: 'item/:id', Component: ItemScreen },
  {
    path: ':kind/import',
    // It brings the spreadsheet library with it, which stays out of the app's start.
    // As an object, `lazy` would leave a blank page if the download failed.
    lazy: async () => ({
      Component: (await import('@/features/importing/screens/ImportScreen')).ImportScreen,
    }),
  },
  { path: 'expenses', Component: ExpensesScreen },
  { path: 'reports', Component: ReportsScreen },
  { path: 'report/:name', Component: ReportScreen },
  { path: 'gst-return', Component: GstReturnScreen },
  ...payrollRoutes,
];

const routes: RouteObject[] = [
  ...documentRoutes,
  { path: 'sync', Component: SyncScreen },
  { path: 'settings', Component: SettingsScreen },
  { Component: OwnerOnly, children: ownerRoutes },
  { path: '*', element: <Navigate to="/" replace /> },
];

export const router = createHashRouter([
  {
    Component: Shell,
    children: [{ ErrorBoundary: CrashScreen, HydrateFallback: Spinner, children: routes }],
  },
]);
