import { checkVersion, type Document, stageOf, STAGES, type Version } from '../records';

import type { HistoryReply } from './protocol';

/** The parts of a bill that its history names, each with the fields that make it up. */
const PARTS = [
  { part: 'date', fields: ['date', 'dueDate'] },
  { part: 'party', fields: ['party', 'placeOfSupply'] },
  { part: 'lines', fields: ['lines'] },
  { part: 'discount', fields: ['billDiscount'] },
  { part: 'total', fields: ['grandTotal'] },
  { part: 'money', fields: ['money'] },
  { part: 'delivery', fields: ['deliveryAddress', 'vehicleNumber', 'ewayBillNumber'] },
  { part: 'details', fields: ['notes', 'terms', 'supplierBill', 'claimsCredit', 'shop'] },
] as const;

export type BillPart = (typeof PARTS)[number]['part'];

/** One save of a bill. */
export interface HistoryEntry {
  action: 'drafted' | 'issued' | 'edited' | 'cancelled' | 'deleted';
  /** Only a `stored` save took effect. */
  outcome: HistoryReply['versions'][number]['outcome'];
  /** The phone number that was signed in. */
  author: string;
  deviceName: string;
  /** By the device's clock. */
  savedAt: number;
  /** By the server's clock. */
  receivedAt: number;
  changed: BillPart[];
  document: Document;
}

type BillVersion = Version<'document'>;

function actionOf(version: BillVersion, before: BillVersion | undefined): HistoryEntry['action'] {
  if (version.deleted) return 'deleted';
  if (version.data.state === 'cancelled') return 'cancelled';
  if (before && stageOf(before) >= stageOf(version)) return 'edited';
  return stageOf(version) === STAGES.draft ? 'drafted' : 'issued';
}

function changedParts(before: Document, after: Document): BillPart[] {
  const differs = (name: keyof Document): boolean =>
    JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  return PARTS.filter(({ fields }) => fields.some(differs)).map(({ part }) => part);
}

/** Tells, oldest first, what each save changed in the bill as it then stood on the server. */
export function describeHistory({ versions }: HistoryReply): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let standing: BillVersion | undefined;

  for (const { version: envelope, ...receipt } of versions) {
    const version = checkVersion(envelope);
    if (version.table !== 'document') continue;
    entries.push({
      ...receipt,
      action: actionOf(version, standing),
      author: version.author,
      savedAt: version.updatedAt || receipt.receivedAt,
      changed: standing ? changedParts(standing.data, version.data) : [],
      document: version.data,
    });
    if (receipt.outcome === 'stored') standing = version;
  }
  return entries;
}
