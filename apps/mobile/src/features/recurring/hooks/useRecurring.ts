import { type Query, useBooksQuery } from '@/providers/queries';
import {
  getRecurringSetup,
  listRecurring,
  listWaitingDrafts,
  type Recurring,
  type RecurringSetup,
  type WaitingDraft,
} from '@bahi/core/recurring';

export function useRecurringList(): Query<Recurring[]> {
  return useBooksQuery(['recurring'], listRecurring);
}

export function useRecurringSetup(templateId: string): Query<RecurringSetup> {
  return useBooksQuery(['recurringSetup', templateId], (books) =>
    getRecurringSetup(books, templateId),
  );
}

export function useWaitingDrafts(): Query<WaitingDraft[]> {
  return useBooksQuery(['waitingDrafts'], listWaitingDrafts);
}
