import { v5 } from 'uuid';

/**
 * The id of something that two offline devices could both make, such as an item's batch. It is
 * worked out from its cause, so both arrive at one record.
 */
export function idFromCause(parentId: string, ...cause: (string | number)[]): string {
  return v5(JSON.stringify(cause), parentId);
}
