import { useNavigate } from 'react-router';

import { Notice } from '@/components';
import { withDates } from '@/navigation/links';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { changedFilings, periodText } from '@bahi/core/reports/glance';

import type { ReactNode } from 'react';

/** A warning for each filed period that sync has since changed. */
export function ChangedAfterFiling(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return useBooksQuery(['changedFilings'], changedFilings).data?.map((filing) => (
    <Notice
      key={filing.id}
      tone="warning"
      message={t('reports.gstr1.changedAfterFiling', { dates: periodText(filing) })}
      action={{
        label: t('common.seeAll'),
        onClick: () => navigate(withDates('/gst-return', filing)),
      }}
    />
  ));
}
