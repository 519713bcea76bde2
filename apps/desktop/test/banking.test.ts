import { test } from 'vitest';

import { saveRecord } from '@bahi/core/books';
import { TEST_DAY } from '@bahi/core/test/clock';
import { rupees } from '@bahi/core/test/shop';

import { openShop } from './desk';

/** The Day Book, with one entry that the phone made today. */
async function openDayBook(table, entryOf) {
  const shop = await openShop();
  await saveRecord(shop.phone.books, table, { date: TEST_DAY, ...entryOf(shop.phone.shop) });
  const desk = await shop.openDesk();
  await desk.goTo('/report/dayBook');
  return { ...shop, desk };
}

test('a transfer is corrected from the Day Book', async () => {
  const { desk, phone, onPhone } = await openDayBook('transfer', ({ cashId, bankId }) => ({
    fromAccountId: cashId,
    toAccountId: bankId,
    amount: rupees(500),
  }));

  await desk.openRow('Transfer');
  await desk.fill({ Amount: '700' });
  await desk.save();

  await onPhone(() => phone.shop.bank()).toBe(rupees(700));
});

test('a loan is deleted from the Day Book', async () => {
  const { desk, phone, onPhone } = await openDayBook('moneyEntry', ({ bankId }) => ({
    purpose: 'loanTaken',
    accountId: bankId,
    amount: rupees(5000),
  }));

  await desk.openRow('Loan taken');
  await desk.press('Delete');
  await desk.save('Delete');

  await onPhone(() => phone.shop.bank()).toBe(0);
});

async function openGstPayment() {
  const book = await openDayBook('gstPayment', ({ bankId }) => ({
    accountId: bankId,
    outputTax: { igst: 0, cgst: rupees(90), sgst: rupees(90) },
    creditUsed: { igst: 0, cgst: 0, sgst: 0 },
  }));
  await book.desk.openRow('GST paid');
  const credit = book.desk.page.getByRole('region', { name: 'Paid from GST on purchases' });
  return { ...book, cgstCredit: credit.getByLabel('CGST') };
}

test('credit added to a GST payment lessens what left the bank', async () => {
  const { desk, cgstCredit, phone, onPhone } = await openGstPayment();

  await cgstCredit.fill('30');
  await desk.save();

  await onPhone(() => phone.shop.bank()).toBe(-rupees(150));
});

test('a GST payment cannot use more credit than its tax', async () => {
  const { desk, cgstCredit } = await openGstPayment();

  await cgstCredit.fill('200');
  await desk.press('Save');

  await desk.see('More is paid from GST on purchases than the GST on sales.');
});
