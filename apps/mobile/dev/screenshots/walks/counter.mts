import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

async function fillTheCart({ t, tap, type, shot }: Tour) {
  await tap('Cola 750 ml');
  await tap(t('counter.hold'));
  for (const name of ['Wheat Atta 5 kg', 'Cow Ghee 500 ml']) await tap(name);
  await tap(/G-2041/);
  await shot('batch-line');
  await tap(t('items.fields.batch'));
  await shot('batches');
  await tap(t('documents.line.newBatch'));
  await shot('new-batch');
  await tap(t('common.close'));
  await tap(t('common.close'));

  await tap('Toor Dal (loose)');
  await tap(`1 ${t('common.units.kg')}`);
  await shot('measure');
  await tap(`250 ${t('common.units.g')}`);
  await tap(t('documents.totals.discount'));
  await type(t('documents.line.discount'), '15');
  await tap(t('common.done'));
  await shot('cart');
  await tap(t('counter.held', { bills: 1 }));
  await shot('held');
  await tap(t('common.close'));
  await tap(t('counter.clear'));
  await shot('clear');
  await tap(t('common.cancel'));
}

async function meetNewItems({ t, tap, type, shot }: Tour) {
  await tap(t('items.scan'));
  await type(t('counter.scan.type'), '8901234567890');
  await tap(t('common.add'));
  await shot('scan');
  await tap(t('counter.scan.unknownAdd', { code: '8901234567890' }));
  await shot('new-item');
  await tap(t('counter.scan.giveToItem'));
  await shot('give-barcode');
  await tap(t('common.close'));
  await tap(t('common.close'));
  await tap(t('counter.showItems'));

  await type(t('items.search'), 'Jaggery');
  await shot('no-match');
  await tap(t('items.add'));
  await tap(t('items.fields.gstRate'));
  await tap('5%');
  await tap(t('counter.picker.addToBill'));
  await shot('price');
  await tap(t('common.close'));
}

async function takeTheMoney({ t, page, tap, type, shot }: Tour) {
  await tap(t('counter.payOther'));
  await page.getByLabel(t('printing.upiQr')).locator('svg').waitFor();
  await shot('upi');
  await tap(t('counter.pay.udhaar'));
  await shot('udhaar');
  await tap(t('counter.pay.split'));
  await type(t('counter.pay.cashGiven'), '100');
  await type(t('common.modes.upi'), '500');
  await shot('split');
  await tap(/₹500/);
  await shot('split-qr');
  await tap(t('common.done'));

  await tap(t('common.modes.cash'));
  await type(t('counter.pay.cashGiven'), '1000');
  await shot('change');
  await tap(t('counter.pay.save'));
  await shot('sold');
}

export async function walk(tour: Tour) {
  await tour.goOffline();
  await tour.open('/cash-sale');
  await tour.shot('empty');
  await fillTheCart(tour);
  await meetNewItems(tour);
  await takeTheMoney(tour);
}
