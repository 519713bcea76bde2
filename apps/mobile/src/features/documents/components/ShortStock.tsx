import { Text } from '@/components';
import { useText } from '@/providers/text';
import { stockLabel } from '@bahi/core/items';

import { useStockBehind } from '../hooks/useEditorQueries';

import type { BillLine } from '@bahi/core/documents';
import type { ReactNode } from 'react';

/** Says how much is in stock, when that is less than a line takes. */
export function ShortStock({ billId, line }: { billId: string; line: BillLine }): ReactNode {
  const t = useText();
  const stock = useStockBehind(billId, line);
  if (stock === null || line.qty <= stock) return null;
  return (
    <Text variant="label" tone="warning" numberOfLines={1}>
      {t('counter.picker.inStock', { stock: stockLabel(t, line, stock) })}
    </Text>
  );
}
