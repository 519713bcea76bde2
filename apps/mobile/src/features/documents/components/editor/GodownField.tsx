import { type Bound, SelectField } from '@/components';
import { useText } from '@/providers/text';

import { useGodownOptions } from '../../hooks/useEditorQueries';

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

/** Shows nothing in a shop with one godown. */
export function GodownField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): ReactNode {
  const t = useText();
  const godowns = useGodownOptions();
  if (godowns.length === 0) return null;
  return <SelectField {...bound} label={t('documents.line.godown')} options={godowns} />;
}
