import { confirm, showToast } from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { deleteRecord } from '@bahi/core/books';
import { deleteEntryQuestion } from '@bahi/i18n';

/** Asks, deletes the entry and leaves its screen. `onAgreed` runs before the delete. */
export function useDeleteEntry(onAgreed?: () => void): (id: string) => Promise<void> {
  const t = useText();
  const remove = useBooksAction(deleteRecord);

  return async (id) => {
    if (!(await confirm(deleteEntryQuestion(t)))) return;

    onAgreed?.();
    await remove(id);
    showToast(t('common.deleted'));
    goBack();
  };
}
