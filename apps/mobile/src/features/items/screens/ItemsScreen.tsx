import type { ReactNode } from 'react';

export function ItemsScreen(): ReactNode {
  return null;
}
