import { ONE_RUPEE, type Paise } from '../money';

const ONES = ['', 'One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];
const TEENS = [
  'Ten',
  'Eleven',
  'Twelve',
  'Thirteen',
  'Fourteen',
  'Fifteen',
  'Sixteen',
  'Seventeen',
  'Eighteen',
  'Nineteen',
];
const TENS = ['', '', 'Twenty', 'Thirty', 'Forty', 'Fifty', 'Sixty', 'Seventy', 'Eighty', 'Ninety'];

const SCALES = [
  { size: 10_000_000, name: 'Crore' },
  { size: 100_000, name: 'Lakh' },
  { size: 1000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

/** Blank for zero. */
function inWords(count: number): string {
  const scale = SCALES.find(({ size }) => count >= size);
  if (scale) {
    const multiple = inWords(Math.floor(count / scale.size));
    return `${multiple} ${scale.name} ${inWords(count % scale.size)}`.trim();
  }
  return TEENS[count - 10] ?? `${TENS[Math.floor(count / 10)]} ${ONES[count % 10]}`.trim();
}

/** `Rupees One Lakh Five Hundred and Fifty Paise Only`. Bills in every language carry the English. */
export function amountInWords(amount: Paise): string {
  const rupees = inWords(Math.floor(amount / ONE_RUPEE)) || 'Zero';
  const paise = inWords(amount % ONE_RUPEE);
  return paise ? `Rupees ${rupees} and ${paise} Paise Only` : `Rupees ${rupees} Only`;
}
