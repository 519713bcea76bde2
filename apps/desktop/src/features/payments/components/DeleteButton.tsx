import { IoTrashOutline } from 'react-icons/io5';

import { Button, confirm, showToast } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { deleteRecord } from '@bahi/core/books';

import type { ReactNode } from 'react';

export function DeleteButton({
  id,
  onDeleted,
}: {
  id: string;
  onDeleted: () => unknown;
}): ReactNode {
  const t = useText();
  const remove = useBooksAction(deleteRecord);
  const label = t('common.delete');

  async function askAndDelete(): Promise<void> {
    const question = { title: t('payments.deleteTitle'), message: t('payments.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: label, danger: true }))) return;
    await remove(id);
    onDeleted();
    showToast(t('common.deleted'));
  }

  return (
    <Button
      variant="subtle"
      tone="bad"
      icon={IoTrashOutline}
      label={label}
      onClick={askAndDelete}
    />
  );
}
