import { latinDigits } from './digits';

export const COUNTRY_CODE = '+91';

/** An Indian mobile number, however it was typed, as `+91` and ten digits. Null if it is none. */
export function parseMobileNumber(text: string): string | null {
  const digits = latinDigits(text).replace(/[\s().+-]/g, '');
  const match = /^(?:0|91|091|0091)?([6-9]\d{9})$/.exec(digits);
  return match ? `${COUNTRY_CODE}${match[1]}` : null;
}

/** `+919812345678` as `+91 98123 45678`. Any other number is left as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
