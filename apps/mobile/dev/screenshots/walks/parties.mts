import type { Tour } from '../tour.mts';

export async function walk({ t, open, tap, type, idOf, shot }: Tour) {
  await open('/parties');
  await shot('parties');
  await tap(t('parties.sort'));
  await shot('sort');
  await tap(t('common.close'));

  const customer = await idOf('party', 'Hotel Sahyadri');
  await open(`/party/${customer}`);
  await shot('khata');
  await tap(t('parties.statement.title'));
  await shot('statement');
  await tap(t('common.close'));
  await tap(t('common.more'));
  await shot('khata-menu');
  await tap(t('common.edit'));
  await shot('edit-party');

  await open(`/party/${await idOf('party', 'Market Yard')}`);
  await tap('5');
  await shot('supplier-khata');
  await tap(t('payments.erase'));
  await tap(t('payments.noteAndDate'));
  await shot('note-and-date');
  await tap(t('common.close'));

  await open(`/khata-entry/${await idOf('khataEntry')}`);
  await shot('khata-entry');
  await open('/to-collect');
  await shot('to-collect');
  await open(`/payment/${await idOf('payment')}`);
  await shot('receipt');

  await open('/edit-payment?direction=in');
  await shot('party-picker');
  await tap(t('parties.add.customer'));
  await shot('new-party');
  await tap(t('common.close'));

  await open(`/edit-payment?direction=in&partyId=${customer}`);
  await shot('payment-in');
  await type(t('common.amount'), '2000');
  await tap(t('common.modes.upi'));
  await shot('part-payment');
  await tap(t('common.close'));
  await tap(t('common.leave.confirm'));
}
