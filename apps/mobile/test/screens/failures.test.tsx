import { sql } from 'kysely';

import { listRecords } from '@bahi/core/books';

import { ownersPhone } from '../phone';
import { see, seeNo, tap, type } from '../user';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.mocked(console.error).mockRestore());

test('a screen that crashes says so, and can be tried again', async () => {
  const { phone } = await ownersPhone();
  phone.DatePicker = () => {
    throw new Error('The calendar is broken');
  };
  await phone.launch('/expense/new');

  await tap('Date');
  await see('Something went wrong on this screen');
  await tap('Try again');

  await see('Amount');
  await seeNo('Something went wrong on this screen');
});

test('a full disk is named, and the form saves once there is room', async () => {
  const { phone, shop } = await ownersPhone();
  await phone.launch('/edit-party');
  await type('Name', 'Meena Tailors');

  await sql`
    create trigger fullDisk before insert on records
    begin select raise(rollback, 'database or disk is full'); end
  `.execute(shop.books.db);
  await tap('Save');
  await see(/Storage is full, so this was not saved/);

  await sql`drop trigger fullDisk`.execute(shop.books.db);
  await tap('Save');

  expect(await listRecords(shop.books, 'party')).toMatchObject([{ name: 'Meena Tailors' }]);
});
