import { Problem } from '../../problems';
import { idFromCause } from '../../records';

import type { Cells } from './cells';
import type { Books } from '../../books';

/** What an item or a party is known by. The code is its barcode or phone, and may be blank. */
interface Identity {
  name: string;
  code: string;
}

/** Gives the id of the record that a row is about, which is a new id if the books have none. */
export type Directory = (cells: Cells, identity: Identity) => string;

export function nameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

function wholeKey({ name, code }: Identity): string {
  return `${nameKey(name)}\n${code}`;
}

function idsBy<Entry extends { id: string }>(
  entries: readonly Entry[],
  keyOf: (entry: Entry) => string,
): Map<string, string[]> {
  const ids = new Map<string, string[]>();
  for (const entry of entries) {
    const sharing = ids.get(keyOf(entry));
    if (sharing) sharing.push(entry.id);
    else ids.set(keyOf(entry), [entry.id]);
  }
  return ids;
}

/** A barcode belongs to one item, so it can tell a renamed one. A family may share one phone. */
export function openDirectory(
  books: Books,
  known: readonly (Identity & { id: string })[],
  { codesAreUnique }: { codesAreUnique: boolean },
): Directory {
  const knownIds = new Set(known.map((entry) => entry.id));
  const byWhole = idsBy(known, wholeKey);
  const byName = idsBy(known, (entry) => nameKey(entry.name));
  const byCode = idsBy(codesAreUnique ? known : [], (entry) => entry.code);
  const given = new Map<string, string>();
  const taken = new Set<string>();

  function findByIdentity(cells: Cells, { name, code }: Identity): string | undefined {
    const namesakes = byName.get(nameKey(name));
    const lackingACode = code === '' ? namesakes : byWhole.get(wholeKey({ name, code: '' }));
    const fitting = byWhole.get(wholeKey({ name, code })) ?? lackingACode ?? [];
    if (fitting.length > 1) throw new Problem('importing.severalNamed', { name });
    if (fitting.length === 1 || code === '') return fitting[0];

    const [alike, another] = byCode.get(code) ?? namesakes ?? [];
    if (!alike || another || taken.has(alike)) return undefined;
    return cells.ask('lookalikes') === 'same' ? alike : undefined;
  }

  /** A sheet exported by another business has that one's ids, which still keep namesakes apart. */
  function findByExportedId(cells: Cells, identity: Identity, exportedId: string): string {
    if (knownIds.has(exportedId)) return exportedId;
    const ownId = idFromCause(books.businessId, 'imported', exportedId);
    const found = knownIds.has(ownId) ? undefined : findByIdentity(cells, identity);
    return found && !taken.has(found) ? found : ownId;
  }

  return (cells, identity) => {
    const exportedId = cells.text('id');
    const key = exportedId ?? wholeKey(identity);
    let id = given.get(key);
    if (exportedId) id ??= findByExportedId(cells, identity, exportedId);
    id ??= findByIdentity(cells, identity) ?? books.newId();
    given.set(key, id);
    taken.add(id);
    return id;
  };
}
