import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { type BookRow, sideOfBalance } from '@bahi/core/parties';

import { BookRowCard } from './BookRowCard';

import type { ReactNode } from 'react';

export function KhataRow({ row }: { row: BookRow }): ReactNode {
  const t = useText();
  const amount = formatRupees(Math.abs(row.balance));
  const owed = t(`parties.balanceAfter.${sideOfBalance(row.balance)}`, { amount });
  return (
    <BookRowCard
      row={row}
      title={t(row.title)}
      balance={row.balance === 0 ? t('parties.settled') : owed}
      went={{ label: t('parties.gave'), amount: row.debit }}
      came={{ label: t('parties.got'), amount: row.credit }}
    />
  );
}
