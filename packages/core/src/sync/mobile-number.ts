import { Problem } from '../problems';
import { parseMobileNumber } from '../text';

/** The number in the one spelling that names an account. Throws if it is no Indian mobile. */
export function accountPhone(typed: string): string {
  const phone = parseMobileNumber(typed);
  if (!phone) throw new Problem('sync.notAMobile', { field: 'phone' });
  return phone;
}
