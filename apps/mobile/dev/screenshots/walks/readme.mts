import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

/** The pictures in docs/images, which are taken with `--scale 2`. */
export async function walk({ open, tap, scroll, idOf, shot }: Tour) {
  await open('/');
  await shot('home');
  await open(`/document/${await idOf('document', '"kind":"invoice","state":"issued"')}`);
  await shot('invoice');
  await open(`/party/${await idOf('party', 'Hotel Sahyadri')}`);
  await shot('khata');
  await open('/cash-sale');
  for (const name of ['Wheat Atta 5 kg', 'LED Bulb 9 W', 'Cow Ghee 500 ml']) await tap(name);
  await scroll(-10_000);
  await shot('counter');
}
