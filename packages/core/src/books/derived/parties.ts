import { nameSpellings } from '../../text';
import { insertRows } from '../bulk';
import { type Database, flag } from '../tables';
import { takeOut, type Write } from './derivation';

export async function deriveParties(db: Database, { written, replaced }: Write): Promise<void> {
  const rows = written.flatMap(({ source, version }) => {
    if (version.table !== 'party') return [];
    const { type, name, phone, archived } = version.data;
    return {
      source,
      id: version.id,
      type,
      name,
      phone,
      searchKey: nameSpellings(`${name} ${phone}`),
      archived: flag(archived),
    };
  });
  await takeOut(db, 'parties', replaced);
  await insertRows(db, 'parties', rows);
}
