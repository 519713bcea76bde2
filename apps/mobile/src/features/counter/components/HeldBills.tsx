import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Chip, OptionSheet } from '@/components';
import { useText } from '@/providers/text';
import { formatTime } from '@bahi/core/dates';
import { priceBill } from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import type { Option } from '@/components';
import type { HeldBill, Till } from '@bahi/core/counter';

const NAMES_SHOWN = 3;

/** Shows only while there are bills on hold, and brings one back. */
export function HeldBills({ till }: { till: Till }): ReactNode {
  const t = useText();
  const held = useStore(till.state, (state) => state.held);
  const [open, setOpen] = useState(false);
  if (held.length === 0) return null;

  function optionFor({ bill, heldAt }: HeldBill): Option<string> {
    const total = formatRupees(priceBill(bill).grandTotal);
    const whose = bill.party?.name ?? t('counter.items', { count: bill.lines.length });
    const names = bill.lines.slice(0, NAMES_SHOWN).map((line) => line.name);
    return {
      value: bill.id,
      label: dotted(total, whose, formatTime(heldAt)),
      hint: names.join(', '),
    };
  }

  return (
    <>
      <Chip
        selected
        icon="pause"
        label={t('counter.held', { bills: held.length })}
        shortLabel={String(held.length)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('counter.heldTitle')}
          options={held.map(optionFor)}
          value={undefined}
          onChange={till.resume}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
