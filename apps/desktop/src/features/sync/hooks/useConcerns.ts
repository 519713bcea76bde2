import { type Query, useBooksQuery } from '@/providers/queries';
import { type Concern, listConcerns } from '@bahi/core/sync';

export function useConcerns(): Query<Concern[]> {
  return useBooksQuery(['concerns'], listConcerns);
}
