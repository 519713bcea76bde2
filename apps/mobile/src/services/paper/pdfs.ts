import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Pdfs } from './types';

/** iOS reports it as an error when the person closes the print dialog. */
function wasCancelled(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const pdfs: Pdfs = {
  async make(name, { html, page }) {
    // Left alone, Android would enlarge the text by the phone's font size and spill the pages.
    const { uri } = await printToFileAsync({ html, ...page, textZoom: 100 });
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    return { uri: named.uri, name, mimeType: 'application/pdf' };
  },

  async print({ uri }) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!wasCancelled(error)) throw error;
    }
  },
};
