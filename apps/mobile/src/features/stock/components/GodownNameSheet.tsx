import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, TextField } from '@/components';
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
  const saveNamed = useBooksAction(saveGodown);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(godownFormSchema),
    defaultValues: { name: godown?.name ?? '' },
  });

  const save = handleSubmit(async ({ name }) => {
    await saveNamed(name, godown?.id);
    onClose();
  });

  return (
    <Sheet
      title={t(godown ? 'stock.godowns.rename' : 'stock.godowns.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField control={control} name="name" kind="name" label={t('common.name')} autoFocus />
    </Sheet>
  );
}
