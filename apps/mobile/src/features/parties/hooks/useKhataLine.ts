import { useState } from 'react';

import { showToast, useLeaveGuard } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { parseMoney } from '@bahi/core/money';
import { type GaveOrGot, type Handed, saveKhataLine, USUALLY_HANDED } from '@bahi/core/payments';
import { Problem } from '@bahi/core/problems';

import type { Saved } from '@bahi/core/books';
import type { Day } from '@bahi/core/dates';
import type { Party } from '@bahi/core/records';

export interface TypedLine extends Record<GaveOrGot, Handed> {
  amount: string;
  note: string;
  /** Today, unless another day was chosen. */
  date: Day | null;
}

interface KhataLineEditor {
  line: TypedLine;
  change: (changes: Partial<TypedLine>) => void;
  save: (direction: GaveOrGot) => Promise<void>;
}

/** The entry being keyed in under a khata. */
export function useKhataLine(party: Saved<Party>): KhataLineEditor {
  const t = useText();
  const today = useToday();
  const saveLine = useBooksAction(saveKhataLine);
  const [typed, setTyped] = useState<Partial<TypedLine>>({});
  const line = { amount: '', note: '', date: null, ...USUALLY_HANDED[party.type], ...typed };
  useLeaveGuard(line.amount !== '' || line.note !== '');

  async function save(direction: GaveOrGot): Promise<void> {
    const amount = parseMoney(line.amount);
    if (!amount) throw new Problem('common.notAnAmount');

    await saveLine({
      partyId: party.id,
      direction,
      handed: line[direction],
      amount,
      date: line.date ?? today,
      note: line.note,
    });
    setTyped({});
    showToast(t('common.saved'));
  }

  return { line, change: (changes) => setTyped((known) => ({ ...known, ...changes })), save };
}
