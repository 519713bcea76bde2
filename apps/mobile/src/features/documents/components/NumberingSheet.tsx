import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { FigureRow, FormSheet, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  nextNumberText,
  type Numbering,
  numberingFormSchema,
  numberingFormValues,
  saveNumbering,
} from '@bahi/core/documents';

import type { ReactNode } from 'react';

interface NumberingSheetProps {
  current: Numbering;
  onClose: () => void;
}

export function NumberingSheet({ current, onClose }: NumberingSheetProps): ReactNode {
  const t = useText();
  const save = useBooksAction(saveNumbering);
  const schema = numberingFormSchema(current);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: numberingFormValues(current),
  });
  const { control } = form;
  const typed = schema.safeParse(useWatch({ control })).data;
  const example = typed ? nextNumberText(typed) : '–';

  return (
    <FormSheet
      title={t(`common.kinds.${current.kind}`)}
      form={form}
      summary={<FigureRow strong label={t('documents.numbering.example')} value={example} />}
      doneLabel={t('common.save')}
      onDone={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="prefix"
        kind="code"
        label={t('documents.numbering.prefix')}
        hint={t('documents.numbering.prefixHint')}
      />
      <TextField
        control={control}
        name="next"
        kind="digits"
        label={t('documents.numbering.next')}
      />
    </FormSheet>
  );
}
