import { Navigate, Outlet } from 'react-router';

import { useIsOwner } from '@/providers/session';

import type { ReactNode } from 'react';

export function OwnerOnly(): ReactNode {
  return useIsOwner() ? <Outlet /> : <Navigate to="/bills" replace />;
}
