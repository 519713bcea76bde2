import { chooseFile } from '../choose-file.mts';

import type { Tour } from '../tour.mts';

export { DEMO_OWNER as ownLogin } from '@bahi/server/dev/logins';

export async function walk(tour: Tour) {
  const { t, open, tap, shot } = tour;

  await tour.goOffline();
  await open('/import?what=items');
  await shot('start');
  await chooseFile(tour, t('importing.chooseFile'), 'old-stock.csv', [
    'Item name,Barcode,Sale price,Purchase price,GST,Stock,Rack',
    'Steel tiffin,8901234500017,340,255,5,24,A1',
    'Water bottle,8901234500024,120,82,18,60,A2',
    'Lunch bag,8.9E+12,199,130,18,12,A2',
    'Mug,,ninety,55,18,30,B1',
    'Tray,,150,95,15,10,B1',
    ',,40,25,18,5,B2',
  ]);
  await tap(t('importing.answers.yes'));
  await shot('items');
  await tap(t('common.seeAll'));
  await shot('bad-rows');
  await tap(t('common.close'));
  await tour.page.getByText('Rack', { exact: true }).scrollIntoViewIfNeeded();
  await shot('columns');
  await tap('Rack');
  await shot('column');
  await tap(t('common.close'));

  await open('/import?what=parties');
  await chooseFile(tour, t('importing.chooseFile'), 'khata.csv', [
    'Name,Mobile,Balance',
    'Asha Tailors,9812345001,"1,250"',
    'Deccan Mills,9812345002,-8400',
    // Enough rows for the import to be caught at work.
    ...Array.from({ length: 4000 }, (_, row) => `Customer ${row + 1},,100`),
  ]);
  await tap(t('importing.answers.byBalance'));
  await tap(t('importing.answers.minus'));
  await shot('parties');
  await tap(t('importing.import'));
  await shot('progress');
  await tour.page.getByText(t('importing.done')).waitFor({ timeout: 120_000 });
  await shot('result');
}
