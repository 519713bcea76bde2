import {
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatOneDReader,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';
import { PNG } from 'pngjs';
import { extractText, getDocumentProxy } from 'unpdf';

import { createI18n } from '@bahi/i18n';

import { launchChromium } from './chromium';
import { printModel, readPrintSource } from '../src/printing';

export const english = createI18n().t;

export const AWKWARD_NAMES = [
  '<script>alert(1)</script>',
  '=1+1',
  'A&B "Sons"',
  '../x',
  'Tea\x1bp0',
];

/** A saved document as it would be printed now, in English. */
export async function modelOf(shop, document) {
  return printModel(await readPrintSource(shop.books, document.id), english);
}

function decode(reader, { greys, width, height }) {
  const source = new RGBLuminanceSource(greys, width, height);
  const hints = new Map([[DecodeHintType.PURE_BARCODE, true]]);
  return reader.decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
}

export const scanQr = (picture) => decode(new QRCodeReader(), picture);
export const scanBarcode = (picture) => decode(new MultiFormatOneDReader(), picture);

/** Chromium, as the printing engine that an Android phone also uses. */
export async function openPress() {
  const browser = await launchChromium();
  const page = await browser.newPage({ deviceScaleFactor: 3 });

  return {
    /** The size of the PDF's pages in points, and the text of each on one line. */
    async pdf({ html }) {
      await page.setContent(html);
      const pdf = await getDocumentProxy(
        new Uint8Array(await page.pdf({ preferCSSPageSize: true })),
      );
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      const { text } = await extractText(pdf);
      return { width, height, pages: text.map((words) => words.replace(/\s+/g, ' ')) };
    },

    /** A grey picture of the first QR code or barcode, at about 300 dots to the inch. */
    async photographCode({ html }) {
      await page.setContent(html);
      const { width, height, data } = PNG.sync.read(await page.locator('svg').first().screenshot());
      const greys = Uint8ClampedArray.from({ length: width * height }, (_, dot) => data[4 * dot]);
      return { width, height, greys };
    },

    close: () => browser.close(),
  };
}
