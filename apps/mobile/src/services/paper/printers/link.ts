import { PAPER_QUERY, type PrinterPort, statusFromReply } from '@bahi/core/printing';

import { pause } from '../../pause';

const REPLY_WAIT_MS = 300;

/** An open connection to a printer. */
export interface Link {
  /** Whether the printer's replies can be heard. */
  twoWay: boolean;
  write(bytes: Uint8Array): Promise<void>;
  close?(): Promise<unknown>;
}

export type OnReply = (bytes: Uint8Array) => void;

export function inChunks(bytes: Uint8Array, size: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );
}

/** What the four adapters share: each has only to open its kind of link. */
export function portOver(open: (onReply: OnReply) => Promise<Link>): PrinterPort {
  let link: Link | null = null;
  let onReply: OnReply | null = null;

  function connected(): Link {
    if (!link) throw new Error('The printer is not connected');
    return link;
  }

  return {
    async connect() {
      link = await open((bytes) => onReply?.(bytes));
    },

    write: (bytes) => connected().write(bytes),

    async status() {
      if (!connected().twoWay) return 'unknown';
      const replied = new Promise<Uint8Array>((resolve) => (onReply = resolve));
      await connected().write(PAPER_QUERY);
      const reply = await Promise.race([replied, pause(REPLY_WAIT_MS)]);
      return reply ? statusFromReply(reply[0]) : 'unknown';
    },

    async disconnect() {
      await link?.close?.();
      link = null;
    },
  };
}
