import { useState } from 'react';
import { useStore } from 'zustand';

import { showError } from '@/components';
import { useBooks } from '@/providers/session';
import { type Bill, type Editing, type Keeper, startEditing } from '@bahi/core/documents';

export function useEditedBill(opened: Bill, keeper: Keeper): Editing {
  const books = useBooks();
  const [store] = useState(() => startEditing(books, opened, keeper, showError));
  return useStore(store);
}
