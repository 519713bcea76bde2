import { PAYMENT_MODES, type PaymentMode } from '../records';

import type { Labels } from '../text';

export function modeOptions(
  t: Labels<`common.modes.${PaymentMode}`>,
): { value: PaymentMode; label: string }[] {
  return PAYMENT_MODES.map((value) => ({ value, label: t(`common.modes.${value}`) }));
}
