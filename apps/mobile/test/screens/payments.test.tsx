import { dueOn } from '@bahi/core/books';
import { rupees } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { see, seeFigure, tap, type } from '../user';

async function shopWithInvoice() {
  const { phone, shop } = await ownersPhone();
  const party = await shop.addParty();
  const item = await shop.addItem({ openingStock: 10 });
  const invoice = await shop.sell(item, 2, { party });
  return { phone, shop, party, item, invoice };
}

test('check 7: ₹236 in cash against the invoice makes it paid, and cash goes up by ₹236', async () => {
  const { phone } = await shopWithInvoice();
  await phone.launch();
  await seeFigure('Cash', '₹0');

  await tap('Payment in');
  await tap('Ganesh Stores');
  await tap(/Invoice INV-0001/);
  await type('Amount', '236');
  await tap('Save');
  await seeFigure('Invoice INV-0001', '₹236.00');
  await tap('Back');

  await seeFigure('Cash', '₹236');
  await see('Paid');
});

test('a payment started from a bill settles that bill, and UPI goes to the bank', async () => {
  const { phone, shop, party, item, invoice } = await shopWithInvoice();
  const later = await shop.sell(item, 1, { party });
  await phone.launch(`/edit-payment?direction=in&partyId=${party.id}&billId=${later.id}`);

  await tap('UPI');
  await tap('Save');

  await seeFigure('Invoice INV-0002', '₹118.00');
  expect(await dueOn(shop.books, invoice.id)).toBe(rupees(236));
  expect(await shop.bank()).toBe(rupees(118));
});

test('the last few rupees are let go in one tap', async () => {
  const { phone, shop, party } = await shopWithInvoice();
  await phone.launch(`/edit-payment?direction=in&partyId=${party.id}`);

  await type('Amount', '230');
  await tap('Let go of the other ₹6');
  await tap('Save');

  await seeFigure('Amount let go', '₹6.00');
  expect(await shop.balanceOf(party)).toBe(0);
});

test('a supplier is added without leaving the payment', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/edit-payment?direction=out');

  await type('Search', 'Tapi Mills');
  await tap('Add supplier');
  await tap('Add');
  await type('Amount', '500');
  await see('₹500 will be kept as an advance.');
  await tap('Save');

  await seeFigure('Paid to', 'Tapi Mills');
});

test('closing a half-typed new party asks first', async () => {
  const { phone } = await ownersPhone();
  await phone.launch('/edit-payment?direction=out');
  await tap('Add supplier');
  await type('Name', 'Tapi Mills');

  await tap('Close');

  await see('Leave without saving?');
});

test('a refund to a customer who has paid nothing is refused, with the reason', async () => {
  const { phone, shop, party } = await shopWithInvoice();
  await phone.launch(`/edit-payment?direction=out&partyId=${party.id}`);

  await type('Amount', '100');
  await tap('Save');

  await see(/At most ₹0 can be refunded/);
  expect(await shop.cash()).toBe(0);
});

describe('from its receipt, a payment', () => {
  async function openReceipt() {
    const { phone, shop, party, invoice } = await shopWithInvoice();
    await phone.launch(`/payment/${await shop.pay(party, rupees(236))}`);
    return { phone, shop, invoice };
  }

  test('is shared as a PDF or a message', async () => {
    const { phone } = await openReceipt();

    await tap('Share PDF');
    await tap('Message');

    expect(phone.sharing.sharedFiles[0].html).toContain('₹236.00');
    expect(phone.sharing.messages[0].text).toContain('Payment receipt: ₹236.00');
  });

  test('is edited', async () => {
    const { shop, invoice } = await openReceipt();

    await tap('Edit');
    await type('Amount', '200');
    await tap('Save');

    await see('₹200.00');
    expect(await dueOn(shop.books, invoice.id)).toBe(rupees(36));
  });

  test('is deleted', async () => {
    const { shop, invoice } = await openReceipt();

    await tap('Delete');
    await tap('Delete');

    await see('Deleted');
    expect(await dueOn(shop.books, invoice.id)).toBe(rupees(236));
  });
});
