import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

export async function walk({ t, open, tap, type, goOffline, shot }: Tour) {
  await goOffline();
  await open('/cash-sale');
  await shot('empty');
  await tap('Cola 750 ml');
  await tap(t('counter.hold'));
  for (const name of ['Wheat Atta 5 kg', 'Cow Ghee 500 ml', 'Toor Dal (loose)']) await tap(name);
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

  await tap(t('counter.payOther'));
  await type(t('counter.pay.cashGiven'), '1000');
  await shot('change');
  await tap(t('common.modes.upi'));
  await shot('upi');
  await tap(t('counter.pay.split'));
  await type(t('counter.pay.cashGiven'), '100');
  await type(t('common.modes.upi'), '500');
  await shot('split');
  await tap(t('common.close'));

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

  await type(t('items.search'), 'zebra');
  await shot('no-match');
  await type(t('items.search'), '');

  await tap(t('counter.payOther'));
  await type(t('counter.pay.cashGiven'), '1000');
  await tap(t('counter.pay.save'));
  await shot('sold');
}
