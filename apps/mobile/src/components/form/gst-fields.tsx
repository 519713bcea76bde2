import { useText } from '@/providers/text';
import { isGstin, stateOfGstin, tidyGstin } from '@bahi/core/gst';
import { stateOptions } from '@bahi/i18n';

import { type Bound, SelectField, TextField } from './fields';

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

export function StateField<Values extends FieldValues, Output>(
  field: Bound<Values, Output>,
): ReactNode {
  const t = useText();
  return <SelectField {...field} label={t('common.state')} options={stateOptions(t)} />;
}

interface GstinFieldProps {
  hint?: string;
  /** Called with the GSTIN's state as soon as a right one has been typed. */
  onState: (stateCode: string) => void;
}

export function GstinField<Values extends FieldValues, Output>({
  onState,
  ...field
}: Bound<Values, Output> & GstinFieldProps): ReactNode {
  const t = useText();

  function fillInState(text: string): void {
    const gstin = tidyGstin(text);
    if (isGstin(gstin)) onState(stateOfGstin(gstin));
  }
  return <TextField {...field} kind="code" label={t('common.gstin')} onChangeText={fillInState} />;
}
