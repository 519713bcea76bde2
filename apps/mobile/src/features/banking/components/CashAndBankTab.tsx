import type { ReactNode } from 'react';

export function CashAndBankTab(): ReactNode {
  return null;
}
