import { router } from 'expo-router';

import type { BillRequest, BillRow } from '@bahi/core/documents';

export function openEditor(params: Partial<BillRequest>): void {
  router.push({ pathname: '/edit-document', params });
}

/** All that is left of a deleted bill is its history. */
export function openDocument({ id, state }: Pick<BillRow, 'id' | 'state'>): void {
  router.push(state === 'deleted' ? `/history/${id}` : `/document/${id}`);
}
