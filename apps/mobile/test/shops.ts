import { rupees } from '@bahi/core/test/shop';

import { ownersPhone } from './phone';
import { tap } from './user';

export const SOAP_CODE = '8901030000011';

export async function kirana(details = {}) {
  const { phone, shop } = await ownersPhone(details);
  const stock = (name, price, more = {}) =>
    shop.addItem({ name, salePrice: rupees(price), taxIncluded: true, openingStock: 10, ...more });
  await stock('Soap', 40, { barcode: SOAP_CODE });
  await stock('Tea', 150);
  await stock('Sugar', 46, { unit: 'kg' });
  return { phone, shop };
}

export async function onItemPage(details = {}) {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ openingStock: 10, ...details });
  await phone.launch('/items');
  await tap(/LED bulb/);
  return { phone, shop, bulb };
}
