import { type ReactNode, useState } from 'react';

import { Loaded, PickerList, PickerRow, Sheet } from '@/components';
import { useBooks, useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { newPartyFormValues, type PartyFormValues, type PartyType } from '@bahi/core/parties';
import { formatPhone } from '@bahi/core/text';

import { NewPartySheet } from './NewPartySheet';
import { usePartiesToPick } from '../hooks/useParties';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

interface PartyPickerProps {
  type: PartyType;
  onPick: (party: Saved<Party>) => unknown;
  onClose: () => void;
}

interface ChoicesProps extends Omit<PartyPickerProps, 'onClose'> {
  onAdd: (searched: string) => unknown;
}

function Choices({ type, onPick, onAdd }: ChoicesProps): ReactNode {
  const t = useText();
  const mayAdd = useIsOwner() || type === 'customer';
  const [search, setSearch] = useState('');
  const parties = usePartiesToPick(type, search);
  const addNew = { label: t(`parties.add.${type}`), onPress: () => onAdd(search) };

  return (
    <Loaded query={parties}>
      {(rows) => (
        <PickerList
          search={search}
          onSearch={setSearch}
          rows={rows}
          keyOf={(party) => party.id}
          onEndReached={parties.loadMore}
          addNew={mayAdd ? addNew : undefined}
          renderRow={(party) => (
            <PickerRow
              label={party.name}
              hint={
                party.type === type ? formatPhone(party.phone) : t(`parties.types.${party.type}`)
              }
              onPress={() => onPick(party)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

/** Picks a party, recent ones first, or adds a new one on the spot. It closes itself. */
export function PartyPicker({ type, onPick, onClose }: PartyPickerProps): ReactNode {
  const t = useText();
  const books = useBooks();
  const [newParty, setNewParty] = useState<PartyFormValues | null>(null);

  function pick(party: Saved<Party>): unknown {
    onClose();
    return onPick(party);
  }

  async function startAdding(searched: string): Promise<void> {
    setNewParty(await newPartyFormValues(books, type, searched));
  }

  if (newParty) return <NewPartySheet values={newParty} onSaved={pick} onClose={onClose} />;
  return (
    <Sheet title={t(`parties.choose.${type}`)} scroll={false} onClose={onClose}>
      <Choices type={type} onPick={pick} onAdd={startAdding} />
    </Sheet>
  );
}
