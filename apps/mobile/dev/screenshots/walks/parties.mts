import type { Tour } from '../tour.mts';

async function partyList({ t, open, tap, shot }: Tour) {
  await open('/parties');
  await shot('parties');
  await tap(t('parties.sort'));
  await shot('sort');
  await tap(t('common.close'));
  await tap(t('common.more'));
  await shot('menu');
  await tap(t('parties.collect.title'));
  await shot('to-collect');
}

async function customerKhata({ t, open, tap, scroll, idOf, shot }: Tour) {
  await open(`/party/${await idOf('party', 'Hotel Sahyadri')}`);
  await shot('khata');
  await tap(t('payments.what.got'));
  await shot('what-was-got');
  await tap(t('common.modes.bank'));
  await tap(t('parties.statement.title'));
  await shot('statement');
  await tap(t('common.close'));
  await tap(t('common.more'));
  await shot('khata-menu');
  await tap(t('common.edit'));
  await shot('edit-party');
  await scroll();
  await shot('edit-party-end');

  await open(`/khata-entry/${await idOf('khataEntry')}`);
  await shot('khata-entry');
  await tap(t('common.delete'));
  await shot('delete-entry');
  await tap(t('common.cancel'));
}

async function supplierKhata({ page, t, open, tap, idOf, shot }: Tour) {
  const amount = '125000';
  await open(`/party/${await idOf('party', 'Market Yard')}`);
  for (const key of amount) await tap(key);
  await shot('supplier-khata');
  for (let left = amount.length; left > 0; left -= 1) await tap(t('payments.erase'));
  await tap(t('payments.noteAndDate'));
  await shot('note-and-date');
  await tap(t('common.close'));
  await page.getByText(t('parties.entries.paymentOut')).nth(3).scrollIntoViewIfNeeded();
  await shot('khata-scrolled');
}

async function payments({ t, open, tap, type, idOf, shot }: Tour) {
  await open(`/payment/${await idOf('payment')}`);
  await shot('receipt');

  await open('/edit-payment?direction=in');
  await shot('party-picker');
  await tap(t('parties.add.customer'));
  await shot('new-party');
  await type(t('common.name'), 'Hotel Sahyadri');
  await tap(t('common.add'));
  await shot('second-khata');
  await tap(t('common.cancel'));
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));

  await open(`/edit-payment?direction=in&partyId=${await idOf('party', 'Hotel Sahyadri')}`);
  await shot('payment-in');
  await type(t('common.amount'), '2000');
  await tap(t('common.modes.upi'));
  await shot('part-payment');
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));

  await open(`/edit-payment?direction=out&partyId=${await idOf('party', 'Market Yard')}`);
  await type(t('common.amount'), '125000');
  await shot('payment-out');
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));
}

export async function walk(tour: Tour) {
  await partyList(tour);
  await customerKhata(tour);
  await supplierKhata(tour);
  await payments(tour);
}
