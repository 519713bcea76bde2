import { Pair, TextField } from '@/components';
import { useText } from '@/providers/text';

import { ExpiryField } from './ExpiryField';

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

interface NewBatchFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  codeName: FieldPath<Values>;
  expiryName: FieldPath<Values>;
}

export function NewBatchFields<Values extends FieldValues, Output>({
  control,
  codeName,
  expiryName,
}: NewBatchFieldsProps<Values, Output>): ReactNode {
  const t = useText();
  return (
    <Pair>
      <TextField control={control} name={codeName} kind="code" label={t('items.fields.batch')} />
      <ExpiryField control={control} name={expiryName} />
    </Pair>
  );
}
