import { priceUnit } from '@bahi/core/items';
import { formatRupees, type Paise } from '@bahi/core/money';

import type { Item } from '@bahi/core/records';
import type { Translate } from '@bahi/i18n';

/** `₹33.70 / strip` */
export function priceText(item: Item, price: Paise | null, t: Translate): string {
  return price === null ? t('items.noPrice') : `${formatRupees(price)} / ${priceUnit(item).unit}`;
}
