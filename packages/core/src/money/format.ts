import type { Paise, Percent, Quantity } from './units';

// Intl is not used: on a phone its digits and grouping change with the language and the OS version.

function decimalText(scaled: number, places: number): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, '0');
  const sign = scaled < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

function withoutTrailingZeros(decimal: string): string {
  return decimal.replace(/0+$/, '').replace(/\.$/, '');
}

/** A comma before the last three whole digits, and before each pair ahead of them. */
function withLakhCommas(decimal: string): string {
  return decimal.replace(/\d(?=(\d\d)*\d{3}\.)/g, '$&,');
}

function withRupeeSign(amount: string): string {
  return amount.startsWith('-') ? `-₹${amount.slice(1)}` : `₹${amount}`;
}

/** `1,23,456.50`, for columns of figures. */
export function formatAmount(amount: Paise): string {
  return withLakhCommas(decimalText(amount, 2));
}

/** `₹236.00`, always with paise. */
export function formatMoney(amount: Paise): string {
  return withRupeeSign(formatAmount(amount));
}

/** `₹236` or `₹236.50`, for headlines and lists. */
export function formatRupees(amount: Paise): string {
  return formatMoney(amount).replace(/\.00$/, '');
}

/** `1,250.5` */
export function formatQuantity(quantity: Quantity): string {
  return withoutTrailingZeros(withLakhCommas(decimalText(quantity, 3)));
}

/** `1,25,000` */
export function formatCount(count: number): string {
  return withoutTrailingZeros(withLakhCommas(count.toFixed(3)));
}

/** `18%` or `0.25%` */
export function formatPercent(percent: Percent): string {
  return `${percentText(percent)}%`;
}

/** Half of a GST rate, which may need a third decimal: `9%` or `0.125%`. */
export function formatHalfPercent(percent: Percent): string {
  return `${withoutTrailingZeros(decimalText(percent * 5, 3))}%`;
}

/** `1250` or `1250.50`, as a person types it into a field. */
export function moneyText(amount: Paise): string {
  return decimalText(amount, 2).replace(/\.00$/, '');
}

export function quantityText(quantity: Quantity): string {
  return withoutTrailingZeros(decimalText(quantity, 3));
}

export function percentText(percent: Percent): string {
  return withoutTrailingZeros(decimalText(percent, 2));
}
