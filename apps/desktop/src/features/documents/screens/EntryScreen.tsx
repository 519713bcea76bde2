import { Navigate, useLocation, useSearchParams } from 'react-router';

import { LoadedPage } from '@/components';
import { useIsOwner } from '@/providers/session';
import { type BillRequest, billRequestSchema, isPurchase } from '@bahi/core/documents';

import { BillEntry } from '../components/entry/BillEntry';
import { useEntry } from '../hooks/useEntry';

import type { ReactNode } from 'react';

function Opening({ request }: { request: BillRequest }): ReactNode {
  return (
    <LoadedPage query={useEntry(request)}>{(entry) => <BillEntry entry={entry} />}</LoadedPage>
  );
}

/** Each visit opens afresh, even at the same address. An unfinished bill is taken up again. */
export function EntryScreen(): ReactNode {
  const [params] = useSearchParams();
  const { key } = useLocation();
  const isOwner = useIsOwner();
  const request = billRequestSchema.parse(Object.fromEntries(params));

  if (isPurchase(request) && !isOwner) return <Navigate to="/bills" replace />;
  return <Opening key={`${key}?${params}`} request={request} />;
}
