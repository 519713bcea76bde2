import { confirm } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { findTwin } from '@bahi/core/parties';

import type { Party } from '@bahi/core/records';

/** Asks before one person is given a second khata. */
export function useConfirmNewParty(): (party: Party) => Promise<boolean> {
  const t = useText();
  const books = useBooks();

  return async (party) => {
    const twin = await findTwin(books, party);
    if (!twin) return true;
    return confirm({
      title: t('parties.twin.title'),
      message: t('parties.twin.message', { name: twin.name }),
      confirmLabel: t('common.add'),
    });
  };
}
