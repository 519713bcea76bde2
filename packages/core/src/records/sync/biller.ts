import { DOCUMENT_RULES } from '../documents';
import { stageOf, STAGES } from '../winner';

import type { Party } from '../parties';
import type { Version } from '../version';

export function isOwnSale(version: Version, phone: string): boolean {
  if (version.table !== 'document') return false;
  return version.data.madeBy === phone && DOCUMENT_RULES[version.data.kind].trade === 'sale';
}

function isPlainCustomer({ type, openingBalance, creditLimit }: Party): boolean {
  return type === 'customer' && openingBalance === 0 && creditLimit === null;
}

/** A biller makes sales, works on their own drafts and adds customers, and does nothing else. */
export function billerMaySave(phone: string, before: Version | undefined, after: Version): boolean {
  if (after.table === 'party') return !before && isPlainCustomer(after.data);
  if (!isOwnSale(after, phone) || stageOf(after) > STAGES.issued) return false;
  return !before || (isOwnSale(before, phone) && stageOf(before) < STAGES.issued);
}
