import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { listToCollect, noteReminded, type ToCollect, writeReminder } from '@bahi/core/parties';

export function useToCollect(): Query<ToCollect> {
  return useBooksQuery(['toCollect'], listToCollect);
}

/** WhatsApp never says whether a message went, so opening the chat counts as reminding. */
export function useRemind(): (partyId: string) => Promise<void> {
  const t = useText();
  const books = useBooks();
  const { sharing } = useServices();
  const note = useBooksAction(noteReminded);

  return async (partyId) => {
    await sharing.sendMessage(await writeReminder(books, partyId, t));
    await note(partyId);
  };
}
