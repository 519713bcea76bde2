import { useSetting } from '@/stores/settings';
import { type PrinterSetup, printerSetupSchema } from '@bahi/core/printing';

export const PRINTER_SETTING = { key: 'printer', schema: printerSetupSchema };

/** This phone's thermal printer, whoever is signed in. */
export function usePrinterSetup(): [PrinterSetup, (changes: Partial<PrinterSetup>) => void] {
  const [setup, setSetup] = useSetting(PRINTER_SETTING);
  return [setup, (changes) => setSetup({ ...setup, ...changes })];
}
