import { confirm } from '@/components';
import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  markFiled,
  periodToFile,
  reopenPeriod,
  type ReturnReview,
  reviewReturn,
} from '@bahi/core/reports';
import { monthsName } from '@bahi/i18n';

import type { Period } from '@bahi/core/dates';

/** Without a period, it is the one that is next to be filed. */
export function useReturnReview(period: Period | undefined): Query<ReturnReview> {
  return useBooksQuery(['returnReview', period], async (books) =>
    reviewReturn(books, period ?? (await periodToFile(books))),
  );
}

type FilingAction = (period: Period) => Promise<void>;

export function useFiling(): {
  file: FilingAction;
  acceptChanges: FilingAction;
  reopen: FilingAction;
} {
  const t = useText();
  const mark = useBooksAction(markFiled);
  const reopen = useBooksAction(reopenPeriod);

  function asking(action: FilingAction, confirmLabel: string, message: string): FilingAction {
    return async (period) => {
      if (await confirm({ title: monthsName(t, period), message, confirmLabel }))
        await action(period);
    };
  }
  return {
    file: asking(mark, t('reports.gstr1.markFiled'), t('reports.gstr1.markFiledHint')),
    acceptChanges: mark,
    reopen: asking(reopen, t('reports.gstr1.reopen'), t('reports.gstr1.reopenHint')),
  };
}
