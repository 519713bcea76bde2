import { saveRecipe } from '@bahi/core/stock';
import { units } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { choose, see, seeFigure, tap, type } from '../user';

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
