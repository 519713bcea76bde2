import {
  balanceOf,
  type Books,
  listRecords,
  type Saved,
  saveRecord,
  stockOf,
} from '@bahi/core/books';
import { starterAccountId } from '@bahi/core/business';
import { today } from '@bahi/core/dates';
import {
  type Bill,
  issueBill,
  lineForItem,
  priceBill,
  startBill,
  withLine,
  withParty,
} from '@bahi/core/documents';

import type { DocumentKind, Item, Party } from '@bahi/core/records';

// The shop's routine. Choices go round in turn, so every run makes the same trade.

export function inTurn<Choice>(choices: Choice[], turn: number): Choice {
  const choice = choices[turn % choices.length];
  if (!choice) throw new Error('The demo shop has nothing to choose from');
  return choice;
}

async function everydayItems(books: Books): Promise<Saved<Item>[]> {
  return (await listRecords(books, 'item')).filter((item) => !item.batchTracked);
}

export async function partyInTurn(
  books: Books,
  type: Party['type'],
  turn: number,
): Promise<Saved<Party>> {
  const parties = await listRecords(books, 'party');
  return inTurn(
    parties.filter((party) => party.type === type),
    turn,
  );
}

/** A few lines: small amounts for a walk-in, and four times as much for a party. */
export async function basket(
  books: Books,
  kind: DocumentKind,
  party: Saved<Party> | null,
  turn: number,
): Promise<Bill> {
  const items = await everydayItems(books);
  let bill = withParty(await startBill(books, kind), party);
  for (let line = 0; line < 3 + (turn % 3); line += 1) {
    const qty = (1 + ((turn + line) % 4)) * (party ? 4000 : 1000);
    bill = withLine(bill, lineForItem(bill, inTurn(items, turn * 7 + line * 4), qty));
  }
  return bill;
}

export async function sellAtCounter(books: Books, turn: number): Promise<void> {
  const bill = await basket(books, 'cashSale', null, turn);
  const inCash = turn % 5 < 2;
  const accountId = starterAccountId(books, inCash ? 'cash' : 'bank');
  await issueBill(books, {
    ...bill,
    money: [{ accountId, mode: inCash ? 'cash' : 'upi', amount: priceBill(bill).grandTotal }],
  });
}

export async function sellOnCredit(books: Books, turn: number): Promise<void> {
  await issueBill(
    books,
    await basket(books, 'invoice', await partyInTurn(books, 'customer', turn), turn),
  );
}

export async function restock(books: Books, turn: number): Promise<void> {
  let bill = withParty(
    await startBill(books, 'purchaseBill'),
    await partyInTurn(books, 'supplier', turn),
  );
  for (const item of await everydayItems(books)) {
    if ((await stockOf(books, item.id)) < 30_000)
      bill = withLine(bill, lineForItem(bill, item, 60_000));
  }
  if (bill.lines.length === 0) return;
  await issueBill(books, { ...bill, supplierBill: { number: `S/${700 + turn}`, date: bill.date } });
}

/** A party settles most of its balance, in round hundreds. */
export async function settleUp(books: Books, type: Party['type'], turn: number): Promise<void> {
  const party = await partyInTurn(books, type, turn);
  const balance = await balanceOf(books, 'party', party.id);
  const amount = Math.floor((Math.abs(balance) * 0.6) / 10_000) * 10_000;
  if (amount === 0) return;
  await saveRecord(books, 'payment', {
    direction: balance > 0 ? 'in' : 'out',
    date: today(books.clock),
    madeBy: books.user.phone,
    partyId: party.id,
    accountId: starterAccountId(books, 'bank'),
    mode: balance > 0 ? 'upi' : 'bank',
    amount,
  });
}
