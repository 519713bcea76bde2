import { inTransaction, listRecords } from '@bahi/core/books';

import { ownersPhone } from '../phone';
import { choose, see, seeFigure, tap } from '../user';

async function chooseFile(phone, bytes) {
  phone.files.nextPick = { name: 'old-app.csv', bytes };
  await tap('Choose a file');
}

test('items are imported once the question is answered and the bad row is left out', async () => {
  const { phone, shop } = await ownersPhone();
  await phone.launch('/import?what=items');
  await chooseFile(phone, Buffer.from('Item,Barcode,Cost,Stock\nFan,0123,900,4\nTea,8.9E+12,10,1'));

  await tap('18%');
  await seeFigure('Stock value', '₹3,600');
  await see(/cut Barcode short to 8.9E\+12/);
  await tap('Leave out unreadable rows');
  await tap('Import');

  await see('Import finished');
  await see('1 row could not be read');
  expect(await listRecords(shop.books, 'item')).toMatchObject([
    { name: 'Fan', barcode: '0123', gstRate: 1800 },
  ]);
});

test('a column of balances that was not recognised is named by the owner', async () => {
  const { phone, shop } = await ownersPhone();
  await phone.launch('/import?what=parties');
  await chooseFile(phone, Buffer.from('Customer,Lena\nAsha,250'));

  await tap('Lena');
  await tap('You will get');
  await seeFigure('You will get', '₹250');
  await tap('Import');

  await see('Import finished');
  const [asha] = await listRecords(shop.books, 'party');
  expect(await shop.balanceOf(asha)).toBe(25000);
});

test('an exported sheet is shared, and changes nothing when it comes back', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addItem({ openingStock: 10 });
  await phone.launch('/import?what=items');

  await tap('Export to Excel');
  await chooseFile(phone, phone.sharing.sharedFiles[0].content);

  await seeFigure('Already the same', '1');
});

test('Back waits while an import is being saved', async () => {
  const { phone, shop } = await ownersPhone();
  await phone.launch('/items');
  await choose('More', 'Import or export');
  await chooseFile(phone, Buffer.from('Item,GST\nFan,18'));
  await seeFigure('New', '1');
  let freeTheBooks;
  void inTransaction(shop.books, () => new Promise((resolve) => (freeTheBooks = resolve)));

  await tap('Import');
  await tap('Back');
  freeTheBooks();

  await see('Import finished');
});

test('a file over 20 MB is refused', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/import?what=items');

  await chooseFile(phone, { length: 21 * 1024 * 1024 });

  await see(/at most 20 MB/);
});
