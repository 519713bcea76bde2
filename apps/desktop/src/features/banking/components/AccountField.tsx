import { type FieldValues, useWatch } from 'react-hook-form';

import { type Bound, type Option, SelectField } from '@/components';
import { useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type AccountKind, accountOptions, listMoneyAccounts } from '@bahi/core/banking';

import type { ReactNode } from 'react';

interface AccountFieldProps {
  label?: string;
  /** Offers only cash accounts, or only banks. */
  kind?: AccountKind;
  /** The label of a first choice that stands for no account. */
  none?: string;
}

export function AccountField<Values extends FieldValues, Output>({
  label,
  kind,
  none,
  ...bound
}: Bound<Values, Output> & AccountFieldProps): ReactNode {
  const t = useText();
  const chosenId = useWatch(bound);
  const { data = [] } = useBooksQuery(['allMoneyAccounts'], (books) =>
    listMoneyAccounts(books, { withArchived: true }),
  );

  const options: Option<string | null>[] = accountOptions(data, { kind, chosenId });
  if (none) options.unshift({ value: null, label: none });

  return <SelectField {...bound} label={label ?? t('common.account')} options={options} />;
}
