import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createI18n, LANGUAGES, textIn } from '@bahi/i18n';

import { billHtml } from './bill';
import { AWKWARD_NAMES, modelOf, openPress, scanQr } from '../../../test/paper';
import { GSTINS, openTestShop } from '../../../test/shop';
import { DOCUMENT_KINDS, TEMPLATES } from '../../records';
import { printModel } from '../model/print-model';
import { PAPER_SIZES, SHEET_SIZES } from '../paper';
import { readPrintSource } from '../source';

let press;
beforeAll(async () => {
  press = await openPress();
});
afterAll(() => press.close());

/** An unpaid bill with a line of one ₹100 bulb for each set of changes. */
async function billWith(lineChanges, business = {}, kind = 'invoice') {
  const shop = await openTestShop({ upiId: 'shree@examplebank', ...business });
  const party = await shop.addParty({ gstin: GSTINS.maharashtra, address: '4 Station Road' });
  const bulb = await shop.addItem();
  const lines = lineChanges.map((changes) => [bulb, 1, changes]);
  const original = { id: null, number: 'OLD-7', date: '2026-12-01' };
  return modelOf(
    shop,
    await shop.issue(kind, lines, kind === 'creditNote' ? { party, original } : { party }),
  );
}

const numberedLines = (count) =>
  Array.from({ length: count }, (_, index) => ({ name: `Part[${index + 1}]` }));

test.each([
  ['A4', 595, 842],
  ['A5', 420, 595],
])('an %s page measures %d by %d points', async (size, width, height) => {
  const pdf = await press.pdf(await billHtml(await billWith([{}]), size));

  expect([pdf.width, pdf.height].map(Math.round)).toEqual([width, height]);
});

test.each(PAPER_SIZES)(
  'a one-line tax invoice on %s is one page with all that rule 46 asks',
  async (size) => {
    const { pages } = await press.pdf(await billHtml(await billWith([{ qty: 2000 }]), size));

    expect(pages).toHaveLength(1);
    const required = [
      ...['Tax Invoice', 'ORIGINAL FOR RECIPIENT', 'INV-0001-A', '07/01/2027'],
      ...['Shree Electricals', '12 Market Road', GSTINS.shop],
      ...['Ganesh Stores', '4 Station Road', GSTINS.maharashtra],
      ...['LED bulb', '8539', '2 pcs', 'Taxable value 200.00', 'CGST 9% 18.00', 'SGST 9% 18.00'],
      ...['₹236.00', 'Rupees Two Hundred Thirty Six Only'],
      ...['Place of supply', 'Reverse charge', 'Authorised signatory'],
    ];
    expect(required.filter((words) => !pages[0].includes(words))).toEqual([]);
  },
);

test.each(DOCUMENT_KINDS)('a %s has its title and total at every size', async (kind) => {
  const model = await billWith([{ rate: 10_000 }], {}, kind);

  for (const size of PAPER_SIZES) {
    const { html } = await billHtml(model, size);
    expect(html).toContain(`>${model.title}<`);
    expect(html).toContain('₹118.00');
  }
});

test.each(Object.keys(LANGUAGES))(
  'in %s, every size has the date and total in 0-9',
  async (language) => {
    const { books, sell, addItem } = await openTestShop();
    const source = await readPrintSource(books, (await sell(await addItem(), 2)).id);
    const stationery = { ...source.stationery, language };
    const model = printModel({ ...source, stationery }, await textIn(createI18n(), language));

    for (const size of PAPER_SIZES) {
      const { html } = await billHtml(model, size);
      expect(html).toContain('07/01/2027');
      expect(html).toContain('₹236.00');
    }
  },
);

const everySheet = SHEET_SIZES.flatMap((size) => TEMPLATES.map((template) => [size, template]));

test.each(everySheet)(
  '45 lines on %s in the %s template run over numbered pages',
  async (size, template) => {
    const lines = numberedLines(45);
    const model = await billWith(lines, { scheme: 'unregistered', gstin: '' });

    const { pages } = await press.pdf(await billHtml({ ...model, template }, size));

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join(' ').match(/Part\[\d+\]/g)).toEqual(lines.map(({ name }) => name));
    for (const [index, page] of pages.entries()) {
      const isLast = index === pages.length - 1;
      expect(page).toContain('# Item Qty Rate Amount');
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      expect(page.includes('Total ₹4,500.00')).toBe(isLast);
      expect(page.includes('Authorised signatory')).toBe(isLast);
    }
  },
);

