import { recordLink } from '@/navigation/record-link';

import type { Period } from '@bahi/core/dates';
import type { ReportLink } from '@bahi/core/reports';

function withDates(path: string, { from, to }: Period): string {
  return `${path}?from=${from}&to=${to}`;
}

/** Null for a record that only the desktop app shows. */
export function reportLink(link: ReportLink): string | null {
  return 'report' in link ? withDates(`/report/${link.report}`, link.period) : recordLink(link);
}

export function returnLink(period: Period): string {
  return withDates('/gst-return', period);
}
