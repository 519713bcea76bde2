import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@bahi/core/books';

import { showBarcode, tapAll } from '../chores';
import { billersPhone } from '../phone';
import { kirana, SOAP_CODE } from '../shops';
import { choose, see, seeFigure, tap, type } from '../user';

test('a code counts once each time it is shown, with a tick', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tap('Scan barcode');

  await showBarcode(SOAP_CODE);
  await showBarcode(SOAP_CODE);
  await seeFigure('Total', '₹40');
  phone.clock.advance(2000);
  await showBarcode(SOAP_CODE);

  await seeFigure('Total', '₹80');
  expect(phone.haptics.tick).toHaveBeenCalledTimes(2);
});

test('the camera adds nothing while the customer is paying', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');
  await tapAll('Tea', 'Scan barcode', 'UPI & more');

  await showBarcode(SOAP_CODE);

  await see('Take ₹150');
});

test('with the camera refused, a barcode is typed in', async () => {
  const { phone } = await kirana();
  phone.scanner.askPermission.mockResolvedValue(false);
  await phone.launch('/cash-sale');
  await tap('Scan barcode');
  await see(/The camera is off/);

  await type('Type the barcode', SOAP_CODE);
  fireEvent(screen.getByLabelText('Type the barcode'), 'submitEditing');

  await seeFigure('Total', '₹40');
});

test('a keyboard-type scanner works in the search box too', async () => {
  const { phone } = await kirana();
  await phone.launch('/cash-sale');

  const box = await screen.findByLabelText('Search name or barcode');
  fireEvent(box, 'submitEditing', { nativeEvent: { text: SOAP_CODE } });

  await seeFigure('Total', '₹40');
});

async function describeUnknownCode() {
  await tap('Scan barcode');
  await showBarcode('8909999999994');
  await tap(/No item has the barcode/);
  await type('Item name', 'Candles');
  await type('Sale price', '60');
  await choose('GST rate', '5%');
  await tap('Add to bill');
}

test('an unknown code is added as an item without leaving the bill', async () => {
  const { phone, shop } = await kirana();
  await phone.launch('/cash-sale');

  await describeUnknownCode();

  await seeFigure('Total', '₹60');
  expect(await listRecords(shop.books, 'item')).toContainEqual(
    expect.objectContaining({ name: 'Candles', barcode: '8909999999994' }),
  );
});

test('a biller sells an unknown code without saving an item', async () => {
  const biller = await billersPhone((await kirana()).phone);
  await biller.launch('/cash-sale');

  await describeUnknownCode();
  await tap('Got cash');

  await see('Sale of ₹60 saved');
  expect(await listRecords(biller.business().books, 'item')).toHaveLength(3);
});
