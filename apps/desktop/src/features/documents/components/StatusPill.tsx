import { Pill } from '@/components';
import { useText } from '@/providers/text';
import { type BillStatus, STATUS_TONES } from '@bahi/core/documents';

import type { ReactNode } from 'react';

export function StatusPill({ status }: { status: BillStatus }): ReactNode {
  const t = useText();
  return <Pill label={t(`documents.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
