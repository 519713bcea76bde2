import { type FieldValues, useController } from 'react-hook-form';

import { type Bound, TextField } from '@/components';
import { useText } from '@/providers/text';
import { withExpirySlashes } from '@bahi/core/items';

import type { ReactNode } from 'react';

/** Typed and not picked, because packs mostly print only a month, years ahead. */
export function ExpiryField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): ReactNode {
  const t = useText();
  const { onChange } = useController(bound).field;
  return (
    <TextField
      {...bound}
      kind="digits"
      label={t('items.fields.expiry')}
      hint={t('items.hints.expiry')}
      onChangeText={(typed) => onChange(withExpirySlashes(typed))}
    />
  );
}
