import type { Flag } from './records';
import type { Document, DocumentKind } from '../../records';

export interface DocumentTables {
  /** Every document but a deleted draft. A deleted bill stays, because its number stays used. */
  documents: Pick<
    Document,
    | 'kind'
    | 'date'
    | 'madeBy'
    | 'placeOfSupply'
    | 'tax'
    | 'taxableTotal'
    | 'cgst'
    | 'sgst'
    | 'igst'
    | 'roundOff'
    | 'grandTotal'
  > & {
    source: number;
    id: string;
    state: Document['state'] | 'deleted';
    /** As shown; blank for a draft. */
    number: string;
    provisionalNumber: string;
    sequence: number | null;
    /** The sequence in the provisional number, when the server gave another. */
    proposedSequence: number | null;
    confirmed: Flag;
    partyId: string | null;
    partyName: string;
    partyGstin: string;
    shopGstin: string;
    claimsCredit: Flag;
    /** The bill that a return is against. */
    originalId: string | null;
    supplierNumber: string | null;
  };
  /** `fromId` was converted into `toId`, which is issued and still stands. */
  conversions: { source: number; fromId: string; toId: string };
  /** The highest sequence that this device has known or proposed. It never falls. */
  sequences: { kind: DocumentKind; year: number; highest: number };
}
