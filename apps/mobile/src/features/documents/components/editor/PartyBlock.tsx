import { type ReactNode, useState } from 'react';

import { Column, PickerButton } from '@/components';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useText } from '@/providers/text';
import { type Editing, isPurchase, partyTypeOf, withParty } from '@bahi/core/documents';
import { balanceText } from '@bahi/core/parties';
import { dotted } from '@bahi/core/text';
import { stateLabel } from '@bahi/i18n';

import { QuickPicks } from './QuickPicks';
import { usePartyBalance, useRecentParties } from '../../hooks/useEditorQueries';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

export function PartyBlock({ bill, change }: Editing): ReactNode {
  const t = useText();
  const { party } = bill;
  const type = partyTypeOf(bill);
  const recent = useRecentParties(type);
  const balance = usePartyBalance(party?.id);
  const [picking, setPicking] = useState(false);

  function choose(chosen: Saved<Party> | null): void {
    change((bill) => withParty(bill, chosen));
  }

  return (
    <Column gap="xs">
      <PickerButton
        label={t(`documents.${type}`)}
        text={party?.name}
        placeholder={isPurchase(bill) ? undefined : t('documents.walkIn')}
        hint={party ? dotted(stateLabel(t, party.stateCode), balanceText(t, balance)) : undefined}
        onPress={() => setPicking(true)}
        onClear={() => choose(null)}
      />
      {!party && <QuickPicks choices={recent} onPick={choose} />}
      {picking && <PartyPicker type={type} onPick={choose} onClose={() => setPicking(false)} />}
    </Column>
  );
}
