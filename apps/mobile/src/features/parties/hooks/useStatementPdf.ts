import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { partyStatementTable, reportHtml } from '@bahi/core/reports';

import type { Period } from '@bahi/core/dates';

export function useStatementPdf(party: {
  id: string;
  name: string;
}): (period: Period) => Promise<{ name: string; html: string }> {
  const t = useText();
  const books = useBooks();

  return async (period) => {
    const table = await partyStatementTable(books, { partyId: party.id, period }, t);
    return { name: `${table.title} ${party.name}`, html: reportHtml(table) };
  };
}
