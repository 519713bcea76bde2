import type { Version } from '../records';

/** A record as it was before someone saved it on this device, and as it is after. */
export interface LocalChange {
  before: Version | undefined;
  after: Version;
}
