export const SCHEMES = ['regular', 'composition', 'unregistered'] as const;
export type Scheme = (typeof SCHEMES)[number];

export const TAX_SPLITS = ['intraState', 'interState', 'none'] as const;
export type TaxSplit = (typeof TAX_SPLITS)[number];

/** Which taxes a seller charges. On a sale the seller is the shop; on a purchase, its supplier. */
export function taxSplit(
  seller: { scheme: Scheme; stateCode: string },
  placeOfSupply: string,
): TaxSplit {
  if (seller.scheme !== 'regular') return 'none';
  return seller.stateCode === placeOfSupply ? 'intraState' : 'interState';
}
