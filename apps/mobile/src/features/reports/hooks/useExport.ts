import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { type PdfRequest, usePdf } from '@/features/printing/hooks/usePdf';
import { useServices } from '@/providers/services';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { letScreenDraw } from '@/services/pause';

import type { Books } from '@bahi/core/books';
import type { ExportFile, ExportJob, ExportProgress } from '@bahi/core/reports';

type Export<What, Made> = (books: Books, what: What, job: ExportJob) => Promise<Made>;

interface Exporter {
  /** Null while nothing is being exported. */
  progress: ExportProgress | null;
  cancel: () => void;
  shareFile: <What>(make: Export<What, ExportFile>, what: What) => Promise<void>;
  sharePdf: <What>(make: Export<What, PdfRequest>, what: What) => Promise<void>;
}

/** Runs one of core's exports, and hands what it makes to the share sheet. */
export function useExport(): Exporter {
  const books = useBooks();
  const t = useText();
  const pdf = usePdf();
  const { files, sharing } = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const running = useRef<AbortController>(null);

  const cancel = useCallback(() => running.current?.abort(), []);
  // An export holds the books while it reads, so it must not outlast its screen.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function onProgress(reached: ExportProgress): Promise<void> {
    setProgress(reached);
    await letScreenDraw();
  }

  async function unlessCancelled<What, Made>(
    make: Export<What, Made>,
    what: What,
  ): Promise<Made | null> {
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      await onProgress({ done: 0, total: 0 });
      const made = await make(books, what, { t, signal, onProgress });
      // A tap on Cancel that came while the file was being written is still waiting its turn.
      await onProgress({ done: 1, total: 1 });
      return signal.aborted ? null : made;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    cancel,
    shareFile: async (make, what) => {
      const file = await unlessCancelled(make, what);
      if (file) await sharing.shareFile(await files.write(file.name, file.mimeType, file.content));
    },
    sharePdf: async (make, what) => {
      const page = await unlessCancelled(make, what);
      if (page) await pdf.share(page);
    },
  };
}
