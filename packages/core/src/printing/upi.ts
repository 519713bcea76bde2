import { formatAmount, type Paise } from '../money';
import { searchKey } from '../text';
import { isAscii } from './ascii';

/** ₹1 lakh. Banks refuse a larger payment, so above it the payer types a part of the amount. */
const LARGEST_PAYMENT: Paise = 10_000_000;
const LONGEST_TEXT = 50;

export interface UpiRequest {
  upiId: string;
  /** The shop's name. */
  payee: string;
  amount?: Paise;
  /** Such as the bill's number. */
  note?: string;
}

/** An Indian letter takes nine characters in a link, which makes the QR too fine to scan. */
function encoded(text: string): string {
  const latin = isAscii(text) ? text : searchKey(text);
  return encodeURIComponent(latin.slice(0, LONGEST_TEXT));
}

/** The text of a payment QR. Some apps misread `+` and `%40`, so URLSearchParams will not do. */
export function upiLink({ upiId, payee, amount = 0, note }: UpiRequest): string {
  const fields = [
    `pa=${encodeURIComponent(upiId).replace('%40', '@')}`,
    `pn=${encoded(payee) || encoded(upiId)}`,
  ];
  if (amount > 0 && amount <= LARGEST_PAYMENT) {
    fields.push(`am=${formatAmount(amount).replace(/,/g, '')}`);
  }
  fields.push('cu=INR');
  if (note) fields.push(`tn=${encoded(note)}`);
  return `upi://pay?${fields.join('&')}`;
}
