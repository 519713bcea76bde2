import { type ReactNode, useState } from 'react';

import { Segments } from '@/components';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  type Editing,
  partyTypeOf,
  type PayOption,
  payOptionOf,
  payOptions,
  payWayFor,
  withFullPayment,
  withMoney,
  withParty,
} from '@bahi/core/documents';

import { PaidNowSheet } from './PaidNowSheet';

import type { Paise } from '@bahi/core/money';

/** How the bill is paid, always in sight above Save. */
export function PayChoice({ bill, change, total }: Editing & { total: Paise }): ReactNode {
  const t = useText();
  const books = useBooks();
  const [sheet, setSheet] = useState<'party' | 'other' | null>(null);

  async function choose(chosen: PayOption): Promise<void> {
    if (chosen === 'other') setSheet('other');
    else if (chosen !== 'khata') {
      const way = await payWayFor(books, chosen);
      change((bill) => withFullPayment(bill, way));
    } else if (bill.party) change((bill) => withMoney(bill, []));
    else setSheet('party');
  }

  return (
    <>
      <Segments options={payOptions(t, bill)} value={payOptionOf(bill)} onChange={choose} />
      {sheet === 'other' && (
        <PaidNowSheet bill={bill} change={change} total={total} onClose={() => setSheet(null)} />
      )}
      {sheet === 'party' && (
        <PartyPicker
          type={partyTypeOf(bill)}
          onPick={(party) => change((bill) => withMoney(withParty(bill, party), []))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
