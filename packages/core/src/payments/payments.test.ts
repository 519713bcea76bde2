import { describe, expect, test } from 'vitest';

import { createI18n } from '@bahi/i18n';

import { getPaymentReceipt, paymentReceiptHtml, readOpenDebts } from '.';
import { openKhata } from '../../test/khata';
import { rupees } from '../../test/shop';
import { balanceOf, deleteRecord } from '../books';

const { t } = createI18n();

test('a payment settles the oldest bill first', async () => {
  const khata = await openKhata();
  const newer = await khata.bill(300);
  const older = await khata.bill(500, '2026-12-01');

  await khata.take(600);

  expect(await khata.duesOn(older, newer)).toEqual([0, 200]);
});

test('a chosen bill is settled before the oldest', async () => {
  const khata = await openKhata();
  const older = await khata.bill(500, '2026-12-01');
  const newer = await khata.bill(300);

  await khata.take(400, { chosenIds: [newer.id] });

  expect(await khata.duesOn(older, newer)).toEqual([400, 0]);
});

test('an advance goes to the next bill', async () => {
  const khata = await openKhata();
  await khata.take(200);

  expect(await khata.duesOn(await khata.bill(500))).toEqual([300]);
});

test('a remainder that is let go settles the bill as a discount', async () => {
  const khata = await openKhata();
  const bill = await khata.bill(236);

  await khata.take(230, { waived: '6' });

  expect(await khata.duesOn(bill)).toEqual([0]);
  expect(await khata.cash()).toBe(rupees(230));
  expect(await balanceOf(khata.books, 'discountGiven')).toBe(rupees(6));
});

test('no more can be let go than is due', async () => {
  const khata = await openKhata();
  await khata.bill(236);

  await expect(khata.take(230, { waived: '7' })).rejects.toThrow('payments.waivedTooMuch');
});

test('deleting a payment reopens the bill that it paid', async () => {
  const khata = await openKhata();
  const older = await khata.bill(500, '2026-12-01');
  const newer = await khata.bill(300);
  const first = await khata.take(500);
  await khata.take(300);

  await deleteRecord(khata.books, first);

  expect(await khata.duesOn(older, newer)).toEqual([500, 0]);
});

test("a receipt shows a party's name as text", async () => {
  const khata = await openKhata();
  const party = await khata.addParty({ name: '<b>Raju</b>' });
  const id = await khata.take(100, { partyId: party.id });

  const page = paymentReceiptHtml(await getPaymentReceipt(khata.books, id, t));

  expect(page).toContain('&#60;b&#62;Raju');
  expect(page).toContain('₹100.00');
});

describe('editing a payment', () => {
  test('a smaller amount leaves the rest due', async () => {
    const khata = await openKhata();
    const bill = await khata.bill(500);

    await khata.edit(await khata.take(500), { amount: '450' });

    expect(await khata.duesOn(bill)).toEqual([50]);
  });

  test('one that named no bill stays on the bill that it had paid', async () => {
    const khata = await openKhata();
    const older = await khata.bill(500, '2026-12-01');
    const newer = await khata.bill(300);

    await khata.edit(await khata.pay(khata.party, rupees(500)), { note: 'Sent with his son' });

    expect(await khata.duesOn(older, newer)).toEqual([0, 300]);
  });

  test('the form sees its bill as unpaid, while the books still have it paid', async () => {
    const khata = await openKhata();
    const bill = await khata.bill(500);
    const paymentId = await khata.take(500);

    const open = await readOpenDebts(khata.books, {
      direction: 'in',
      partyId: khata.party.id,
      paymentId,
    });

    expect(open.debts).toMatchObject([{ id: bill.id, due: rupees(500) }]);
    expect(await khata.duesOn(bill)).toEqual([0]);
    expect(await khata.cash()).toBe(rupees(500));
  });
});
