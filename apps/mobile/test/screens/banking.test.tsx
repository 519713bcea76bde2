import { balanceOf } from '@bahi/core/books';
import { GSTINS, rupees } from '@bahi/core/test/shop';

import { ownersPhone } from '../phone';
import { pickDate, see, seeFigure, tap, type } from '../user';

/** A shop that sold for ₹1,180 in cash today. */
async function openTab(tab) {
  const { phone, shop } = await ownersPhone();
  await shop.sell(await shop.addItem(), 10);
  await phone.launch(`/books?tab=${tab}`);
  return shop;
}

describe('Cash & Bank', () => {
  test('cash put in the bank shows in the cash book', async () => {
    const shop = await openTab('cashAndBank');

    await tap(/Transfer/);
    await type('Amount', '1000');
    await tap('Save');
    await tap(/₹180/);

    await see('Cash → Bank');
    await see('Balance ₹180');
    expect(await shop.bank()).toBe(rupees(1000));
  });

  test('a transfer needs two different accounts', async () => {
    await openTab('cashAndBank');

    await tap(/Transfer/);
    await type('Amount', '1000');
    await tap('Cash');
    await tap('Save');

    await see('Choose two different accounts.');
  });

  test("a new account's opening balance adds to the total", async () => {
    await openTab('cashAndBank');

    await tap('Add account');
    await type('Name', 'Current account');
    await type('Opening balance', '5000');
    await tap('Save');

    await seeFigure('Money in hand and bank', '₹6,180');
  });

  test('money taken home is drawings', async () => {
    const shop = await openTab('cashAndBank');

    await tap(/Money taken home/);
    await type('Amount', '180');
    await tap('Save');

    await seeFigure('Money in hand and bank', '₹1,000');
    expect(await balanceOf(shop.books, 'drawings')).toBe(rupees(180));
  });

  test('GST paid is filled in from the books up to the chosen day', async () => {
    const shop = await openTab('cashAndBank');

    await tap(/GST paid/);
    await pickDate('For bills up to', '2027-01-07');
    await seeFigure('Paid in money', '₹180.00');
    await tap('Save');

    await see('Saved');
    expect(await balanceOf(shop.books, 'outputCgst')).toBe(0);
  });

  test('GST credit above the tax is refused beside its fields', async () => {
    await openTab('cashAndBank');

    await tap(/GST paid/);
    await type('IGST', '50');
    await tap('Save');

    await see('More is paid from GST on purchases than the GST on sales.');
  });

  test('day close says by how much the drawer is short', async () => {
    await openTab('cashAndBank');

    await tap(/Day close/);
    await seeFigure('Should be in the drawer', '₹1,180');
    await type('Cash you counted', '1100');

    await see('The drawer is ₹80 short.');
  });
});

describe('Expenses', () => {
  test('spending past a budget is warned of, in that month alone', async () => {
    await openTab('expenses');
    await tap('Set budgets');
    await tap(/Transport/);
    await type('Monthly budget', '500');
    await tap('Save');
    await tap('Back');

    await tap('Add expense');
    await type('Amount', '650');
    await tap('Transport');
    await tap('Save');
    await see('₹150 over budget');

    await tap('Month before');
    await see('₹500 left');
  });

  test('an expense goes in a new category, with its GST claimed', async () => {
    const shop = await openTab('expenses');

    await tap('Add expense');
    await type('Amount', '590');
    await tap('New category');
    await type('Name', 'Signboard');
    await tap('Add');
    await tap('The amount includes GST');
    await type("Supplier's GSTIN", GSTINS.maharashtra);
    await tap('Claim this GST back');
    await tap('Save');

    await seeFigure('Spent', '₹590');
    expect(await balanceOf(shop.books, 'inputSgst')).toBe(rupees(45));
  });
});
