import type { ReactNode } from 'react';

export function BillsTab(): ReactNode {
  return null;
}
