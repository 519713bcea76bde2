import { fireEvent, screen } from '@testing-library/react-native';

import { GSTINS } from '@bahi/core/test/shop';

import { codeSentTo } from './phone';
import { choose, see, seeNo, settle, tap, type } from './user';

// The everyday jobs of a shop, each done through the screens.

export async function tapAll(...names) {
  for (const name of names) await tap(name);
}

/** Types into each input, by its label. */
export async function fill(texts) {
  for (const [label, text] of Object.entries(texts)) await type(label, text);
}

/** Fails unless the form closes, as it would not behind a warning or an error. */
export async function save() {
  await tap('Save');
  await seeNo('Save');
}

/** Goes back to Home, and taps on from there. */
export async function fromHome(...names) {
  while (screen.queryAllByRole('button', { name: 'Back' }).length > 0) await tap('Back');
  await tapAll('Home', ...names);
}

/** Opens the app afresh on that morning and does each step. A failure names its step. */
export async function workDay(day, phone, steps) {
  phone.clock.setDay(day);
  await phone.restart();
  for (const step of steps) {
    try {
      await step(phone);
    } catch (cause) {
      throw new Error(`On ${day}: ${step.name}`, { cause });
    }
  }
}

/** By its label, since each recent cash sale on Home shows the same words. */
export async function openCounter() {
  fireEvent.press(await screen.findByLabelText('Cash sale'));
  await settle();
}

export async function signIn(phone) {
  await tap('Continue');
  await type('Mobile number', phone.number.replace('+91', ''));
  await tap('Get code');
  await see('Enter the code');
  await type('6-digit code', await codeSentTo(phone.number));
  await tap('Sign in');
}

/** Fills in the set-up form for a shop in Maharashtra with a GSTIN. */
export async function describeShop(name, shopType) {
  await choose('Type of shop', shopType);
  await fill({ 'Business name': name, GSTIN: GSTINS.shop, Address: '12 Market Road, Pune' });
}

export async function enterOpeningBalance(account, amount) {
  await fromHome('Books', 'Cash & Bank', account, 'Edit');
  await type('Opening balance', amount);
  await save();
}

/** Ends on the new party's khata. */
export async function addParty(partyType, details) {
  await fromHome('Parties', 'Add customer', partyType);
  await fill(details);
  await save();
}

export async function addItem({ Unit, 'GST rate': gstRate, ...details }) {
  await fromHome('Items', 'Add item', 'More details');
  await choose('Unit', Unit);
  await choose('GST rate', gstRate);
  await fill(details);
  await save();
}

/** Opens a line of the bill or the cart, and types into it. */
export async function changeLine(name, texts) {
  await tap(name);
  await fill(texts);
  await tap('Done');
}

export async function addSaleLine(name, texts) {
  await choose('Add item', name);
  await changeLine(name, texts);
}

/** A purchase opens each line as it is picked. */
export async function addPurchaseLine(name, texts) {
  await tap('Add item');
  await changeLine(name, texts);
}

export async function showBarcode(code) {
  // The camera goes on seeing under an open sheet.
  fireEvent(await screen.findByTestId('viewfinder', { includeHiddenElements: true }), 'code', code);
  await settle();
}

export async function startReturnOf(number) {
  await fromHome('Books', 'Bills', new RegExp(number), 'More', 'Return');
}

export async function takePayment(customer, amount, mode) {
  await fromHome('Payment in', customer, mode);
  await type('Amount', amount);
  await save();
}

export async function paySupplier(supplier, amount, mode) {
  await fromHome('Parties', supplier, 'More', 'Payment out', mode);
  await type('Amount', amount);
  await save();
}

export async function spendCash(amount, category) {
  await fromHome('Expense', category);
  await type('Amount', amount);
  await save();
}

export function openReport(title) {
  return fromHome('Books', 'Reports', title);
}

/** From an item's page. */
export async function countStock(qty) {
  await tap('Count');
  await type('Counted on the shelf', qty);
  await tap('Save');
}
