import { z } from 'zod';

import { type PdfRequest, usePdf } from '@/features/printing/hooks/usePdf';
import { usePrinterSetup } from '@/features/printing/hooks/usePrinterSetup';
import { useThermalPrinter } from '@/features/printing/hooks/useThermalPrinter';
import { readPaperText } from '@/features/printing/printed-bill';
import { type Query, useBooksAction, useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { useSetting } from '@/stores/settings';
import {
  giveInStoreBarcode,
  type Label,
  type LabelOrder,
  labelRows,
  type LabelRun,
  labelsHtml,
  readLabel,
  readLabelRuns,
  STICKER_COUNTS,
  type StickerCount,
} from '@bahi/core/printing';

export type LabelPaper = StickerCount | 'roll';

const USUAL_SHEET = 65;
const LABEL_PAPER = {
  key: 'labelPaper',
  schema: z.literal([...STICKER_COUNTS, 'roll']).catch(USUAL_SHEET),
};

export function useLabel(itemId: string): Query<Label> {
  return useBooksQuery(['label', itemId], async (books) =>
    readLabel(books, itemId, await readPaperText(books)),
  );
}

export function useGiveBarcode(): (itemId: string) => Promise<void> {
  return useBooksAction(giveInStoreBarcode);
}

/** What labels were last printed on. The roll counts only while there is a printer for it. */
export function useLabelPaper(): [LabelPaper, (paper: LabelPaper) => void] {
  const [{ device }] = usePrinterSetup();
  const [paper, setPaper] = useSetting(LABEL_PAPER);
  return [paper === 'roll' && !device ? USUAL_SHEET : paper, setPaper];
}

export function useLabelPrinting(
  paper: LabelPaper,
): Record<'print' | 'share', (order: LabelOrder) => Promise<void>> {
  const t = useText();
  const books = useBooks();
  const pdf = usePdf();
  const thermal = useThermalPrinter();
  const [printer] = usePrinterSetup();

  async function runsOf({ items }: LabelOrder): Promise<LabelRun[]> {
    return readLabelRuns(books, items, await readPaperText(books));
  }

  async function sheetsFor(order: LabelOrder): Promise<PdfRequest> {
    const count = paper === 'roll' ? USUAL_SHEET : paper;
    return {
      name: t('printing.labels.title'),
      ...labelsHtml(await runsOf(order), count, order.used),
    };
  }

  async function share(order: LabelOrder): Promise<void> {
    await pdf.share(await sheetsFor(order));
  }

  async function print(order: LabelOrder): Promise<void> {
    if (paper !== 'roll' || !thermal) return pdf.print(await sheetsFor(order));
    const rows = labelRows(await runsOf(order), printer.paper);
    await thermal.print(rows, { sharePdf: () => share(order) });
  }
  return { print, share };
}
