import { type Query, useBooksQuery } from '@/providers/queries';
import { type DayClose, getDayClose } from '@bahi/core/banking';

import type { Day } from '@bahi/core/dates';

export function useDayClose(day: Day): Query<DayClose> {
  return useBooksQuery(['dayClose', day], (books) => getDayClose(books, day));
}
