import { Pill } from '@/components';
import { useText } from '@/providers/text';

import type { Tone } from '@/theme';
import type { BillStatus } from '@bahi/core/documents';
import type { ReactNode } from 'react';

const TONES: Record<BillStatus, Tone> = {
  draft: 'neutral',
  open: 'brand',
  converted: 'good',
  unpaid: 'warning',
  partlyPaid: 'warning',
  overdue: 'bad',
  paid: 'good',
  onCredit: 'warning',
  returned: 'brand',
  cancelled: 'neutral',
};

export function StatusPill({ status }: { status: BillStatus }): ReactNode {
  const t = useText();
  return <Pill label={t(`documents.statuses.${status}`)} tone={TONES[status]} />;
}
