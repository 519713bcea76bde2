import type { Tour } from '../tour.mts';

async function accounts({ t, open, tap, type, scroll, idOf, shot }: Tour) {
  await open('/books?tab=cashAndBank');
  await shot('cash-and-bank');
  await scroll();
  await shot('cash-and-bank-end');
  await open(`/account/${await idOf('moneyAccount', '"bank"')}`);
  await shot('account-book');
  await tap(t('common.more'));
  await shot('account-menu');
  await tap(t('common.close'));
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
}

async function expenses({ t, open, tap, idOf, shot }: Tour) {
  await open('/books?tab=expenses');
  await shot('expenses');
  await tap(t('expenses.add'));
  await shot('new-expense');
  await open(`/expense/${await idOf('expense')}`);
  await tap(t('expenses.hasGst'));
  await shot('expense');
  await tap(t('expenses.hasGst'));

  await open('/expense-categories');
  await shot('categories');
  await tap('Electricity');
  await shot('category');
  await tap(t('common.close'));
}

export async function walk(tour: Tour) {
  await accounts(tour);
  await expenses(tour);
}
