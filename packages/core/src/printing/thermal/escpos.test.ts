import { expect, test, vi } from 'vitest';

import { receiptBytes } from './escpos';
import { statusFromReply } from './port';
import { networkPrinterFormSchema } from './printer-setup';
import { receiptRows } from './receipt';
import { AWKWARD_NAMES, modelOf, scanQr } from '../../../test/paper';
import { blankPainter, joinBands, readPrintout } from '../../../test/printout';
import { openTestShop } from '../../../test/shop';
import { ROLL_SIZES } from '../paper';

const NARROW = { paper: '58 mm', cut: false };

async function receiptFor(names, business = {}) {
  const shop = await openTestShop(business);
  const bulb = await shop.addItem();
  const lines = names.map((name) => [bulb, 2, { name }]);
  return receiptRows(
    await modelOf(shop, await shop.issue('invoice', lines, { party: await shop.addParty() })),
  );
}

async function print(rows, printer = {}, options = {}) {
  return readPrintout(await receiptBytes(rows, { ...NARROW, ...printer }, blankPainter, options));
}

test('a job resets the printer, sets the look, prints, feeds and cuts', async () => {
  const rows = [{ kind: 'text', text: 'Hi', align: 'centre', weight: 'bold' }];

  const bytes = await receiptBytes(rows, { ...NARROW, cut: true }, blankPainter);

  expect(Buffer.from(bytes).toString('hex')).toBe(
    ['1b40', '1b6101', '1b2108', '48690a', '1b6406', '1d5600'].join(''),
  );
});

test('the drawer opens only when asked to', async () => {
  expect((await print([])).openedDrawer).toBe(false);
  expect((await print([], {}, { openDrawer: true })).openedDrawer).toBe(true);
});

test.each([
  ['58 mm', '2 pcs x 100.00 + GST      236.00'],
  ['80 mm', '2 pcs x 100.00 + GST                      236.00'],
])('on %s a line fills the width, and none is wider', async (paper, line) => {
  const { lines } = await print(await receiptFor(['Copper wire '.repeat(9), 'x'.repeat(70)]), {
    paper,
  });

  expect(lines).toContain(line);
  expect(Math.max(...lines.map(({ length }) => length))).toBe(line.length);
});

test('a figure that does not fit beside its text gets a line of its own', async () => {
  const { lines } = await print([
    { kind: 'text', text: '1,000 quintal x 12,345.00', figure: '1,23,45,000.00' },
  ]);

  expect(lines).toEqual(['1,000 quintal x 12,345.00', '                  1,23,45,000.00']);
});

test.each(ROLL_SIZES)('five lines in English on %s are plain text within 1.5 KB', async (paper) => {
  const rows = await receiptFor(Array(5).fill('LED bulb 9 W cool white'));

  const bytes = await receiptBytes(rows, { paper, cut: true }, null);

  expect(bytes.length).toBeLessThanOrEqual(1500);
  expect(readPrintout(bytes).lines).toContain('Total Rs.1,180.00');
});

test('only the row in an Indian script is drawn, and nothing turns into question marks', async () => {
  const painter = { text: vi.fn(blankPainter.text) };

  const printout = readPrintout(await receiptBytes(await receiptFor(['चीनी']), NARROW, painter));

  expect(painter.text.mock.calls).toEqual([[expect.objectContaining({ text: 'चीनी' }), 384]]);
  expect(printout.bands).toHaveLength(1);
  expect(printout.text).not.toContain('?');
});

test('a picture goes in bands of at most 72 rows, and never of 48', async () => {
  const { bands } = await print([{ kind: 'image', uri: '', height: 192 }]);

  expect(bands.map(({ height }) => height)).toEqual([72, 72, 24, 24]);
});

test.each(ROLL_SIZES)('the QR printed on %s scans as the payment link', async (paper) => {
  const { bands } = await print(await receiptFor(['Bulb'], { upiId: 'shree@examplebank' }), {
    paper,
  });

  expect(scanQr(joinBands(bands))).toBe(
    'upi://pay?pa=shree@examplebank&pn=Shree%20Electricals&am=236.00&cu=INR&tn=INV-0001-A',
  );
});

test('awkward names print as text, and one holding a command does not open the drawer', async () => {
  const printout = await print(await receiptFor(AWKWARD_NAMES));

  expect(printout.openedDrawer).toBe(false);
  expect(printout.lines).toEqual(
    expect.arrayContaining(AWKWARD_NAMES.map((name) => name.replace('\x1b', ' '))),
  );
});

test.each([
  [0x12, 'ready'],
  [0x1e, 'ready'],
  [0x72, 'outOfPaper'],
  [0xff, 'unknown'],
])('a reply of %i to the paper query means %s', (reply, status) => {
  expect(statusFromReply(reply)).toBe(status);
});

test("an IP address is taken as a printer's own test page writes it", () => {
  expect(networkPrinterFormSchema.parse({ address: ' 192.168.000.050' }).address).toBe(
    '192.168.0.50',
  );
});
