import { Problem } from '@bahi/core/problems';

import type { IconName } from '@/components';
import type { PrinterDevice } from '@bahi/core/printing';

/** How a shopkeeper thinks of the links: there is only one Bluetooth. */
export type PrinterWay = 'bluetooth' | 'usb' | 'network';

export const WAY_OF_LINK: Record<PrinterDevice['link'], PrinterWay> = {
  bluetoothLe: 'bluetooth',
  bluetoothClassic: 'bluetooth',
  usb: 'usb',
  network: 'network',
};

export const PRINTER_ICONS: Record<PrinterWay, IconName> = {
  bluetooth: 'bluetooth',
  usb: 'hardware-chip-outline',
  network: 'wifi',
};

export function isBluetoothRefused(error: unknown): boolean {
  return error instanceof Problem && error.code === 'printing.bluetoothRefused';
}
