import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FigureRow, FormSheet, Loaded, Menu, MenuRow, Screen, Text, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  nextNumberText,
  type Numbering,
  numberingFormSchema,
  numberingFormValues,
  saveNumbering,
} from '@bahi/core/documents';

import { KIND_ICONS } from '../components/kind-icons';
import { useNumbering } from '../hooks/useNumbering';

function NumberingSheet({
  current,
  onClose,
}: {
  current: Numbering;
  onClose: () => void;
}): ReactNode {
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

export function NumberingScreen(): ReactNode {
  const t = useText();
  const [edited, setEdited] = useState<Numbering | null>(null);

  return (
    <Screen title={t('documents.numbering.title')}>
      <Text variant="small" tone="secondary">
        {t('documents.numbering.hint')}
      </Text>
      <Loaded query={useNumbering()}>
        {(rows) => (
          <Menu>
            {rows.map((row) => (
              <MenuRow
                key={row.kind}
                icon={KIND_ICONS[row.kind]}
                label={t(`common.kinds.${row.kind}`)}
                hint={nextNumberText(row)}
                onPress={() => setEdited(row)}
              />
            ))}
          </Menu>
        )}
      </Loaded>
      {edited && <NumberingSheet current={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
