import { Progress, Stack } from '@mantine/core';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { Notice } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { download } from '@/services/download';
import { letPageDraw } from '@/services/pause';
import { printHtml } from '@/services/print';

import type { Books } from '@bahi/core/books';
import type { ExportFile, ExportJob, ExportProgress } from '@bahi/core/reports';

type Export<What> = (
  books: Books,
  what: What,
  job: ExportJob,
) => Promise<ExportFile | { html: string }>;

interface Exporter {
  /** Runs one of core's exports. A file is downloaded, and a page is printed. */
  run: <What>(make: Export<What>, what: What) => Promise<void>;
  /** How far it has come, with a way to cancel it. */
  status: ReactNode;
}

export function useExport(): Exporter {
  const t = useText();
  const books = useBooks();
  const [percent, setPercent] = useState<number | null>(null);
  const running = useRef<AbortController>(null);

  // An export holds the books while it reads, so it must not outlast its page.
  useEffect(() => () => running.current?.abort(), []);

  function onProgress({ done, total }: ExportProgress): Promise<void> {
    setPercent(total === 0 ? 0 : (100 * done) / total);
    return letPageDraw();
  }

  async function run<What>(make: Export<What>, what: What): Promise<void> {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      const made = await make(books, what, { t, signal, onProgress });
      signal.throwIfAborted();
      if ('html' in made) await printHtml(made.html);
      else download(made.name, made.mimeType, made.content);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setPercent(null);
    }
  }

  const status = percent !== null && (
    <Stack gap={4}>
      <Notice
        message={t('reports.export.preparing')}
        action={{ label: t('common.cancel'), onClick: () => running.current?.abort() }}
      />
      <Progress aria-label={t('reports.export.preparing')} size="xs" value={percent} />
    </Stack>
  );

  return { run, status };
}
