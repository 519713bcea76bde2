import { createHashRouter, Navigate, type RouteObject } from 'react-router';

import { SettingsScreen } from '@/features/account/screens/SettingsScreen';
import { documentRoutes } from '@/features/documents/routes';
import { payrollRoutes } from '@/features/payroll/routes';

import { CrashScreen, OwnerOnly } from './guards';
import { Shell } from './Shell';

const ownerRoutes: RouteObject[] = [{ index: true, element: null }, ...payrollRoutes];

const routes: RouteObject[] = [
  ...documentRoutes,
  { path: 'settings', Component: SettingsScreen },
  { Component: OwnerOnly, children: ownerRoutes },
  { path: '*', element: <Navigate to="/" replace /> },
];

export const router = createHashRouter([
  { Component: Shell, children: [{ ErrorBoundary: CrashScreen, children: routes }] },
]);
