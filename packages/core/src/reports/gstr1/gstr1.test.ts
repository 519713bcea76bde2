import { expect, test } from 'vitest';
import { read, utils } from 'xlsx';

import { exportGstr1Json, exportGstr1Workbook } from '..';
import { gstr1Uploads } from './json';
import { readGstr1 } from './return';
import { unitLabel } from './template-labels';
import { interState, local } from '../../../test/gstr1-rows';
import { confirmNumbers, DECEMBER, JANUARY, t, takeBack, uploadFor } from '../../../test/reports';
import { GSTINS, openTestShop, rupees } from '../../../test/shop';
import { quarterPeriod } from '../../dates';
import { cancelDocument } from '../../documents';
import { UNIT_CODES } from '../../gst';

async function workedMonth() {
  const series = (prefix) => ({ prefix, width: 1, start: 1, startYear: 2026 });
  const shop = await openTestShop({
    series: { invoice: series('A/{FY}/'), creditNote: series('C/{FY}/') },
  });
  const { books } = shop;
  const on = (day) => `2026-12-${day}`;
  const switches = await shop.addItem({ name: 'Switch', hsn: '8536' });
  const sugar = await shop.addItem({
    name: 'Sugar',
    hsn: '1701',
    unit: 'kg',
    salePrice: rupees(40),
    gstRate: 500,
  });
  const rice = await shop.addItem({
    name: 'Rice',
    hsn: '1006',
    unit: 'kg',
    salePrice: rupees(50),
    gstRate: 0,
  });
  const phone = await shop.addItem({ name: 'Phone', hsn: '8517', salePrice: rupees(50_000) });
  const repair = await shop.addItem({
    name: 'Repair',
    hsn: '998716',
    salePrice: rupees(500),
    stocked: false,
  });
  const pune = await shop.addParty({ gstin: GSTINS.maharashtra });
  const hubli = await shop.addParty({
    name: 'Hubli Traders',
    gstin: GSTINS.karnataka,
    stateCode: '29',
  });
  const visitor = await shop.addParty({ name: 'Visitor', stateCode: '29' });

  const first = await shop.issue(
    'invoice',
    [
      [switches, 2],
      [sugar, 5],
    ],
    { party: pune, date: on('02') },
  );
  await shop.sell(switches, 2, { party: hubli, date: on('03') });
  const third = await shop.issue(
    'invoice',
    [
      [rice, 10],
      [sugar, 2.5],
    ],
    { date: on('05') },
  );
  await cancelDocument(books, (await shop.sell(switches, 1, { party: pune, date: on('07') })).id);
  const fifth = await shop.sell(phone, 2, { party: visitor, date: on('10') });
  await shop.sell(repair, 1, { date: on('12') });
  await takeBack(books, first, 1, { date: on('15') });
  await takeBack(books, fifth, 1, { date: on('18') });
  await takeBack(books, third, 1, { line: 2, date: on('20') });
  await confirmNumbers(books);
  return books;
}

const hsnRow = (num, hsn_sc, uqc, qty, rt, txval, iamt, half) => ({
  num,
  hsn_sc,
  uqc,
  qty,
  iamt,
  ...local(txval, rt, half),
});
const regular = { rchrg: 'N', inv_typ: 'R' };

