import { useState } from 'react';
import { z } from 'zod';

import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';
import { readSetting, type Setting, useSetting, writeSetting } from '@/stores/settings';
import {
  type Bill,
  type BillRequest,
  billRequestSchema,
  unfinishedText,
} from '@bahi/core/documents';
import { DOCUMENT_KINDS } from '@bahi/core/records';

import type { Books } from '@bahi/core/books';
import type { SettingsStore } from '@bahi/core/sync';

// Each unfinished bill is kept under the link that opened it. A short list names them all, so
// that Home need not read a long bill again on each change to it.

const entrySchema = z.object({
  key: z.string(),
  request: billRequestSchema,
  kind: z.enum(DOCUMENT_KINDS),
  partyName: z.string(),
});
const listSchema = z.array(entrySchema).catch([]);

type Entry = z.infer<typeof entrySchema>;

function listSetting({ user, businessId }: Books): Setting<Entry[]> {
  return { key: `unfinishedBills.${user.phone}.${businessId}`, schema: listSchema };
}

export function useUnfinishedBills(): Entry[] {
  const [entries] = useSetting(listSetting(useBooks()));
  return entries;
}

export interface Keeper {
  read: () => string | undefined;
  keep: (bill: Bill) => void;
  drop: () => void;
}

function keeperFor(books: Books, settings: SettingsStore, request: BillRequest): Keeper {
  const list = listSetting(books);
  const { kind, partyId, id, copyId, convertId, returnId } = request;
  const key = [list.key, id ?? kind, partyId, copyId, convertId, returnId].join('.');
  const others = (): Entry[] => readSetting(settings, list).filter((entry) => entry.key !== key);

  return {
    read: () => settings.get(key),
    keep(bill) {
      settings.set(key, unfinishedText(books, bill));
      const entry = { key, request, kind: bill.kind, partyName: bill.party?.name ?? '' };
      writeSetting(settings, list, [...others(), entry]);
    },
    drop() {
      settings.remove(key);
      writeSetting(settings, list, others());
    },
  };
}

export function useKeeper(request: BillRequest): Keeper {
  const books = useBooks();
  const { settings } = useServices();
  const [keeper] = useState(() => keeperFor(books, settings, request));
  return keeper;
}
