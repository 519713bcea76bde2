import { waitFor } from '@testing-library/react-native';

import { PRINTER_SETTING } from '@/features/printing/hooks/usePrinterSetup';
import { readSetting, writeSetting } from '@/stores/settings';
import { listRecords } from '@bahi/core/books';
import { Problem } from '@bahi/core/problems';
import { readPrintout } from '@bahi/core/test/printout';

import { billersPhone, ownersPhone } from '../phone';
import { choose, see, tap, type } from '../user';

async function shopWithPrinter(settings = {}) {
  const { phone, shop } = await ownersPhone();
  const device = { link: 'bluetoothLe', address: '02:00:00:00:00:01', name: 'MPT-II' };
  const defaults = readSetting(phone.settings, PRINTER_SETTING);
  writeSetting(phone.settings, PRINTER_SETTING, { ...defaults, device, ...settings });
  return { phone, shop, bulb: await shop.addItem({ openingStock: 10 }) };
}

async function onlyPrintout(phone) {
  const { jobs } = phone.printers.printer;
  await waitFor(() => expect(jobs).toHaveLength(1));
  return readPrintout(jobs[0]);
}

async function sellOneBulb(phone) {
  await phone.launch('/cash-sale');
  await tap(/LED bulb/);
  await tap('Got cash');
}

describe('setting up', () => {
  test('a biller finds a Bluetooth printer and prints a test page at 80 mm', async () => {
    const phone = await billersPhone((await ownersPhone()).phone);
    await phone.launch('/printer');

    await choose('Bluetooth', 'MPT-II');
    await tap('80 mm');
    await tap('Cut the paper');
    await tap('Test print');

    const printout = await onlyPrintout(phone);
    expect(printout.lines).toContain('123456789012345678901234567890123456789012345678');
    expect(printout.cut).toBe(true);
  });

  test('a network printer needs a proper address', async () => {
    const { phone } = await ownersPhone();
    await phone.launch('/printer');
    await tap('Wi-Fi or LAN');

    await type('IP address', '192.0.2');
    await tap('Save');
    await see('An IP address looks like 192.168.1.50.');
    await type('IP address', '192.0.2.7');
    await tap('Save');

    await see('Test print');
    expect(readSetting(phone.settings, PRINTER_SETTING).device.address).toBe('192.0.2.7');
  });

  test("a search with Bluetooth refused leads to the phone's settings", async () => {
    const { phone } = await ownersPhone();
    phone.printers.refusal = new Problem('printing.bluetoothRefused');
    await phone.launch('/printer');

    await tap('Bluetooth');
    await tap(/Allow it in the phone's settings, or send bills as PDF/);

    expect(phone.openSystemSettings).toHaveBeenCalled();
  });
});

describe('receipts', () => {
  test.each([
    ['58 mm', '1 pc x 100.00 + GST       118.00'],
    ['80 mm', '1 pc x 100.00 + GST                       118.00'],
  ])('a cash sale prints itself on %s and opens the drawer', async (paper, line) => {
    const { phone } = await shopWithPrinter({ paper, drawer: true });

    await sellOneBulb(phone);

    expect(await onlyPrintout(phone)).toMatchObject({
      lines: expect.arrayContaining([line]),
      openedDrawer: true,
    });
  });

  test('with printing after each sale off, only the drawer opens', async () => {
    const { phone } = await shopWithPrinter({ afterEachSale: false, drawer: true });

    await sellOneBulb(phone);

    expect(await onlyPrintout(phone)).toMatchObject({ lines: [], openedDrawer: true });
  });

  test('an unreachable printer offers a retry, which does not save the sale again', async () => {
    const { phone, shop } = await shopWithPrinter();
    phone.printers.printer.reachable = false;
    await sellOneBulb(phone);
    await see(/The printer did not answer/);

    phone.printers.printer.reachable = true;
    await tap('Try again');

    expect((await onlyPrintout(phone)).text).toContain('CS-0001');
    expect(await listRecords(shop.books, 'document')).toHaveLength(1);
  });

  test('a reprint from Preview leaves the drawer shut', async () => {
    const { phone, shop, bulb } = await shopWithPrinter({ drawer: true });
    await phone.launch(`/document/${(await shop.issue('cashSale', [[bulb, 1]])).id}`);

    await tap('Print');

    expect((await onlyPrintout(phone)).openedDrawer).toBe(false);
  });

  test('with Bluetooth refused, printing offers the PDF', async () => {
    const { phone } = await shopWithPrinter();
    phone.printers.refusal = new Problem('printing.bluetoothRefused');
    await sellOneBulb(phone);

    await tap('Share PDF instead');

    await waitFor(() =>
      expect(phone.sharing.sharedFiles).toMatchObject([{ page: { width: 164 } }]),
    );
  });
});

describe('labels', () => {
  test('an item is given a barcode, and 70 labels go to the print dialog', async () => {
    const { phone, bulb } = await shopWithPrinter();
    await phone.launch(`/labels?itemId=${bulb.id}`);

    await tap('Give it a barcode');
    await see(/^20\d{11}$/);
    await type('Copies', '70');
    await tap('Print');

    await waitFor(() => expect(phone.pdfs.printed).toHaveLength(1));
    expect(phone.pdfs.printed[0].html.match(/₹118/g)).toHaveLength(70);
  });

  test('an item with no barcode is named instead of printed', async () => {
    const { phone, bulb } = await shopWithPrinter();
    await phone.launch(`/labels?itemId=${bulb.id}`);

    await tap('Print');

    await see('LED bulb has no barcode yet.');
  });

  test('labels for a picked item print on the roll', async () => {
    const { phone, shop } = await shopWithPrinter();
    await shop.addItem({ name: 'Soap', barcode: '8901234567890' });
    await phone.launch('/labels');

    await choose('Add item', /Soap/);
    await type('Copies', '3');
    await choose('Print on', /Receipt printer/);
    await tap('Print');

    expect((await onlyPrintout(phone)).text.match(/Soap\nRs.118\n8901234567890/g)).toHaveLength(3);
  });
});
