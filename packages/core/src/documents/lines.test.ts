import { expect, test } from 'vitest';

import { startBill, unlistedLine, withItem } from '.';
import { openTestShop, rupees, units } from '../../test/shop';

test('a charge beside a costly garment starts at the rate that the garment pays', async () => {
  const { books, addItem } = await openTestShop();
  const suit = await addItem({ apparel: true, gstRate: 500, salePrice: rupees(6000) });

  expect(unlistedLine(withItem(await startBill(books, 'invoice'), suit)).gstRate).toBe(1800);
});

test('cartons that hold more pieces than stock can count are refused', async () => {
  const { addItem, sell } = await openTestShop();
  const altUnit = { unit: 'carton', factor: units(1e9) };
  const pins = await addItem({ altUnit, pricedPerAltUnit: true, salePrice: 1 });

  await expect(sell(pins, 1e9)).rejects.toThrow('common.tooLarge');
});
