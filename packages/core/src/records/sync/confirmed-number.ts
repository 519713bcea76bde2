import type { DocumentNumber } from '../documents';
import type { Version } from '../version';

// A confirmed number belongs to a document's id, not to any one version of it.

export function confirmedNumberOf(version: Version | undefined): DocumentNumber | null {
  if (version?.table !== 'document') return null;
  return version.data.number?.confirmed ? version.data.number : null;
}

/** The same save under another number. Anything that has no number is left as it is. */
export function withNumber(version: Version, number: DocumentNumber | null): Version {
  if (!number || version.table !== 'document' || !version.data.number) return version;
  return { ...version, data: { ...version.data, number } };
}
