import { type Query, useBooksQuery } from '@/providers/queries';
import { useSyncStatus } from '@/providers/session';
import {
  type Concern,
  type CopyToSend,
  listConcerns,
  listCopiesToSend,
  listPending,
  type RecordSummary,
} from '@bahi/core/sync';

export function useConcerns(): Query<Concern[]> {
  return useBooksQuery(['concerns'], listConcerns);
}

export function useCopiesToSend(): Query<CopyToSend[]> {
  return useBooksQuery(['copiesToSend'], listCopiesToSend);
}

export function usePendingRecords(): Query<RecordSummary[]> {
  const { pending } = useSyncStatus();
  return useBooksQuery(['pending', pending], listPending);
}