test.each([
  ['58 mm', 164],
  ['80 mm', 227],
])('45 lines on %s are one long page, %d points wide', async (size, width) => {
  const pdf = await press.pdf(await billHtml(await billWith(numberedLines(45)), size));

  expect(Math.abs(pdf.width - width)).toBeLessThan(1);
  expect(pdf.pages).toHaveLength(1);
  expect(pdf.pages[0].match(/Part\[\d+\]/g)).toHaveLength(45);
});

test('no page spills over, whatever the names, figures and terms', async () => {
  const word = fc.constantFrom(
    ...['bulb', 'WASHING', 'MACHINE', '1200mm', 'W'.repeat(24), 'बासमती', 'துவரம்பருப்பு'],
    ...['വെളിച്ചെണ്ണ', 'సబ్బు', 'ಅಕ್ಕಿಹಿಟ್ಟು', 'সরিষার', 'ખાંડ', 'ਆਟਾ', 'ଚାଉଳ'],
  );
  const words = (maxLength) =>
    fc.array(word, { minLength: 1, maxLength, size: 'max' }).map((list) => list.join(' '));
  const line = fc.record({
    name: words(8),
    note: fc.option(words(6), { nil: undefined, freq: 2 }),
    hsn: fc.integer({ min: 1000, max: 1030 }).map(String),
    rate: fc.integer({ min: 1, max: 5_000_000_000 }),
    discount: fc.constantFrom(0, 1250),
  });
  const bills = fc.record({
    lines: fc.array(line, { minLength: 1, maxLength: 70, size: 'max' }),
    business: fc.record({ name: words(6), address: words(20), terms: words(70) }),
    size: fc.constantFrom(...SHEET_SIZES),
    template: fc.constantFrom(...TEMPLATES),
  });

  const everyPageIsNumbered = fc.asyncProperty(
    bills,
    async ({ lines, business, size, template }) => {
      const model = await billWith(lines, business);
      const { pages } = await press.pdf(await billHtml({ ...model, template }, size));
      expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
    },
  );
  await fc.assert(everyPageIsNumbered, { numRuns: 12, endOnFailure: true });
});

test('all copies come as one PDF, each with its marking', async () => {
  const { pages } = await press.pdf(
    await billHtml(await billWith([{}]), 'A4', { allCopies: true }),
  );

  expect(pages.map((page) => page.match(/[A-Z]+ FOR [A-Z]+/)[0])).toEqual([
    'ORIGINAL FOR RECIPIENT',
    'DUPLICATE FOR TRANSPORTER',
    'TRIPLICATE FOR SUPPLIER',
  ]);
});

test.each(PAPER_SIZES)('a cancelled bill says so on %s', async (size) => {
  const model = { ...(await billWith([{}])), stamp: 'Cancelled' };

  expect((await press.pdf(await billHtml(model, size))).pages[0]).toContain('CANCELLED');
});

test.each(PAPER_SIZES)('the QR on %s scans as the payment link', async (size) => {
  const picture = await press.photographCode(await billHtml(await billWith([{}]), size));

  expect(scanQr(picture)).toBe(
    'upi://pay?pa=shree@examplebank&pn=Shree%20Electricals&am=118.00&cu=INR&tn=INV-0001-A',
  );
});

test.each(PAPER_SIZES)('awkward names come out as text on %s', async (size) => {
  const business = { name: '</title><script>x</script>', terms: '<img src=x>' };
  const printable = await billHtml(
    await billWith(
      AWKWARD_NAMES.map((name) => ({ name })),
      business,
    ),
    size,
  );

  const [text] = (await press.pdf(printable)).pages;

  expect(printable.html).not.toMatch(/<script|<img/);
  for (const name of [...AWKWARD_NAMES, business.terms])
    expect(text).toContain(name.split('\x1b')[0]);
});
