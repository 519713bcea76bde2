import { type Bound, TextField } from '@/components';
import { useText } from '@/providers/text';

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

/** Typed and not picked, because packs mostly print only a month, years ahead. */
export function ExpiryField<Values extends FieldValues, Output>(
  field: Bound<Values, Output>,
): ReactNode {
  const t = useText();
  return (
    <TextField
      {...field}
      label={t('items.fields.expiry')}
      hint={t('items.hints.expiry')}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
    />
  );
}
