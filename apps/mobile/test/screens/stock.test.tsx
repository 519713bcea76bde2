import { saveGodown } from '@bahi/core/stock';
import { rupees } from '@bahi/core/test/shop';

import { countStock } from '../chores';
import { ownersPhone } from '../phone';
import { onItemPage } from '../shops';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

test('a count sets the stock', async () => {
  await onItemPage();

  await countStock('7');

  await seeFigure('In stock', '7 pcs');
});

test('a write-off opens from the history and can be undone', async () => {
  await onItemPage();
  await tap('Write off');
  await type('Quantity', '2');
  await tap('Own use');
  await tap('Save');
  await seeFigure('In stock', '8 pcs');

  await tap(/Own use/);
  await choose('Undo', 'Undo');

  await seeFigure('In stock', '10 pcs');
});

test('writing off more than there is asks first', async () => {
  const { shop, bulb } = await onItemPage();
  await tap('Write off');
  await type('Quantity', '11');

  await tap('Save');

  await see('This takes stock below zero.');
  expect(await shop.stockOf(bulb)).toBe(10);
});

test('opening stock is corrected from its entry', async () => {
  await onItemPage();

  await tap(/Opening stock/);
  await tap('Edit');
  await type('Quantity', '12');
  await tap('Save');

  await seeFigure('Total cost', '₹720');
});

test('a sale in the history opens its bill', async () => {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ openingStock: 10 });
  await shop.sell(bulb, 2);
  await phone.launch(`/item/${bulb.id}`);

  await tap(/Invoice/);

  await seeFigure('Total', '₹236.00');
});

describe('godowns', () => {
  test('a shop with one never sees the word', async () => {
    await onItemPage();
    await seeNo(/godown/i);
    await tap('Count');
    await see('Counted on the shelf');
    await seeNo(/godown/i);
    await tap('Close');
    await tap('Back');
    await tap('More');
    await see('Keep stock in another place');
    await seeNo(/godown/i);
  });

  test('stock moves into a new godown, and the list shows both', async () => {
    const { phone, shop } = await ownersPhone();
    await shop.addItem({ openingStock: 10 });
    await phone.launch('/items');
    await choose('More', 'Keep stock in another place');
    await tap('Add godown');
    await type('Name', 'Loft');
    await tap('Save');
    await tap('Back');

    await tap(/LED bulb/);
    await tap('Move');
    await type('Quantity', '4');
    await tap('Save');
    await tap('Back');

    await see('Shop: 6 · Loft: 4');
  });

  test('choosing the far godown as the source turns a move around', async () => {
    const { phone, shop } = await ownersPhone();
    const bulb = await shop.addItem();
    await shop.buy(bulb, 10, rupees(60), { godownId: await saveGodown(shop.books, 'Loft') });
    await phone.launch(`/item/${bulb.id}`);

    await tap('Move');
    await choose('From godown', '10 pcs');
    await type('Quantity', '4');
    await tap('Save');

    await seeFigure('Shop', '4 pcs');
  });

  test('a godown is renamed', async () => {
    const { phone } = await ownersPhone();
    await phone.launch('/godowns');

    await choose(/Shop/, 'Rename');
    await type('Name', 'Front');
    await tap('Save');

    await see('Front');
  });
});