test('a worked month gives this whole file', async () => {
  expect(await uploadFor(await workedMonth(), DECEMBER)).toEqual({
    gstin: GSTINS.shop,
    fp: '122026',
    version: 'GST3.2.4',
    hash: 'hash',
    b2b: [
      {
        ctin: GSTINS.maharashtra,
        inv: [
          {
            inum: 'A/26-27/1',
            idt: '02-12-2026',
            val: 446,
            pos: '27',
            ...regular,
            itms: [
              { num: 1801, itm_det: local(200, 18, 18) },
              { num: 501, itm_det: local(200, 5, 5) },
            ],
          },
        ],
      },
      {
        ctin: GSTINS.karnataka,
        inv: [
          {
            inum: 'A/26-27/2',
            idt: '03-12-2026',
            val: 236,
            pos: '29',
            ...regular,
            itms: [{ num: 1801, itm_det: interState(200, 18, 36) }],
          },
        ],
      },
    ],
    b2cl: [
      {
        pos: '29',
        inv: [
          {
            inum: 'A/26-27/5',
            idt: '10-12-2026',
            val: 118000,
            itms: [{ num: 1801, itm_det: interState(100000, 18, 18000) }],
          },
        ],
      },
    ],
    b2cs: [
      { sply_ty: 'INTRA', typ: 'OE', pos: '27', ...local(60, 5, 1.5) },
      { sply_ty: 'INTRA', typ: 'OE', pos: '27', ...local(500, 18, 45) },
    ],
    cdnr: [
      {
        ctin: GSTINS.maharashtra,
        nt: [
          {
            ntty: 'C',
            nt_num: 'C/26-27/1',
            nt_dt: '15-12-2026',
            val: 118,
            pos: '27',
            ...regular,
            itms: [{ num: 1801, itm_det: local(100, 18, 9) }],
          },
        ],
      },
    ],
    cdnur: [
      {
        typ: 'B2CL',
        ntty: 'C',
        nt_num: 'C/26-27/2',
        nt_dt: '18-12-2026',
        val: 59000,
        pos: '29',
        itms: [{ num: 1801, itm_det: interState(50000, 18, 9000) }],
      },
    ],
    nil: { inv: [{ sply_ty: 'INTRAB2C', nil_amt: 0, expt_amt: 500, ngsup_amt: 0 }] },
    hsn: {
      hsn_b2b: [
        hsnRow(1, '1701', 'KGS', 5, 5, 200, 0, 5),
        hsnRow(2, '8536', 'PCS', 3, 18, 300, 36, 9),
      ],
      hsn_b2c: [
        hsnRow(1, '1006', 'KGS', 10, 0, 500, 0, 0),
        hsnRow(2, '1701', 'KGS', 1.5, 5, 60, 0, 1.5),
        hsnRow(3, '8517', 'PCS', 1, 18, 50000, 9000, 0),
        hsnRow(4, '998716', 'NA', 0, 18, 500, 0, 45),
      ],
    },
    doc_issue: {
      doc_det: [
        {
          doc_num: 1,
          docs: [
            { num: 1, from: 'A/26-27/1', to: 'A/26-27/6', totnum: 6, cancel: 1, net_issue: 5 },
          ],
        },
        {
          doc_num: 5,
          docs: [
            { num: 1, from: 'C/26-27/1', to: 'C/26-27/3', totnum: 3, cancel: 0, net_issue: 3 },
          ],
        },
      ],
    },
  });
});

test("the workbook has the offline tool's sheets, with one row for each invoice and rate", async () => {
  const workbook = read((await exportGstr1Workbook(await workedMonth(), DECEMBER, { t })).content);
  const linesOf = (sheet) => utils.sheet_to_csv(workbook.Sheets[sheet]).split('\n');

  expect(workbook.SheetNames.join(' ')).toBe(
    'b2b,sez,de b2cl b2cs cdnr cdnur exemp hsn(b2b) hsn(b2c) docs',
  );
  expect(linesOf('b2b,sez,de').slice(2, 6)).toEqual([
    '2,,2,,682,,,,,,,600,0',
    'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    '27ZZZPZ0002Z1Z8,Ganesh Stores,A/26-27/1,02-Dec-2026,446,27-Maharashtra,N,,Regular B2B,,18,200,0',
    '27ZZZPZ0002Z1Z8,Ganesh Stores,A/26-27/1,02-Dec-2026,446,27-Maharashtra,N,,Regular B2B,,5,200,0',
  ]);
  expect(linesOf('cdnur')[4]).toBe('B2CL,C/26-27/2,18-Dec-2026,C,29-Karnataka,59000,,18,50000,0');
  expect(linesOf('exemp')[4]).toBe('Intra-State supplies to unregistered persons,0,500,0');
  expect(linesOf('hsn(b2b)')[4]).toBe('1701,,KGS-KILOGRAMS,5,210,5,200,0,5,5,0');
  expect(linesOf('docs')[4]).toBe('Invoices for outward supply,A/26-27/1,A/26-27/6,6,1');
});

test("every unit that a shop can sell in has the offline tool's label", () => {
  expect([...UNIT_CODES.values()].filter((code) => !unitLabel(code))).toEqual([]);
});

test('a file over the limit is split, with each bill once and the summaries whole in the first part', async () => {
  const gstr1 = await readGstr1(await workedMonth(), DECEMBER);
  const { b2cs, nil, hsn, doc_issue } = JSON.parse(gstr1Uploads(gstr1)[0]);

  const parts = gstr1Uploads(gstr1, 2000);

  expect(parts.map((part) => part.length <= 2000)).toEqual([true, true]);
  expect(parts.join().match(/"(inum|nt_num)"/g)).toHaveLength(5);
  expect(JSON.parse(parts[0])).toMatchObject({ b2cs, nil, hsn, doc_issue });
  expect(parts[1]).not.toMatch(/b2cs|nil|hsn|doc_issue/);
});

test('a quarter goes by its last month', async () => {
  expect((await uploadFor(await workedMonth(), quarterPeriod('2026-10-01'))).fp).toBe('122026');
});

test('dates that are neither a month nor a quarter are refused', async () => {
  const period = { from: '2026-12-01', to: '2026-12-15' };

  await expect(exportGstr1Json(await workedMonth(), period, { t })).rejects.toThrow(
    'common.notADate',
  );
});

test('a month with no bills gives no file, since the portal refuses an empty one', async () => {
  await expect(uploadFor(await workedMonth(), JANUARY)).rejects.toThrow('reports.nothingToFile');
});
