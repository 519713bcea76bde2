import { type Query, useBooksQuery } from '@/providers/queries';
import { getOverview, type Overview } from '@bahi/core/business';

export function useOverview(): Query<Overview> {
  return useBooksQuery(['overview'], getOverview);
}
