import { confirm, showToast } from '@/components';
import { useServices } from '@/providers/services';
import { i18n, useText } from '@/providers/text';
import {
  OPEN_DRAWER,
  type PrinterPort,
  receiptBytes,
  type ReceiptRow,
  sendToPrinter,
} from '@bahi/core/printing';
import { describeError } from '@bahi/i18n';

import { isBluetoothRefused } from '../printer-ways';
import { usePrinterSetup } from './usePrinterSetup';

interface JobOptions {
  openDrawer?: boolean;
  /** Offered when the person has refused Bluetooth. */
  sharePdf?: () => Promise<void>;
}

interface ThermalPrinter {
  /** A failure is shown with a retry. Resolves to whether the printer took the job in the end. */
  print: (rows: ReceiptRow[], options?: JobOptions) => Promise<boolean>;
  openDrawer: () => Promise<boolean>;
}

let lastJob: Promise<unknown> = Promise.resolve();

/** The next sale may be saved while the last receipt is still printing. */
function sendInTurn(port: PrinterPort, bytes: Uint8Array): Promise<void> {
  const job = lastJob.then(() => sendToPrinter(port, bytes));
  lastJob = Promise.allSettled([job]);
  return job;
}

/** Null until a printer has been set up on this phone. */
export function useThermalPrinter(): ThermalPrinter | null {
  const t = useText();
  const { printers, painter } = useServices();
  const [setup] = usePrinterSetup();

  async function send(
    port: PrinterPort,
    bytes: Uint8Array,
    options: JobOptions = {},
  ): Promise<boolean> {
    try {
      await sendInTurn(port, bytes);
      return true;
    } catch (error) {
      const instead = isBluetoothRefused(error) ? options.sharePdf : undefined;
      const agreed = await confirm({
        title: t('printing.printer.failed'),
        message: describeError(i18n, error),
        confirmLabel: t(instead ? 'printing.printer.usePdf' : 'common.retry'),
      });
      if (!agreed) return false;
      if (!instead) return send(port, bytes, options);
      await instead();
      return false;
    }
  }

  const { device } = setup;
  if (!device) return null;
  return {
    async print(rows, options) {
      const bytes = await receiptBytes(rows, setup, painter, options);
      const isSent = await send(printers.port(device), bytes, options);
      if (isSent) showToast(t('printing.printer.sent'));
      return isSent;
    },
    openDrawer: () => send(printers.port(device), OPEN_DRAWER),
  };
}
