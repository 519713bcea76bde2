import { OwnerOnly } from '@/navigation/OwnerOnly';

import { BillScreen } from './screens/BillScreen';
import { BillsScreen } from './screens/BillsScreen';
import { EntryScreen } from './screens/EntryScreen';
import { HistoryScreen } from './screens/HistoryScreen';

import type { RouteObject } from 'react-router';

export const documentRoutes: RouteObject[] = [
  { path: 'bills', Component: BillsScreen },
  { path: 'document/:id', Component: BillScreen },
  { path: 'edit-document', Component: EntryScreen },
  { Component: OwnerOnly, children: [{ path: 'history/:id', Component: HistoryScreen }] },
];
