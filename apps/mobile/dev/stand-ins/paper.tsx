import { snapshot } from '@/services/paper/snapshot';
import { blankPainter, readPrintout } from '@bahi/core/test/printout';

import { showHandedOver } from './outbox';

import type { PaperServices } from '@/services/paper/types';
import type { PrinterPort } from '@bahi/core/printing';

function urlOf(content: string, type: string): string {
  return URL.createObjectURL(new Blob([content], { type }));
}

/** Shows the text of each job. What a phone would draw with Skia is left out. */
const printer: PrinterPort = {
  connect: async () => {},
  status: async () => 'ready',
  write: async (bytes) =>
    showHandedOver(`Printed ${bytes.length} bytes`, urlOf(readPrintout(bytes).text, 'text/plain')),
  disconnect: async () => {},
};

/** A browser has no sockets, so a network printer shows what happens when one does not answer. */
const silentPrinter: PrinterPort = {
  ...printer,
  connect: () => Promise.reject(new Error('No answer')),
};

export const paperStandIns: PaperServices = {
  // A "PDF" here is its HTML, which the browser can print.
  pdfs: {
    make: async (name, { html }) => ({
      uri: urlOf(html, 'text/html'),
      name,
      mimeType: 'text/html',
    }),
    print: async (file) => showHandedOver(`Printed ${file.name}`, file.uri),
  },
  printers: {
    links: ['bluetoothClassic', 'bluetoothLe', 'usb', 'network'],
    async find(link) {
      if (link === 'usb') return [];
      return [{ link, address: link, name: link === 'bluetoothLe' ? 'MPT-II' : 'BT Printer 58' }];
    },
    openPairing: async () => showHandedOver('Opened Bluetooth settings', 'about:blank'),
    port: ({ link }) => (link === 'network' ? silentPrinter : printer),
  },
  painter: blankPainter,
  snapshot,
};
