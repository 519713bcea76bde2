import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, TextField } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { godownFormSchema, type ListedGodown, saveGodown } from '@bahi/core/stock';

import type { ReactNode } from 'react';

interface GodownNameSheetProps {
  /** The one to rename. Without it, a new one is added. */
  godown?: ListedGodown;
  onClose: () => void;
}

export function GodownNameSheet({ godown, onClose }: GodownNameSheetProps): ReactNode {
  const t = useText();
  const save = useBooksAction(saveGodown);
  const form = useForm({
    resolver: zodResolver(godownFormSchema),
    defaultValues: { name: godown?.name ?? '' },
  });

  return (
    <FormSheet
      title={t(godown ? 'stock.godowns.rename' : 'stock.godowns.add')}
      form={form}
      doneLabel={t('common.save')}
      onDone={({ name }) => save(name, godown?.id)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        kind="name"
        label={t('common.name')}
        autoFocus
      />
    </FormSheet>
  );
}
