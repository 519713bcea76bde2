import { DEVICES } from './goods/devices';
import { FOOD } from './goods/food';
import { HOME } from './goods/home';
import { SERVICES } from './goods/services';
import { WEAR } from './goods/wear';

import type { InputOf, ShopType } from '../records';
import type { Row } from './goods/row';

const GROUPS = { ...FOOD, ...HOME, ...WEAR, ...DEVICES, ...SERVICES };

export type GroupId = keyof typeof GROUPS;
export type GoodId = (typeof GROUPS)[GroupId][number][0];

const SHOP_GROUPS: Record<ShopType, GroupId[]> = {
  kirana: ['grains', 'kitchen', 'dairy', 'snacks', 'drinks', 'household', 'personalCare'],
  grocery: ['grains', 'kitchen', 'fresh', 'dairy', 'snacks', 'drinks', 'household'],
  pharmacy: ['medicines', 'personalCare'],
  clothing: ['clothes', 'accessories'],
  footwear: ['footwear', 'accessories'],
  electronics: ['appliances', 'electricals', 'computers', 'mobiles'],
  mobile: ['mobiles', 'computers', 'repairs'],
  hardware: ['hardware', 'electricals'],
  wholesaler: ['grains', 'kitchen', 'snacks', 'household'],
  distributor: ['snacks', 'drinks', 'personalCare', 'household', 'kitchen'],
  bakery: ['bakery', 'snacks', 'dairy', 'drinks'],
  cafe: ['menu', 'drinks', 'snacks'],
  services: ['trades', 'repairs', 'personalServices'],
  other: ['household', 'personalCare', 'snacks', 'drinks'],
};

export interface CatalogueGood {
  id: GoodId;
  group: GroupId;
  details: Omit<InputOf<'item'>, 'name'>;
}

function goodsOf(group: GroupId): CatalogueGood[] {
  const rows: readonly Row<GoodId>[] = GROUPS[group];
  return rows.map(([id, unit, hsn, gstPercent, traits]) => ({
    id,
    group,
    details: { unit, hsn, gstRate: gstPercent * 100, ...traits },
  }));
}

export function catalogueOf(shopType: ShopType): CatalogueGood[] {
  return SHOP_GROUPS[shopType].flatMap(goodsOf);
}

/** The goods of every catalogue, each once. */
export function allGoods(): CatalogueGood[] {
  return [...new Set(Object.values(SHOP_GROUPS).flat())].flatMap(goodsOf);
}
