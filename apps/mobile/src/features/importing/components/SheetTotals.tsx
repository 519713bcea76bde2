import { Card, Column, Divider, FigureRow } from '@/components';
import { useText } from '@/providers/text';
import { formatCount, formatRupees } from '@bahi/core/money';

import type { SheetKind, SheetPreview } from '@bahi/core/importing';
import type { ReactNode } from 'react';

export function SheetTotals({
  kind,
  totals,
}: {
  kind: SheetKind;
  totals: SheetPreview;
}): ReactNode {
  const t = useText();
  const worth = formatRupees(totals.worth);
  return (
    <Card>
      <Column gap="sm">
        <FigureRow strong label={t('importing.added')} value={formatCount(totals.added)} />
        <FigureRow label={t('importing.updated')} value={formatCount(totals.updated)} />
        <FigureRow label={t('importing.unchanged')} value={formatCount(totals.unchanged)} />
        <Divider />
        {kind === 'items' ? (
          <FigureRow strong label={t('importing.fields.openingValue')} value={worth} />
        ) : (
          <>
            <FigureRow strong tone="good" label={t('common.toGet')} value={worth} />
            <FigureRow
              strong
              tone="bad"
              label={t('common.toGive')}
              value={formatRupees(totals.owed)}
            />
          </>
        )}
      </Column>
    </Card>
  );
}
