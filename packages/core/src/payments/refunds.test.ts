import { describe, expect, test } from 'vitest';

import { createI18n } from '@bahi/i18n';

import { planAsTyped, readOpenDebts } from '.';
import { openKhata } from '../../test/khata';
import { readReport } from '../../test/reports';
import { rupees } from '../../test/shop';
import { deleteRecord } from '../books';
import { standingOf } from '../documents';
import { getStanding, listParties, listToCollect, writeReminder } from '../parties';

const { t } = createI18n();

describe('a refund', () => {
  test('of returned goods leaves their paid bill paid', async () => {
    const khata = await openKhata();
    const bill = await khata.bill(500);
    await khata.take(500);
    await khata.takeBack(bill, 200);

    await khata.take(200, { direction: 'out' });

    expect(await khata.duesOn(bill)).toEqual([0]);
    expect(await khata.balanceOf(khata.party)).toBe(0);
  });

  test('of more than was paid ahead is refused', async () => {
    const khata = await openKhata();
    await khata.bill(500);
    await khata.take(600);

    await expect(khata.take(101, { direction: 'out' })).rejects.toMatchObject({
      code: 'payments.refundTooLarge',
      details: { amount: '₹100' },
    });
  });

  test('of credit that had gone to another bill warns, and makes that bill due as before', async () => {
    const khata = await openKhata();
    const unpaid = await khata.bill(500, '2026-12-01');
    const paid = await khata.bill(300);
    await khata.take(300, { chosenIds: [paid.id] });
    await khata.takeBack(paid, 300);
    const refund = { direction: 'out', amount: '300', waived: '', chosenIds: [unpaid.id] };

    const open = await readOpenDebts(khata.books, { direction: 'out', partyId: khata.party.id });
    await khata.take(300, refund);

    expect(planAsTyped(open, refund).dueAgain).toBe(rupees(300));
    expect(await khata.duesOn(unpaid, paid)).toEqual([500, 0]);
  });

  test('is not confused with paying a customer for what the shop bought from them', async () => {
    const khata = await openKhata();
    const sale = await khata.bill(500);
    const purchase = await khata.buy(khata.rice, 300, rupees(1), { party: khata.party });

    await khata.take(300, { direction: 'out' });

    expect(await khata.duesOn(sale, purchase)).toEqual([500, 0]);
  });
});

describe('a refunded advance whose payment is then deleted', () => {
  async function overRefunded() {
    const khata = await openKhata();
    const advance = await khata.take(200, { date: '2026-11-20' });
    await khata.take(200, { direction: 'out', date: '2026-12-01' });
    await deleteRecord(khata.books, advance);
    return khata;
  }

  test('is due, and no advance', async () => {
    const { books, party } = await overRefunded();

    expect(await getStanding(books, party.id)).toMatchObject({ due: rupees(200), advance: 0 });
  });

  test('is to be collected, from the day of the refund', async () => {
    const { books } = await overRefunded();

    expect((await listToCollect(books)).parties).toMatchObject([
      { overdue: rupees(200), dueSince: '2026-12-01' },
    ]);
    expect(await listParties(books)).toMatchObject([{ dueSince: '2026-12-01' }]);
  });

  test('is named in the reminder beside a later bill', async () => {
    const khata = await overRefunded();
    await khata.bill(500);

    const { text } = await writeReminder(khata.books, khata.party.id, t);

    expect(text).toMatch(/01\/12\/2026: ₹200\n.*07\/01\/2027: ₹500/);
  });

  test('ages from the refund', async () => {
    const { books } = await overRefunded();

    const { rows } = await readReport(books, 'receivable', {
      from: '2027-01-07',
      to: '2027-01-07',
    });

    expect(rows[0].cells.slice(1)).toEqual([0, rupees(200), 0, 0, 0, rupees(200)]);
  });

  test('is settled by a payment', async () => {
    const khata = await overRefunded();

    await khata.take(200);

    expect((await listToCollect(khata.books)).parties).toEqual([]);
  });
});

describe('a paid ₹500 bill', () => {
  test('edited to ₹620 is part paid with ₹120 due', async () => {
    const khata = await openKhata();
    const bill = await khata.bill(500);
    await khata.take(500);

    const edited = await khata.changeBill(bill, 620);

    expect(await standingOf(khata.books, edited)).toMatchObject({
      status: 'partlyPaid',
      due: rupees(120),
    });
  });

  test('edited to ₹450 is paid with a ₹50 advance', async () => {
    const khata = await openKhata();
    const bill = await khata.bill(500);
    await khata.take(500);

    const edited = await khata.changeBill(bill, 450);

    expect(await standingOf(khata.books, edited)).toMatchObject({ status: 'paid' });
    expect(await khata.advance()).toBe(50);
  });
});

test('after a return, the reminder asks only for the rest, and paying that settles the bill', async () => {
  const khata = await openKhata();
  const bill = await khata.bill(5900);
  await khata.takeBack(bill, 1180);

  const { text } = await writeReminder(khata.books, khata.party.id, t);
  await khata.take(4720);

  expect(text).toContain('₹4,720 is due');
  expect(await standingOf(khata.books, bill)).toMatchObject({ status: 'paid', due: 0 });
});
