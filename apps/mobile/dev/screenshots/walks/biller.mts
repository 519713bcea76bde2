import type { Tour } from '../tour.mts';

export { DEMO_BILLER as ownLogin } from '@bahi/server/dev/logins';

export async function walk({ open, idOf, shot }: Tour) {
  await shot('home');
  for (const route of ['parties', 'items', 'books', 'settings']) {
    await open(`/${route}`);
    await shot(route);
  }
  await open(`/item/${await idOf('item', 'Ghee')}`);
  await shot('item');
}
