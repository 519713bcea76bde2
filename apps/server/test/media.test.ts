import { expect, test } from 'vitest';

import { saveMedia } from '@bahi/core/books';
import { LIMITS } from '@bahi/core/problems';
import { OWNER_PHONE } from '@bahi/core/test/shop';

import { callerIn } from './caller';
import { PNG } from './images';
import { BILLER_PHONE, openWorld } from './world';

const PIXEL = Buffer.from(PNG, 'base64');

async function uploadAsOwner(bytes: Buffer) {
  const world = await openWorld();
  const call = await callerIn(world.server, world.a.books.businessId, OWNER_PHONE);
  const reply = await call('PUT /media/logo.png', bytes, { 'content-type': 'image/png' });
  return { ...world, call, reply };
}

test('an image comes back byte for byte', async () => {
  const { call } = await uploadAsOwner(PIXEL);

  const reply = await call('GET /media/logo.png');

  expect(reply.rawPayload).toEqual(PIXEL);
  expect(reply.headers['content-type']).toBe('image/png');
});

test('a web page that is sent as a PNG is refused', async () => {
  const { reply } = await uploadAsOwner(Buffer.from('<html></html>'));

  expect(reply.json().code).toBe('sync.notAnImage');
});

test('an image of more than 1 MB is refused by name', async () => {
  const { reply } = await uploadAsOwner(Buffer.concat([PIXEL, Buffer.alloc(LIMITS.mediaBytes)]));

  expect([reply.statusCode, reply.json().code]).toEqual([413, 'sync.imageTooLarge']);
});

test('an image belongs to one business, even under the same owner', async () => {
  const { server, a } = await uploadAsOwner(PIXEL);
  await a.addBusiness('Second shop');
  await a.sync();

  const call = await callerIn(server, a.books.businessId, OWNER_PHONE);

  expect((await call('GET /media/logo.png')).statusCode).toBe(404);
});

test('a biller gets no image but those that bills carry', async () => {
  const { server, a, addBiller } = await uploadAsOwner(PIXEL);
  await addBiller();

  const call = await callerIn(server, a.books.businessId, BILLER_PHONE);

  expect((await call('GET /media/logo.png')).statusCode).toBe(403);
});

test('a phone does not queue what the server would refuse', async () => {
  const { a } = await openWorld();

  await expect(saveMedia(a.books, { base64: btoa('GIF89a') })).rejects.toThrow('sync.notAnImage');
});
