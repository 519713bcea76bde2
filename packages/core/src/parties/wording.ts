import { formatRupees, type Paise } from '../money';
import { sideOfBalance } from './khata';

import type { Labels } from '../text';
import type { BalanceSide } from './party-form';

export const BALANCE_TONES = { toGet: 'good', toGive: 'bad' } as const satisfies Record<
  BalanceSide,
  string
>;

/** `You will get: ₹500`. Empty when nothing is owed either way. */
export function balanceText(t: Labels<`common.${BalanceSide}`>, balance: Paise): string {
  if (balance === 0) return '';
  return `${t(`common.${sideOfBalance(balance)}`)}: ${formatRupees(Math.abs(balance))}`;
}

/** The shorter form, which stands beside an entry or a party's name. */
export function shortBalanceText(
  t: Labels<`parties.balanceAfter.${BalanceSide}`>,
  balance: Paise,
): string {
  const amount = formatRupees(Math.abs(balance));
  return t(`parties.balanceAfter.${sideOfBalance(balance)}`, { amount });
}
