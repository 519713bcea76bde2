import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { read } from 'xlsx';

import { exportForAccountant, exportReportPage, exportReportWorkbook, reportsFor } from '..';
import { readTables } from './read-tables';
import { confirmNumbers, JANUARY, t } from '../../../test/reports';
import { openTestShop } from '../../../test/shop';
import { financialYearPeriod } from '../../dates';

const SALES = { name: 'salesByBill', period: JANUARY };

async function shopThatSoldTo(name, details = {}) {
  const shop = await openTestShop(details);
  const bulb = await shop.addItem({ hsn: '0902', salePrice: 10_050 });
  await shop.sell(bulb, 2, { party: await shop.addParty({ name }) });
  await confirmNumbers(shop.books);
  return { ...shop, bulb };
}

async function sheetOf(books, name) {
  const workbook = read(
    (await exportReportWorkbook(books, { name, period: JANUARY }, { t })).content,
  );
  return workbook.Sheets[workbook.SheetNames[0]];
}

test('in Excel, amounts, rates and dates are numbers, and an HSN code keeps its zero', async () => {
  const { books } = await shopThatSoldTo('गणेश स्टोर्स');

  expect(await sheetOf(books, 'salesByBill')).toMatchObject({
    A5: { t: 'n', w: '07/01/2027' },
    D5: { v: 'गणेश स्टोर्स' },
    E5: { t: 'n', v: 237 },
  });
  expect(await sheetOf(books, 'hsnSummary')).toMatchObject({
    A5: { t: 's', v: '0902' },
    B5: { v: 0.18 },
    C5: { v: 2 },
    G5: { v: 18.09 },
  });
});

test.each(['=1+1', '+91 Traders', '-2', '@SUM(A1)', '<f>1</f> & co'])(
  'in Excel, the name %s is text and no formula',
  async (name) => {
    const { books } = await shopThatSoldTo(name);

    const { D5 } = await sheetOf(books, 'salesByBill');

    expect(D5).toMatchObject({ t: 's', v: name });
    expect(D5.f).toBeUndefined();
  },
);

test("on the PDF's page, a name is text and no markup", async () => {
  const { books } = await shopThatSoldTo('<img src=x>');

  const { html } = await exportReportPage(books, SALES, { t });

  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test('an export tells how many rows it has read', async () => {
  const { books } = await shopThatSoldTo('Asha');
  const seen = [];

  await exportReportWorkbook(books, SALES, { t, onProgress: (progress) => seen.push(progress) });

  expect(seen).toEqual([
    { done: 0, total: 0 },
    { done: 1, total: 1 },
  ]);
});

test('a cancelled export stops, and leaves the books free for the next bill', async () => {
  const shop = await shopThatSoldTo('Asha');
  const stopper = new AbortController();

  const job = { t, signal: stopper.signal, onProgress: () => stopper.abort() };

  await expect(exportForAccountant(shop.books, JANUARY, job)).rejects.toThrow(
    'reports.exportStopped',
  );
  expect(await shop.sell(shop.bulb, 1)).toMatchObject({ state: 'issued' });
});

test('too many rows are refused, with the limit named', async () => {
  const shop = await shopThatSoldTo('Asha');
  await shop.sell(shop.bulb, 1);
  const limit = { rows: 1, problem: 'reports.tooLongForPdf' };

  await expect(readTables(shop.books, [SALES], limit, { t })).rejects.toMatchObject({
    code: limit.problem,
    details: { limit: 1 },
  });
});

test("the accountant's zip holds the GSTR-1 and a sheet for every report", async () => {
  const { books } = await shopThatSoldTo('Asha');

  const zip = await exportForAccountant(books, JANUARY, { t });
  const files = unzipSync(zip.content);

  expect(zip.name).toBe('2027-01-01-to-2027-01-31-Shree-Electricals.zip');
  expect(read(files['Books-2027-01-01-to-2027-01-31.xlsx']).SheetNames).toEqual(
    reportsFor('regular').map((name) => t(`reports.titles.${name}`)),
  );
  expect(
    JSON.parse(strFromU8(files['GSTR1-27ZZZPZ0001Z1Z9-2027-01-01-to-2027-01-31.json'])),
  ).toMatchObject({ fp: '012027', b2cs: [{ txval: 201 }] });
});

test("a year's zip holds a GSTR-1 for each month that had bills", async () => {
  const shop = await shopThatSoldTo('Asha');
  await shop.sell(shop.bulb, 1, { date: '2026-06-15' });
  await confirmNumbers(shop.books);

  const zip = await exportForAccountant(shop.books, financialYearPeriod(2026), { t });

  expect(Object.keys(unzipSync(zip.content)).filter((name) => name.endsWith('.json'))).toHaveLength(
    2,
  );
});

test("an unregistered shop's zip holds only the workbook", async () => {
  const { books } = await shopThatSoldTo('Asha', { gstin: '', scheme: 'unregistered' });

  const zip = await exportForAccountant(books, JANUARY, { t });

  expect(Object.keys(unzipSync(zip.content))).toEqual(['Books-2027-01-01-to-2027-01-31.xlsx']);
});
