import { IoTrashOutline } from 'react-icons/io5';

import { Button, confirm, showToast } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { deleteRecord } from '@bahi/core/books';
import { deleteEntryQuestion } from '@bahi/i18n';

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

  async function askAndDelete(): Promise<void> {
    if (!(await confirm(deleteEntryQuestion(t)))) return;
    await remove(id);
    onDeleted();
    showToast(t('common.deleted'));
  }

  return (
    <Button
      variant="subtle"
      tone="bad"
      icon={IoTrashOutline}
      label={t('common.delete')}
      onClick={askAndDelete}
    />
  );
}
