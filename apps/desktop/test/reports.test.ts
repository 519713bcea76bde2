import { expect, test } from 'vitest';

import { listRecords } from '@bahi/core/books';
import { reportsFor } from '@bahi/core/reports';
import { GSTINS } from '@bahi/core/test/shop';
import { createI18n } from '@bahi/i18n';

import { openShop } from './desk';

/** A ₹118 invoice in December to a GSTIN buyer, and one of ₹236 today. Both are on credit. */
async function openReports({ hsn = '8414' } = {}) {
  const shop = await openShop();
  const { phone, bulb, customer } = shop;
  const buyer = await phone.shop.addParty({ name: 'Om Hardware', gstin: GSTINS.maharashtra });
  await phone.shop.sell(await phone.shop.addItem({ name: 'Fan', hsn }), 1, {
    party: buyer,
    date: '2026-12-15',
  });
  await phone.shop.sell(bulb, 2, { party: customer });
  const desk = await shop.openDesk();
  await desk.press('Reports');
  return { ...shop, desk };
}

test("Home has today's figures, and a bar for each day with sales", async () => {
  const { desk } = await openReports();

  await desk.press('Home');

  expect(await desk.figure("Today's sales")).toBe('₹236');
  expect(await desk.figure('You will get')).toBe('₹354');
  await expect
    .poll(() => desk.page.getByRole('region', { name: 'Sales by day' }).locator('path').count())
    .toBe(2);
});

test('every report opens and prints under its title', async () => {
  const { desk } = await openReports();
  const { t } = createI18n();

  for (const name of reportsFor('regular')) {
    await desk.goTo(`/report/${name}`);
    await desk.press('Print or save PDF');
    await expect.poll(desk.printed).toContain(t(`reports.titles.${name}`));
    await desk.press('Back');
    await desk.see('Your trade');
  }
});

test('the Trial Balance totals the same on both sides', async () => {
  const { desk } = await openReports();

  await desk.press('Trial Balance');

  // ₹6,000 of opening stock and ₹354 owed by customers.
  await expect
    .poll(() => desk.rows('Trial Balance'))
    .toContainEqual(['Total', '6,354.00', '6,354.00']);
});

test('typed dates widen a report, and stay for its other views', async () => {
  const { desk } = await openReports();
  await desk.press('Sales');

  await desk.fill({ From: '01/12/2026' });
  await expect.poll(() => desk.figure('Net sales')).toBe('₹354');
  await desk.tick('Parties');
  await expect.poll(() => desk.rows('Sales by party')).toHaveLength(3);
  await desk.openRow('Om Hardware');

  expect(await desk.figure('You will get')).toBe('₹118');
});

test('a report downloads as a workbook', async () => {
  const { desk } = await openReports();
  await desk.press('Trial Balance');

  const { name, bytes } = await desk.download('Export to Excel');

  expect(name).toBe('Trial-Balance-2027-01-07.xlsx');
  expect(bytes.includes('xl/worksheets/sheet1.xml')).toBe(true);
});

test("the accountant's zip holds last month's books and GSTR-1", async () => {
  const { desk } = await openReports();

  const { bytes } = await desk.download('Send to accountant');

  expect(bytes.includes('Books-2026-12-01-to-2026-12-31.xlsx')).toBe(true);
  expect(bytes.includes(`GSTR1-${GSTINS.shop}-2026-12-01-to-2026-12-31.json`)).toBe(true);
});

test('GSTR-1 is held back until a missing HSN code is typed in', async () => {
  const { desk } = await openReports({ hsn: '' });
  await desk.press('GSTR-1');
  await desk.press('JSON for the GST portal');
  await desk.see('Fan on INV-0001 has no HSN code');

  await desk.press(/^Fan/);
  await desk.fill({ HSN: '8414' });
  await desk.save();
  const { bytes } = await desk.download('JSON for the GST portal');

  expect(JSON.parse(bytes.toString())).toMatchObject({
    fp: '122026',
    b2b: [{ ctin: GSTINS.maharashtra, inv: [{ val: 118 }] }],
  });
});

test('a month marked as filed here is filed on the phone', async () => {
  const { desk, phone, onPhone } = await openReports();
  await desk.press('GSTR-1');

  await desk.press('Mark as filed');
  await desk.save('Mark as filed');

  await onPhone(() => listRecords(phone.books, 'filing')).toMatchObject([
    { from: '2026-12-01', to: '2026-12-31' },
  ]);
});
