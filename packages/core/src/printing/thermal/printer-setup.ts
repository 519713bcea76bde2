import { z } from 'zod';

import { latinDigits } from '../../text';
import { ROLL_SIZES } from '../paper';

const printerDeviceSchema = z.object({
  link: z.enum(['bluetoothLe', 'bluetoothClassic', 'usb', 'network']),
  address: z.string(),
  name: z.string(),
});

/** Belongs to one device, and is never synced. */
export const printerSetupSchema = z
  .object({
    device: printerDeviceSchema.nullable(),
    paper: z.enum(ROLL_SIZES),
    afterEachSale: z.boolean(),
    cut: z.boolean(),
    drawer: z.boolean(),
  })
  .catch({ device: null, paper: '58 mm', afterEachSale: true, cut: false, drawer: false });

export type PrinterDevice = z.infer<typeof printerDeviceSchema>;
export type PrinterSetup = z.infer<typeof printerSetupSchema>;

/** Printers' own test pages write an address as `192.168.001.050`. */
function tidyIpAddress(text: string): string {
  return latinDigits(text)
    .trim()
    .replace(/\b0+(?=\d)/g, '');
}

export const networkPrinterFormSchema = z
  .object({ address: z.string().overwrite(tidyIpAddress).pipe(z.ipv4('printing.notAnIpAddress')) })
  .transform(({ address }): PrinterDevice => ({ link: 'network', address, name: address }));
