import { act, screen, waitFor } from '@testing-library/react-native';

import { saveGodown, saveRecipe } from '@bahi/core/stock';
import { rupees, units } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { choose, see, seeFigure, seeNo, tap, type } from '../user';

async function onItemPage(details = {}) {
  const { phone, shop } = await ownersPhone();
  const bulb = await shop.addItem({ openingStock: 10, ...details });
  await phone.launch('/items');
  await tap(/LED bulb/);
  return { phone, shop, bulb };
}

async function count(qty) {
  await tap('Count');
  await type('Counted on the shelf', qty);
  await tap('Save');
}

test('a count sets the stock', async () => {
  await onItemPage();

  await count('7');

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

describe('manufacture', () => {
  async function workshop() {
    const { phone, shop } = await ownersPhone();
    const bulb = await shop.addItem({ openingStock: 5 });
    const lamp = await shop.addItem({ name: 'Lamp' });
    const recipe = {
      outputItemId: lamp.id,
      outputQty: units(1),
      lines: [{ itemId: bulb.id, qty: units(2) }],
    };
    return { phone, shop, bulb, lamp, saveRecipe: () => saveRecipe(shop.books, recipe) };
  }

  async function writeRecipe(material) {
    await tap('Add recipe');
    await choose('What you make', /Lamp/);
    await type('This recipe makes', '1');
    await choose('Add material', new RegExp(material));
    await type(material, '2');
    await tap('Save');
  }

  test('a recipe is written, made twice over and undone', async () => {
    const { phone, shop, bulb, lamp } = await workshop();
    await phone.launch('/manufacture');
    await writeRecipe('LED bulb');

    await tap(/Lamp/);
    await tap('One more Lamp');
    await tap('Make');
    await seeFigure('Total cost', '₹240');
    expect([await shop.stockOf(lamp), await shop.stockOf(bulb)]).toEqual([2, 1]);

    await choose('Undo', 'Undo');
    await see('Undone');
    expect([await shop.stockOf(lamp), await shop.stockOf(bulb)]).toEqual([0, 5]);
  });

  test('a recipe that uses its own output is refused', async () => {
    const { phone } = await workshop();
    await phone.launch('/manufacture');

    await writeRecipe('Lamp');

    await see('A recipe cannot use the item that it makes.');
  });

  test('a shortage shows as the quantity is typed', async () => {
    const { phone, saveRecipe } = await workshop();
    await phone.launch(`/make?recipeId=${await saveRecipe()}`);

    await type('Quantity to make', '4');

    await see('3 pcs short');
  });

  test('the question before going below zero names what is short', async () => {
    const { phone, saveRecipe } = await workshop();
    await phone.launch(`/make?recipeId=${await saveRecipe()}`);

    await type('Quantity to make', '4');
    await tap('Make');

    await see(/: 3 pcs short/);
  });

  test('a recipe is deleted', async () => {
    const { phone, saveRecipe } = await workshop();
    await saveRecipe();
    await phone.launch('/manufacture');

    await tap(/Lamp/);
    await tap('Edit recipe');
    await choose('Delete', 'Delete');

    await see('No recipes yet');
  });
});

describe('low stock', () => {
  async function setReorderLevel(level) {
    await tap('Edit');
    await type('Reorder level', level);
    await tap('Save');
  }

  async function alerted() {
    const { phone } = await onItemPage();
    await setReorderLevel('10');
    await waitFor(() => expect(phone.dailyAlert.scheduled).not.toBeNull());
    return phone;
  }

  test('permission is asked for when a reorder level is set, and not before', async () => {
    const { phone } = await onItemPage();
    expect(phone.dailyAlert.timesAsked).toBe(0);

    await setReorderLevel('5');

    expect(phone.dailyAlert.timesAsked).toBe(1);
  });

  test('the daily alert names what is low', async () => {
    expect((await alerted()).dailyAlert.scheduled).toMatchObject({
      title: '1 item is running low',
      body: 'Shree Electricals: LED bulb',
    });
  });

  test('the alert is cancelled once nothing is low', async () => {
    const phone = await alerted();

    await count('11');

    await waitFor(() => expect(phone.dailyAlert.scheduled).toBeNull());
  });

  test('the alert outlives closing the app', async () => {
    const phone = await alerted();

    screen.unmount();

    expect(phone.dailyAlert.scheduled).not.toBeNull();
  });

  test('signing out cancels the alert', async () => {
    const phone = await alerted();

    await act(() => phone.session.signOut());

    await waitFor(() => expect(phone.dailyAlert.scheduled).toBeNull());
  });

  test('a tap on the alert opens the low-stock list', async () => {
    const phone = await alerted();

    act(() => phone.dailyAlert.tap());

    await see('Draft purchase orders');
  });

  test('refusing the permission breaks nothing', async () => {
    const { phone } = await onItemPage();
    phone.dailyAlert.allows = false;

    await setReorderLevel('10');
    await setReorderLevel('12');

    await seeFigure('Reorder level', '12 pcs');
    expect(phone.dailyAlert).toMatchObject({ timesAsked: 1, scheduled: null });
  });

  test("after a refusal, the low-stock list leads to the phone's settings", async () => {
    const { phone } = await onItemPage();
    phone.dailyAlert.allows = false;
    await setReorderLevel('10');
    await phone.restart('/items?filter=low');

    await tap('Remind me of low stock every morning');

    expect(phone.openSystemSettings).toHaveBeenCalled();
  });

  test('one tap drafts an order to the last supplier', async () => {
    const { phone, shop } = await ownersPhone();
    const bulb = await shop.addItem({ reorderLevel: units(5) });
    const party = await shop.addParty({ type: 'supplier', name: 'Mehta Traders' });
    await shop.buy(bulb, 4, rupees(60), { party });
    await phone.launch('/items?filter=low');

    await tap('Draft purchase orders');

    await see('Mehta Traders');
  });
});
