import { usbPrinter } from '../../../../modules/usb-printer';

import type { Link } from './link';
import type { PrinterDevice } from '@bahi/core/printing';

export async function findUsbPrinters(): Promise<PrinterDevice[]> {
  const pluggedIn = await usbPrinter().list();
  return pluggedIn.map((printer) => ({ link: 'usb', ...printer }));
}

/** The module holds the printer only for the length of a write, so there is nothing to close. */
export function usbLink(address: string): Link {
  return { twoWay: false, write: (bytes) => usbPrinter().write(address, bytes) };
}
