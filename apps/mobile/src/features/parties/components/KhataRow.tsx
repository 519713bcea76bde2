import { useText } from '@/providers/text';
import { type BookRow, shortBalanceText } from '@bahi/core/parties';

import { BookRowCard } from './BookRowCard';

import type { ReactNode } from 'react';

export function KhataRow({ row }: { row: BookRow }): ReactNode {
  const t = useText();
  return (
    <BookRowCard
      row={row}
      title={t(row.title)}
      balance={row.balance === 0 ? t('parties.settled') : shortBalanceText(t, row.balance)}
      went={{ label: t('parties.gave'), amount: row.debit }}
      came={{ label: t('parties.got'), amount: row.credit }}
    />
  );
}
