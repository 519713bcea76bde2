import type { Flag } from './records';
import type { Paise, Quantity } from '../../money';
import type { Problem } from '../../problems';
import type { Role } from '../books';

export interface SyncTables {
  /** One row: how this file stands with the server. */
  replica: {
    /** Changes whenever the file must be pulled from the start, which voids the saved cursor. */
    id: string;
    /** The device that the suffix was given to. A backup can bring the file to another. */
    deviceId: string;
    /** The role whose view of the business the file holds. */
    role: Role;
    suffix: string | null;
    /** The server's generation, or null until this device has joined the business. */
    generation: string | null;
    /** Whether the books are fit to open: made here, or pulled to the end once. */
    complete: Flag;
  };
  /** Versions saved on this device that the server would not take. */
  refusals: {
    id: string;
    recordId: string;
    reason: Problem['code'];
    /** Whether the server's copy has taken its place in the books. */
    replaced: Flag;
    /** JSON */
    version: string;
  };
  media: { key: string; base64: string; sent: Flag };
  /** Bills that a GSTIN buyer got from this device under a provisional number. */
  provisionalCopies: {
    id: string;
    /** The confirmed copy has gone too, or is not wanted. */
    settled: Flag;
  };
  /** On a biller's device: how high a party's balance in these books may go within its limit. */
  creditCeilings: { partyId: string; ceiling: Paise };
  /** What each standing return takes back of its bill's lines, in base units. */
  returnedLines: { source: number; key: number; billId: string; billKey: number; qty: Quantity };
}
