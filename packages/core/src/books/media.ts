import { z } from 'zod';

import { LIMITS, Problem } from '../problems';

import type { Books } from './books';

/** Each format's opening bytes, as base64 spells them. */
const FORMATS = [
  { extension: 'png', opening: 'iVBORw0KGg' },
  { extension: 'jpg', opening: '/9j/' },
];

/** `png` or `jpg`, going by the image itself. Throws for anything else. */
export function imageExtension(base64: string): string {
  const format = FORMATS.find(({ opening }) => base64.startsWith(opening));
  if (!format) throw new Problem('sync.notAnImage');
  return format.extension;
}

export function mediaTypeOf(key: string): string {
  return key.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

/** Keeps a PNG or JPEG in the books, for sync to upload, and returns its key. */
export async function saveMedia(books: Books, { base64 }: { base64: string }): Promise<string> {
  if (books.user.role !== 'owner') throw new Problem('common.ownerOnly');
  if ((base64.length / 4) * 3 > LIMITS.mediaBytes) throw new Problem('sync.imageTooLarge');
  if (!z.base64().safeParse(base64).success) throw new Problem('sync.notAnImage');

  const key = `${books.newId()}.${imageExtension(base64)}`;
  await books.db.insertInto('media').values({ key, base64, sent: 0 }).execute();
  return key;
}

/** The image as a data URI. Null if there is no key, or sync has not fetched the image yet. */
export async function readMedia(books: Books, key: string | null): Promise<string | null> {
  if (key === null) return null;
  const row = await books.db
    .selectFrom('media')
    .select('base64')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? `data:${mediaTypeOf(key)};base64,${row.base64}` : null;
}
