import { router } from 'expo-router';

import { Notice } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { changedFilings, periodText } from '@bahi/core/reports/glance';

import { returnLink } from '../links';

import type { ReactNode } from 'react';

/** A warning for each filed period that sync has since changed. */
export function ChangedAfterFiling(): ReactNode {
  const t = useText();
  return useBooksQuery(['changedFilings'], changedFilings).data?.map((filing) => (
    <Notice
      key={filing.id}
      tone="warning"
      icon="alert-circle-outline"
      message={t('reports.gstr1.changedAfterFiling', { dates: periodText(filing) })}
      onPress={() => router.push(returnLink(filing))}
    />
  ));
}
