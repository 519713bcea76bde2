import { rupees } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { see, seeFigure, tap } from '../user';

async function shopPaidByUpi(...amounts) {
  const { phone, shop } = await ownersPhone();
  const party = await shop.addParty();
  for (const amount of amounts) {
    await shop.pay(party, rupees(amount), { accountId: shop.bankId, mode: 'upi' });
  }
  await phone.launch(`/reconcile?accountId=${shop.bankId}`);
  return { phone, shop };
}

async function chooseStatement(phone, ...lines) {
  phone.files.nextPick = { name: 'statement.csv', bytes: Buffer.from(lines.join('\n')) };
  await tap('Import statement');
}

test('check 9: an imported line of +236 is suggested against the payment, and confirming matches it', async () => {
  const { phone } = await shopPaidByUpi(236);

  await chooseStatement(phone, 'Date,Description,Amount', '07/01/2027,UPI GANESH,+236');
  await seeFigure('Money in', '₹236');
  await tap('Import');
  await see('07/01/2027 · Ganesh Stores');
  await tap('Confirm');

  await see('Every line is done');
  await tap('Matched');
  await see('UPI GANESH');
  await see('Unmatch');
});

test("a day's takings are matched with one line, and the difference is bank charges", async () => {
  const { phone, shop } = await shopPaidByUpi(600, 400);
  await chooseStatement(phone, 'Date,Description,Amount', '08/01/2027,UPI SETTLEMENT,990');
  await tap('Import');

  await tap('More');
  await tap('Choose entries');
  await tap('07/01/2027');
  await seeFigure('Bank charges', '₹10');
  await tap('Match');

  await see('Every line is done');
  expect(await shop.bank()).toBe(rupees(990));
});

test('a difference too large for a fee is questioned before it is saved', async () => {
  const { phone, shop } = await shopPaidByUpi(600, 400);
  await chooseStatement(phone, 'Date,Description,Amount', '08/01/2027,UPI SETTLEMENT,590');
  await tap('Import');

  await tap('More');
  await tap('Choose entries');
  await tap('07/01/2027');
  await tap('Match');

  await see(/₹410 is a lot for bank charges/);
  expect(await shop.bank()).toBe(rupees(1000));
});

test('a line that the books lack becomes an expense', async () => {
  const { phone, shop } = await shopPaidByUpi();
  await chooseStatement(phone, 'Date,Description,Amount', '05/01/2027,POWER CO,-1100');
  await tap('Import');

  await tap('Add to books');
  await tap('Expense');
  await tap('Electricity');

  await see('Every line is done');
  expect(await shop.bank()).toBe(rupees(-1100));
});

test('the owner names the columns that could not be guessed', async () => {
  const { phone } = await shopPaidByUpi();
  await chooseStatement(
    phone,
    'Date,Details,Aavak,Javak',
    '05/01/2027,Sale,70,',
    '06/01/2027,Tea,,20',
  );
  await see('Choose the columns that hold the date and the amount.');

  await tap('Aavak');
  await tap('Money in');
  await tap('Javak');
  await tap('Money out');

  await seeFigure('Money in', '₹70');
  await seeFigure('Money out', '₹20');
});

test('dates that could be read two ways wait for the owner', async () => {
  const { phone } = await shopPaidByUpi();
  await chooseStatement(phone, 'Date,Amount', '12/02/2026,1', '12/05/2026,-2', '12/09/2026,3');
  await see(/12\/02\/2026 can be read as two different dates/);

  await tap('Month first');

  await see('3 lines · 02/12/2026 to 09/12/2026');
});

test('going back from a chosen file returns to the bank statement', async () => {
  const { phone } = await shopPaidByUpi();
  await chooseStatement(phone, 'Date,Description,Amount', '05/01/2027,POWER CO,-1100');
  await see('Check the statement');

  await tap('Back');

  await see('Check your books against the bank');
});

test('a PDF is turned away with what to do instead', async () => {
  const { phone } = await shopPaidByUpi();

  await chooseStatement(phone, '%PDF-1.7');

  await see('A PDF cannot be imported. Download the Excel or CSV file instead.');
});
