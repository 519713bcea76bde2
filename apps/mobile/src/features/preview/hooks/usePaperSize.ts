import { z } from 'zod';

import { usePrinterSetup } from '@/features/printing/hooks/usePrinterSetup';
import { useSetting } from '@/stores/settings';
import { PAPER_SIZES, type PaperSize } from '@bahi/core/printing';

import type { DocumentKind } from '@bahi/core/records';

const schema = z.enum(PAPER_SIZES).nullable().catch(null);

/** The size last chosen on this phone: one for cash sales, and one for all other bills. */
export function usePaperSize(kind: DocumentKind): [PaperSize, (size: PaperSize) => void] {
  const isCashSale = kind === 'cashSale';
  const [{ paper }] = usePrinterSetup();
  const [chosen, choose] = useSetting({ key: isCashSale ? 'cashSalePaper' : 'billPaper', schema });
  const usual = isCashSale ? paper : 'A4';
  return [chosen ?? usual, choose];
}
