import { fireEvent, screen } from 'expo-router/testing-library';

import { listRecords } from '@bahi/core/books';
import { GSTINS, rupees } from '@bahi/core/test/shop';

import { billersPhone, ownersPhone } from '../phone';
import { choose, countTaps, pickDate, see, seeFigure, seeNo, tap, type } from '../user';

const OWES_900 = { openingBalance: rupees(900), openingDate: '2026-12-01' };

async function openKhata(details = {}) {
  const { phone, shop } = await ownersPhone();
  const party = await shop.addParty(details);
  await phone.launch(`/party/${party.id}`);
  return { phone, shop, party };
}

async function keyIn(amount) {
  for (const key of amount) await tap(key);
}

async function scrollKhata() {
  const entry = await screen.findByText('Opening balance');
  fireEvent.scroll(entry, { nativeEvent: { contentOffset: { y: 100 } } });
}

test('₹250 of udhaar takes five taps from Home', async () => {
  const { phone, shop } = await ownersPhone();
  const party = await shop.addParty();
  await phone.launch();

  const taps = await countTaps(async () => {
    await tap('Ganesh Stores');
    await keyIn('250');
    await tap('You gave');
  });

  await see('To get ₹250');
  expect(await shop.balanceOf(party)).toBe(rupees(250));
  expect(taps).toBe(5);
});

test('a shop that keeps only khata sees its figures before the first-invoice prompt', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty(OWES_900);

  await phone.launch();
  await see('Ganesh Stores');
  await see('Create your first invoice');

  const [first] = screen.getAllByText(/You will get|Create your first invoice/);
  expect(first).toHaveTextContent('You will get');
});

test('collecting all that is due takes three taps from Home', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty(OWES_900);
  await phone.launch();

  const taps = await countTaps(async () => {
    await tap('Ganesh Stores');
    await tap('All due ₹900');
    await tap('You got');
  });

  await seeFigure('Settled', '₹0');
  expect(await shop.cash()).toBe(rupees(900));
  expect(taps).toBe(3);
});

test('the keypad takes a mode, a note and an earlier date', async () => {
  const { shop } = await openKhata(OWES_900);

  await keyIn('40');
  await choose('What did you get?', 'UPI');
  await tap('Note and date');
  await type('Note', 'From his son');
  await pickDate('Date', '2027-01-05');
  await tap('Done');
  await tap('You got');

  await see('05/01/2027');
  await see('From his son');
  expect(await shop.bank()).toBe(rupees(40));
});

test('the keypad makes way while the khata is read, and "You got" brings it back', async () => {
  await openKhata(OWES_900);

  await scrollKhata();
  await seeNo('All due ₹900');
  await tap('You got');

  await see('All due ₹900');
});

test('a begun amount stays in sight while the khata is read', async () => {
  await openKhata(OWES_900);
  await keyIn('1250');

  await scrollKhata();

  await see('₹1,250');
});

test('a wrong entry is opened from the khata and deleted', async () => {
  await openKhata();
  await keyIn('7');
  await tap('You gave');

  await tap(/Goods on credit/);
  await tap('Delete');
  await tap('Delete');

  await seeFigure('Settled', '₹0');
});

test('a customer is added from contacts, and the GSTIN fills in the state', async () => {
  const { phone, shop } = await ownersPhone();
  phone.contacts.nextPick = { name: 'Meena Tailors', phones: ['098123 45678'] };
  await phone.launch('/parties');

  await tap('Add customer');
  await tap('Pick from contacts');
  await type('GSTIN', GSTINS.karnataka);
  await type('Opening balance', '500');
  await tap('Save');

  await see('To get ₹500');
  expect(await listRecords(shop.books, 'party')).toMatchObject([
    { name: 'Meena Tailors', phone: '+919812345678', stateCode: '29' },
  ]);
});

test('a phone number that is already in the books is asked about', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty({ phone: '+919812345678' });
  await phone.launch('/edit-party');

  await type('Name', 'Ganesh bhai');
  await type('Phone', '98123 45678');
  await tap('Save');

  await see(/Ganesh Stores is already in your books/);
});

test('the list adds up both sides, and search narrows it', async () => {
  const { phone, shop } = await ownersPhone();
  await shop.addParty(OWES_900);
  await shop.addParty({ type: 'supplier', name: 'Tapi Mills', openingBalance: -rupees(3000) });
  await phone.launch('/parties');
  await seeFigure('You will get', '₹900');
  await seeFigure('You will give', '₹3,000');

  await type('Name or phone', 'tapi');

  await seeNo('Ganesh Stores');
  await see('Tapi Mills');
});

test("last month's statement is shared as a PDF", async () => {
  const { phone } = await openKhata(OWES_900);

  await tap('Statement');
  await tap('Last month');
  await tap('Share PDF');

  expect(phone.sharing.sharedFiles).toMatchObject([
    {
      name: 'Statement-Ganesh-Stores.pdf',
      html: expect.stringContaining('01/12/2026 – 31/12/2026'),
    },
  ]);
});

test("one tap opens a reminder in the customer's chat", async () => {
  const { phone } = await openKhata({ ...OWES_900, phone: '9812345678' });

  await tap('Remind');

  expect(phone.sharing.messages).toEqual([
    { phone: '9812345678', text: expect.stringContaining('₹900 is due') },
  ]);
});

test('To collect goes through overdue customers in turn, and remembers them', async () => {
  const { phone, shop } = await ownersPhone();
  for (const name of ['Asha', 'Bala', 'Chetan']) await shop.addParty({ ...OWES_900, name });
  await phone.launch('/to-collect');

  await tap('Remind Asha');
  await tap('Skip');
  await tap('Remind Chetan');
  await see('That is everyone for today.');
  await phone.restart('/to-collect');

  await see('Remind Bala');
  expect(screen.getAllByText('Reminded today')).toHaveLength(2);
});

describe('a biller', () => {
  async function billerAt(route) {
    const { phone, shop } = await ownersPhone();
    const party = await shop.addParty({ ...OWES_900, phone: '9812345678' });
    const biller = await billersPhone(phone);
    await biller.launch(route);
    return { biller, party };
  }

  test('sees names and phones, and no money', async () => {
    await billerAt('/parties');

    await see('9812345678');
    await seeNo(/₹|Settled/);
  });

  test('who follows a link to a khata lands on Home', async () => {
    const { biller, party } = await billerAt('/');

    await biller.open(`/party/${party.id}`);

    expect(screen).toHavePathname('/');
  });

  test('adds only a customer, with no opening balance or limit', async () => {
    const { biller } = await billerAt('/parties');

    await biller.open('/edit-party?type=supplier');
    await type('Name', 'Meena Tailors');
    await seeNo(/Opening balance|Credit limit/);
    await tap('Save');

    await see('Meena Tailors');
    expect((await listRecords(biller.business().books, 'party')).map(({ type }) => type)).toEqual([
      'customer',
      'customer',
    ]);
  });
});
