import type { BillRequest, BillRow } from '@bahi/core/documents';

export function entryLink(request: Partial<BillRequest>): string {
  const given = Object.entries(request).filter(([, value]) => value);
  return `/edit-document?${new URLSearchParams(given)}`;
}

export const NEW_SALE = entryLink({ kind: 'invoice' });

/** All that is left of a deleted bill is its history. */
export function billLink({ id, state }: Pick<BillRow, 'id' | 'state'>): string {
  return state === 'deleted' ? `/history/${id}` : `/document/${id}`;
}
