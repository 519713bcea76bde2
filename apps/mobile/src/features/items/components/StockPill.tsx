import { Pill } from '@/components';
import { useText } from '@/providers/text';

import type { StockLevel } from '@bahi/core/items';
import type { ReactNode } from 'react';

export function StockPill({ level }: { level: StockLevel | null }): ReactNode {
  const t = useText();
  if (level === 'enough') return null;
  if (level === null) return <Pill tone="neutral" label={t('items.service')} />;
  return <Pill tone={level === 'low' ? 'warning' : 'bad'} label={t(`items.filters.${level}`)} />;
}
