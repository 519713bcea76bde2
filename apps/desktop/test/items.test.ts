import { expect, test } from 'vitest';

import { openShop } from './desk';

async function openItems() {
  const shop = await openShop();
  const desk = await shop.openDesk();
  await desk.press('Items');
  return { ...shop, desk };
}

const fileOf = (name: string, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

test('a new item is listed with its opening stock, and as low at its reorder level', async () => {
  const { desk } = await openItems();
  await desk.press('Add item');

  await desk.fill({
    'Item name': 'Fan',
    'Sale price': '1500',
    'Opening stock': '4',
    'Reorder level': '5',
  });
  await desk.choose('GST rate', '18%');
  await desk.save();
  await desk.tick('Low stock');

  await expect
    .poll(() => desk.rows('Items'))
    .toEqual([['Fan Low stock', '', '18%', '', '₹1,500 / pc', '4 pcs']]);
});

test('a price that is not an amount is refused beside its field', async () => {
  const { desk } = await openItems();
  await desk.openRow('LED bulb');
  await desk.press('Edit');

  await desk.fill({ 'Sale price': 'ten' });
  await desk.press('Save');

  await desk.see('Enter an amount such as 250 or 99.50.');
});

test("a count puts the phone's stock right", async () => {
  const { desk, phone, bulb, onPhone } = await openItems();
  await desk.openRow('LED bulb');

  await desk.press('Count');
  await desk.fill({ 'Counted on the shelf': '97' });
  await desk.save();

  await onPhone(() => phone.shop.stockOf(bulb)).toBe(97);
});

test('a write-off is undone from the stock history', async () => {
  const { desk } = await openItems();
  await desk.openRow('LED bulb');
  await desk.press('Write off');
  await desk.fill({ Quantity: '10' });
  await desk.save();
  await expect.poll(() => desk.figure('In stock')).toBe('90 pcs');

  await desk.openRow('Damaged');
  await desk.press('Undo');
  await desk.save('Undo');

  await expect.poll(() => desk.figure('In stock')).toBe('100 pcs');
});

test('an import names the row it cannot read, and can leave it out', async () => {
  const { desk } = await openItems();
  await desk.press('Import');

  await desk.upload(
    'Choose a file',
    fileOf('items.csv', 'Item name,Sale price,GST rate\nFan,1500,18\nWire,ten,18'),
  );
  await desk.see('“ten” cannot be read as Sale price.');
  await desk.tick('No');
  await desk.tick('Leave out unreadable rows');
  await desk.press('Import');
  await desk.see('Import finished');
  await desk.see('1 row could not be read');
  await desk.press('Done');

  await expect
    .poll(async () => (await desk.rows('Items')).map(([name]) => name))
    .toEqual(['Fan Out of stock', 'LED bulb']);
});

test('an exported sheet imports back as already the same', async () => {
  const { desk } = await openItems();
  const { name, bytes } = await desk.download('Export to Excel');

  await desk.press('Import');
  await desk.upload('Choose a file', fileOf(name, bytes));

  await desk.see(/New\s*0\s*Changed\s*0\s*Already the same\s*1/);
});
