import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  lineFormSchema,
  type LineFormValues,
  lineFormValues,
  type LineRules,
  type NewLine,
  withTypedPrices,
} from '@bahi/core/documents';

export interface LineForm {
  form: UseFormReturn<LineFormValues, unknown, NewLine>;
  /** The line that the typed values go onto. It holds the unit. */
  line: NewLine;
  /** Changes the unit or the batch, and with it the prices in the form. */
  rework: (edit: (line: NewLine) => NewLine) => void;
}

export function useLineForm(opened: NewLine, rules: LineRules): LineForm {
  const [line, setLine] = useState(opened);
  const form = useForm({
    resolver: zodResolver(lineFormSchema(line, rules)),
    defaultValues: lineFormValues(opened),
  });

  function rework(edit: (line: NewLine) => NewLine): void {
    const next = edit(withTypedPrices(line, form.getValues()));
    const { rate, mrp } = lineFormValues(next);
    form.setValue('rate', rate);
    form.setValue('mrp', mrp);
    setLine(next);
  }
  return { form, line, rework };
}
