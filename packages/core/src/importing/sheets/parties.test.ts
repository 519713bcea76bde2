import { readFileSync } from 'node:fs';

import { beforeEach, expect, test } from 'vitest';

import { exportSheet, importSheet, openSheet, previewSheet } from '..';
import { textFile, workbookFile } from '../../../test/files';
import { GSTINS, openTestShop } from '../../../test/shop';
import { listRecords } from '../../books';

const SAMPLE = readFileSync(new URL('fixtures/parties.csv', import.meta.url));

let shop;
beforeEach(async () => {
  shop = await openTestShop();
});

const USUAL = { partyType: 'byBalance', supplierBalance: 'minus' };
const sheetOf = (bytes, answers = USUAL) => ({ ...openSheet('parties', bytes), answers });
const bringIn = (bytes, answers) => importSheet(shop.books, sheetOf(bytes, answers));
const parties = () => listRecords(shop.books, 'party');
const partyNamed = async (name) => (await parties()).find((party) => party.name === name);

test('a sheet of parties brings their balances into the books', async () => {
  expect(await bringIn(SAMPLE)).toMatchObject({ added: 4, worth: 125050, owed: 11820000 });

  const mills = await partyNamed('Mysore Mills');
  expect(mills).toMatchObject({ type: 'supplier', stateCode: '29', phone: '08212345678' });
  expect(await shop.balanceOf(mills)).toBe(-11800000);
});

test.each([
  ['a minus', 'Name,Balance', 'Asha,500', 'Mills,-200', ''],
  ['Dr and Cr', 'Ledger name,Closing balance', 'Asha,500.00 Dr', 'Mills,200.00 Cr', ''],
  ['two columns', 'Name,Receivable Balance,Payable Balance', 'Asha,500,0', 'Mills,0,200', ''],
  [
    'khata words',
    "Name,You'll Get,You'll Give",
    'Asha,₹500,',
    'Mills,,₹200',
    'Grand Total,500,200',
  ],
  [
    'a side column',
    'Party Name,Opening Balance,Balance Type',
    'Asha,500,To Collect',
    'Mills,200,To Pay',
    '',
  ],
  ['stacked headings', 'Particulars,Closing Balance,', ',Debit,Credit', 'Asha,500,', 'Mills,,200'],
])('who owes whom is read from %s', async (_manner, ...lines) => {
  await bringIn(textFile(...lines));

  expect(await parties()).toMatchObject([
    { name: 'Asha', type: 'customer', openingBalance: 50000 },
    { name: 'Mills', type: 'supplier', openingBalance: -20000 },
  ]);
});

test("a Cr that is only in a cell's number format still counts", async () => {
  const owed = { t: 'n', v: 200, z: '""0.00" Cr"' };

  await bringIn(
    workbookFile([
      [
        ['Particulars', 'Closing Balance'],
        ['Mills', owed],
      ],
    ]),
  );

  expect((await partyNamed('Mills')).openingBalance).toBe(-20000);
});

test("a supplier's bare balance waits for the owner to say what it means", async () => {
  const file = textFile('Supplier name,Balance', 'Mills,200');
  await expect(bringIn(file, {})).rejects.toThrow('importing.unanswered');

  await bringIn(file, { supplierBalance: 'plain' });

  expect(await partyNamed('Mills')).toMatchObject({ type: 'supplier', openingBalance: -20000 });
});

test('importing again replaces the opening balance and keeps the rest', async () => {
  const ganesh = await shop.addParty({
    phone: '+919812345678',
    openingBalance: 100,
    creditDays: 15,
  });

  await bringIn(textFile('Name,Balance', 'Ganesh Stores,500'));

  expect(await parties()).toEqual([{ ...ganesh, openingBalance: 50000 }]);
});

test('namesakes with different phones stay two people, however often they are imported', async () => {
  const file = textFile('Name,Mobile,Balance', 'Ramesh,9812345678,10', 'Ramesh,98123 45679,20');
  await bringIn(file);

  expect(await bringIn(file)).toMatchObject({ added: 0, unchanged: 2 });
});

test.each([
  ['Asha,9.81E+09,,', 'importing.lostDigits'],
  ['Asha,12,,', 'common.notAPhone'],
  ['Asha,,27ABC,', 'common.notAGstin'],
  ['Asha,,,Narnia', 'importing.badCell'],
  [`Asha,,${GSTINS.karnataka},Goa`, 'common.stateDiffersFromGstin'],
])('the row %s is named with its reason', async (row, reason) => {
  const { badRows } = await previewSheet(
    shop.books,
    sheetOf(textFile('Name,Phone,GSTIN,State', row)),
  );

  expect(badRows).toMatchObject([{ row: 2, reason }]);
});

test('a row that could be either of two parties is not guessed at', async () => {
  await shop.addParty({ phone: '9812345678' });
  await shop.addParty({ phone: '9812345679' });

  const { badRows } = await previewSheet(
    shop.books,
    sheetOf(textFile('Name,Balance', 'Ganesh Stores,5')),
  );

  expect(badRows[0].reason).toBe('importing.severalNamed');
});

test('an exported sheet imports back unchanged, with no questions', async () => {
  await bringIn(SAMPLE);
  await shop.addParty({ name: 'Ramesh', creditLimit: 0 });
  await shop.addParty({ name: 'Total', address: 'Line one\nLine two' });
  await shop.pay(await partyNamed('Ganesh Stores'), 5000);

  const { bytes } = await exportSheet(shop.books, 'parties');

  expect(await bringIn(bytes, {})).toMatchObject({ added: 0, updated: 0, unchanged: 6 });
});
