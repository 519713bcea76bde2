import { useSearchParams } from 'react-router';

import { field } from '@bahi/core/records';

import type { Month } from '@bahi/core/dates';

/** The month in the page's address, if it names one. */
export function useMonthParam(): [Month | undefined, (month: Month) => void] {
  const [params, setParams] = useSearchParams();
  return [
    field.month.safeParse(params.get('month')).data,
    (month) => setParams({ month }, { replace: true }),
  ];
}
