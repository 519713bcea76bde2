import { useStore } from 'zustand';

import { showError } from '@/components';
import { DiscountSheet } from '@/features/documents/components/editor/TotalSheets';

import type { Till } from '@bahi/core/counter';
import type { ReactNode } from 'react';

/** Watches the whole cart, so it is rendered only while it is open. */
export function CartDiscount({ till, onClose }: { till: Till; onClose: () => void }): ReactNode {
  const cart = useStore(till.state, (state) => state.cart);
  return (
    <DiscountSheet
      bill={cart}
      change={(edit) => void till.change(edit).catch(showError)}
      onClose={onClose}
    />
  );
}
