import { Card, FigureRow } from '@/components';
import { useText } from '@/providers/text';
import { formatCount, formatRupees } from '@bahi/core/money';

import type { SheetKind, SheetPreview } from '@bahi/core/importing';
import type { ReactNode } from 'react';

const COUNTS = ['added', 'updated', 'unchanged'] as const;

export function SheetTotals({
  kind,
  totals,
}: {
  kind: SheetKind;
  totals: SheetPreview;
}): ReactNode {
  const t = useText();
  return (
    <Card>
      {COUNTS.map((count) => (
        <FigureRow key={count} label={t(`importing.${count}`)} value={formatCount(totals[count])} />
      ))}
      <FigureRow
        strong
        label={t(kind === 'items' ? 'importing.fields.openingValue' : 'common.toGet')}
        value={formatRupees(totals.worth)}
      />
      {kind === 'parties' && (
        <FigureRow strong label={t('common.toGive')} value={formatRupees(totals.owed)} />
      )}
    </Card>
  );
}
