import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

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
  /** The line as typed so far, while all of it can be read. */
  typed: NewLine | undefined;
  /** Changes the unit or the batch, and with it the prices in the form. */
  rework: (edit: (line: NewLine) => NewLine) => void;
}

export function useLineForm(opened: NewLine, { needsBatch, atMost }: LineRules): LineForm {
  const [line, setLine] = useState(opened);
  const schema = useMemo(
    () => lineFormSchema(line, { needsBatch, atMost }),
    [line, needsBatch, atMost],
  );
  const lenient = useMemo(() => lineFormSchema(line), [line]);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: lineFormValues(opened) });
  const typed = lenient.safeParse(useWatch({ control: form.control })).data;

  function rework(edit: (line: NewLine) => NewLine): void {
    const next = edit(withTypedPrices(line, form.getValues()));
    const { rate, mrp } = lineFormValues(next);
    form.setValue('rate', rate);
    form.setValue('mrp', mrp);
    setLine(next);
  }
  return { form, line, typed, rework };
}
