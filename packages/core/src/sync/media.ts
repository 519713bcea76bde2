import { type Books, findRecord, mediaTypeOf } from '../books';
import { hasCode, type Send } from './http';
import { base64OfBytes, bytesOfBase64 } from './runtime';

export async function unsentMediaKeys({ db }: Books): Promise<string[]> {
  const rows = await db.selectFrom('media').select('key').where('sent', '=', 0).execute();
  return rows.map((row) => row.key);
}

export async function uploadMedia({ db }: Books, send: Send): Promise<void> {
  const unsent = await db.selectFrom('media').selectAll().where('sent', '=', 0).execute();
  for (const { key, base64 } of unsent) {
    await send({
      method: 'PUT',
      url: `/media/${key}`,
      headers: { 'content-type': mediaTypeOf(key) },
      data: bytesOfBase64(base64),
    });
    await db.updateTable('media').set({ sent: 1 }).where('key', '=', key).execute();
  }
}

async function missingKeys(books: Books): Promise<string[]> {
  const business = await findRecord(books, 'business', books.businessId);
  if (!business) return [];
  const held = await books.db.selectFrom('media').select('key').execute();
  return [business.logoKey, business.signatureKey]
    .filter((key) => key !== null)
    .filter((key) => !held.some((image) => image.key === key));
}

/** Null while the device that took the picture has not uploaded it. */
async function download(send: Send, key: string): Promise<string | null> {
  try {
    const bytes = await send<ArrayBuffer>({ url: `/media/${key}`, responseType: 'arraybuffer' });
    return base64OfBytes(bytes);
  } catch (error) {
    if (hasCode(error, 'sync.serverFailed') && error.details.status === 404) return null;
    throw error;
  }
}

/** Fetches the logo and the signature if they are not here, and returns whether any came. */
export async function downloadMedia(books: Books, send: Send): Promise<boolean> {
  let fetchedAny = false;
  for (const key of await missingKeys(books)) {
    const base64 = await download(send, key);
    if (base64 === null) continue;
    await books.db.insertInto('media').orIgnore().values({ key, base64, sent: 1 }).execute();
    fetchedAny = true;
  }
  return fetchedAny;
}
