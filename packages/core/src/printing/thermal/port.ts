import { Problem } from '../../problems';

/** Many cheap printers never answer, and are `unknown`. */
export type PrinterStatus = 'ready' | 'outOfPaper' | 'unknown';

/** A thermal printer, however it is connected. */
export interface PrinterPort {
  connect(): Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  status(): Promise<PrinterStatus>;
  /** Also called after a failed `connect`. */
  disconnect(): Promise<void>;
}

export const PAPER_QUERY = Uint8Array.of(0x10, 0x04, 0x04);

/** Reads the one byte that answers `PAPER_QUERY`. Four of its bits are the same in every answer. */
export function statusFromReply(reply: number | undefined): PrinterStatus {
  if (reply === undefined || (reply & 0x93) !== 0x12) return 'unknown';
  return (reply & 0x60) === 0x60 ? 'outOfPaper' : 'ready';
}

/** Prints one job and lets go of the printer, since most take one connection at a time. */
export async function sendToPrinter(port: PrinterPort, bytes: Uint8Array): Promise<void> {
  try {
    await port.connect();
    if ((await port.status()) === 'outOfPaper') throw new Problem('printing.outOfPaper');
    await port.write(bytes);
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw new Problem('printing.unreachable', {}, { cause: error });
  } finally {
    // A link that has already dropped cannot be closed, and that says nothing about the job.
    await Promise.allSettled([port.disconnect()]);
  }
}
