import { chunksOf } from '../books';

/**
 * Told how much of a long job is done, from 0 to 1. The job waits for it, which is a screen's
 * chance to draw.
 */
export type OnProgress = (share: number) => void | Promise<void>;

/** Few enough that a slow phone still answers a touch between two steps. */
const ROWS_PER_STEP = 200;

export async function inSteps<Row>(
  rows: readonly Row[],
  onProgress: OnProgress | undefined,
  work: (rows: Row[]) => unknown,
): Promise<void> {
  let done = 0;
  for (const chunk of chunksOf(rows, ROWS_PER_STEP)) {
    await work(chunk);
    done += chunk.length;
    await onProgress?.(done / rows.length);
  }
}
