import { getBusiness } from '@bahi/core/business';

import { type Query, useBooksQuery } from './queries';

import type { Saved } from '@bahi/core/books';
import type { Business } from '@bahi/core/records';

export function useBusiness(): Query<Saved<Business>> {
  return useBooksQuery(['business'], getBusiness);
}
