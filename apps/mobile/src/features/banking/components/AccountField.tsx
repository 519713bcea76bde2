import { type FieldValues, useWatch } from 'react-hook-form';

import { type Bound, ChipsField, type Option } from '@/components';
import { useText } from '@/providers/text';
import { type AccountKind, accountOptions } from '@bahi/core/banking';

import { useAccounts } from '../hooks/useAccounts';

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
  const options: Option<string | null>[] = accountOptions(accounts, { kind, chosenId });
  if (none) options.unshift({ value: null, label: none });

  if (options.length < 2) return null;
  return <ChipsField {...field} label={label ?? t('common.account')} options={options} />;
}
