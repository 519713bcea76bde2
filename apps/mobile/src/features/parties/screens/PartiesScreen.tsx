import type { ReactNode } from 'react';

export function PartiesScreen(): ReactNode {
  return null;
}
