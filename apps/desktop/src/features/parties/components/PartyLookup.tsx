import { type ReactNode, useState } from 'react';

import { Lookup, LOOKUP_PAGE, type LookupInputProps } from '@/components';
import { useIsOwner } from '@/providers/session';
import { useText } from '@/providers/text';
import { partiesToPick, type PartyType } from '@bahi/core/parties';
import { formatPhone } from '@bahi/core/text';

import { PartyDialog } from './PartyDialog';

import type { Saved } from '@bahi/core/books';
import type { Party } from '@bahi/core/records';

interface PartyLookupProps extends LookupInputProps {
  type: PartyType;
  onPick: (party: Saved<Party>) => unknown;
}

/** Finds a party, recent ones first, or adds a new one on the spot. */
export function PartyLookup({ type, onPick, ...input }: PartyLookupProps): ReactNode {
  const t = useText();
  const mayAdd = useIsOwner() || type === 'customer';
  const [searched, setSearched] = useState<string | null>(null);

  return (
    <>
      <Lookup
        placeholder={t('parties.search')}
        {...input}
        find={(books, search) => partiesToPick(books, { type, search }, LOOKUP_PAGE)}
        hintOf={(party) =>
          party.type === type ? formatPhone(party.phone) : t(`parties.types.${party.type}`)
        }
        onPick={onPick}
        addNew={mayAdd ? { label: t(`parties.add.${type}`), onAdd: setSearched } : undefined}
      />
      {searched !== null && (
        <PartyDialog
          type={type}
          searched={searched}
          onSaved={onPick}
          onClose={() => setSearched(null)}
        />
      )}
    </>
  );
}
