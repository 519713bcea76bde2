import { type FieldValues, useWatch } from 'react-hook-form';

import { type Bound, ChipsField, type Option } from '@/components';
import { useText } from '@/providers/text';

import { useAccounts } from '../hooks/useAccounts';

import type { AccountKind } from '@bahi/core/banking';
import type { ReactNode } from 'react';

interface AccountFieldProps {
  label?: string;
  /** Offers only cash accounts, or only banks. */
  kind?: AccountKind;
  /** The label of a first choice that stands for no account. */
  none?: string;
}

/** Chooses a cash or bank account. It shows nothing when there is no choice to make. */
export function AccountField<Values extends FieldValues, Output>({
  label,
  kind,
  none,
  ...field
}: Bound<Values, Output> & AccountFieldProps): ReactNode {
  const t = useText();
  const chosenId = useWatch(field);
  const accounts = useAccounts().data ?? [];
  const options: Option<string | null>[] = accounts
    .filter(
      (account) =>
        account.id === chosenId || (!account.archived && (!kind || account.kind === kind)),
    )
    .map((account) => ({ value: account.id, label: account.name }));
  if (none) options.unshift({ value: null, label: none });

  if (options.length < 2) return null;
  return <ChipsField {...field} label={label ?? t('common.account')} options={options} />;
}
