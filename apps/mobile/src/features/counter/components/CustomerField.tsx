import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { PickerButton } from '@/components';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useText } from '@/providers/text';
import { withParty } from '@bahi/core/documents';

import type { Till } from '@bahi/core/counter';

export function CustomerField({ till, needed }: { till: Till; needed: boolean }): ReactNode {
  const t = useText();
  const name = useStore(till.state, ({ cart }) => cart.party?.name);
  const [picking, setPicking] = useState(false);

  return (
    <>
      <PickerButton
        label={t('counter.pay.customer')}
        placeholder={needed ? undefined : t('counter.pay.walkIn')}
        text={name}
        onPress={() => setPicking(true)}
        onClear={() => till.change((cart) => withParty(cart, null))}
      />
      {picking && (
        <PartyPicker
          type="customer"
          onPick={(party) => till.change((cart) => withParty(cart, party))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
