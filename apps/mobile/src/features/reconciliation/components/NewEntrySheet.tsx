import { type ReactNode, useState } from 'react';

import { Column, Divider, OptionSheet, PickerRow, Sheet, showToast } from '@/components';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  createEntryFromLine,
  entryKindsFor,
  type NewEntry,
  type StatementRow,
} from '@bahi/core/reconciliation';

import { BankLineRow } from './BankLineRow';
import { useEntryOptions } from '../hooks/useEntryOptions';

interface NewEntrySheetProps {
  accountId: string;
  line: StatementRow;
  onClose: () => void;
}

/** Asks what a line was, and then with whom or for what. */
export function NewEntrySheet({ accountId, line, onClose }: NewEntrySheetProps): ReactNode {
  const t = useText();
  const options = useEntryOptions(accountId).data;
  const createEntry = useBooksAction(createEntryFromLine);
  const [kind, setKind] = useState<NewEntry['kind'] | null>(null);
  const isIn = line.amount > 0;

  async function create(entry: NewEntry): Promise<void> {
    onClose();
    await createEntry(line.id, entry, t);
    showToast(t('common.saved'));
  }

  function choose(chosen: NewEntry['kind']): unknown {
    const asksMore = chosen === 'payment' || chosen === 'expense' || chosen === 'transfer';
    return asksMore ? setKind(chosen) : create({ kind: chosen });
  }

  function labelOf(each: NewEntry['kind']): string {
    if (each !== 'payment') return t(`parties.entries.${each}`);
    return t(isIn ? 'parties.entries.paymentIn' : 'parties.entries.paymentOut');
  }

  switch (kind) {
    case 'payment':
      return (
        <PartyPicker
          type={isIn ? 'customer' : 'supplier'}
          onPick={(party) => create({ kind, partyId: party.id })}
          onClose={onClose}
        />
      );
    case 'expense':
      return (
        <OptionSheet
          title={t('expenses.category')}
          options={options?.categories ?? []}
          value={undefined}
          onChange={(categoryId) => create({ kind, categoryId })}
          onClose={onClose}
        />
      );
    case 'transfer':
      return (
        <OptionSheet
          title={t(isIn ? 'banking.fromAccount' : 'banking.toAccount')}
          options={options?.otherAccounts ?? []}
          value={undefined}
          onChange={(otherAccountId) => create({ kind, otherAccountId })}
          onClose={onClose}
        />
      );
    default:
      return (
        <Sheet title={t('reconciliation.addEntry')} onClose={onClose}>
          <BankLineRow line={line} />
          <Divider />
          <Column gap="none">
            {entryKindsFor(line.amount).map((each) => (
              <PickerRow key={each} label={labelOf(each)} onPress={() => choose(each)} />
            ))}
          </Column>
        </Sheet>
      );
  }
}
