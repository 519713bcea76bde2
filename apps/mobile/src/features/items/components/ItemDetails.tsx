import { Card, FigureRow } from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { useText } from '@/providers/text';
import { stockText } from '@bahi/core/items';
import { formatPercent, formatRupees } from '@bahi/core/money';

import { priceText } from './price-text';

import type { ItemStock } from '@bahi/core/stock';
import type { TextKey } from '@bahi/i18n';
import type { ReactNode } from 'react';

/** What is known of an item. A biller's books hold no cost, so those rows drop out. */
export function ItemDetails({ stock: { item, value } }: { stock: ItemStock }): ReactNode {
  const t = useText();
  const { purchasePrice, mrp, altUnit, reorderLevel, gstRate } = item;
  const chargesGst = useBusiness().data?.scheme === 'regular';
  const taxOnTop = chargesGst && gstRate > 0 && item.salePrice !== null && !item.taxIncluded;
  const price = priceText(item, item.salePrice, t);

  const rows: [TextKey, string | false | null][] = [
    ['items.fields.salePrice', taxOnTop ? t('items.plusGst', { price }) : price],
    ['items.fields.mrp', mrp !== null && priceText(item, mrp, t)],
    ['items.fields.purchasePrice', purchasePrice !== null && priceText(item, purchasePrice, t)],
    ['stock.value', item.stocked && value !== null && formatRupees(value)],
    ['items.fields.reorderLevel', reorderLevel !== null && stockText(item, reorderLevel)],
    ['items.fields.altUnit', altUnit && `1 ${altUnit.unit} = ${stockText(item, altUnit.factor)}`],
    [
      'items.fields.gstRate',
      item.apparel ? t('items.byPrice') : gstRate > 0 && formatPercent(gstRate),
    ],
    ['items.fields.hsn', item.hsn],
    ['items.fields.barcode', item.barcode],
  ];

  return (
    <Card>
      {rows.map(
        ([label, text]) => !!text && <FigureRow key={label} label={t(label)} value={text} />,
      )}
    </Card>
  );
}
