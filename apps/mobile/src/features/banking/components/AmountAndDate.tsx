import { type Bound, DateField, type InputProps, Pair, TextField } from '@/components';
import { useText } from '@/providers/text';

import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

interface AmountAndDateProps<Values extends FieldValues, Output>
  extends Bound<Values, Output>, Pick<InputProps, 'autoFocus' | 'onChangeText'> {
  dateName: FieldPath<Values>;
}

export function AmountAndDate<Values extends FieldValues, Output>({
  dateName,
  ...amount
}: AmountAndDateProps<Values, Output>): ReactNode {
  const t = useText();
  return (
    <Pair>
      <TextField {...amount} kind="money" label={t('common.amount')} />
      <DateField control={amount.control} name={dateName} label={t('common.date')} />
    </Pair>
  );
}
