import type { Tour } from '../tour.mts';

export async function walk({ t, open, tap, type, idOf, shot }: Tour) {
  await open('/books?tab=cashAndBank');
  await shot('cash-and-bank');
  await open(`/account/${await idOf('moneyAccount', '"bank"')}`);
  await shot('account-book');
  await open('/edit-account');
  await shot('new-account');
  await open('/transfer/new');
  await shot('transfer');
  await open(`/money-entry/${await idOf('moneyEntry')}`);
  await shot('money-entry');
  await open('/gst-payment/new');
  await shot('gst-paid');
  await open('/day-close');
  await type(t('banking.dayClose.counted'), '9000');
  await shot('day-close');

  await open('/books?tab=expenses');
  await shot('expenses');
  await open(`/expense/${await idOf('expense')}`);
  await tap(t('expenses.hasGst'));
  await shot('expense');
  await tap(t('expenses.hasGst'));
  await open('/expense-categories');
  await tap(t('expenses.newCategory'));
  await shot('categories');
  await tap(t('common.close'));
}
