import type { ReactNode } from 'react';

export function ExpensesTab(): ReactNode {
  return null;
}
