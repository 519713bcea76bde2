import type { InputOf } from '@bahi/core/records';

type DemoItem = InputOf<'item'>;
type Row = [
  name: string,
  unit: string,
  hsn: string,
  gstPercent: number,
  shelfRupees: number,
  more?: Partial<DemoItem>,
];

const SHELVES: Record<string, Row[]> = {
  Grains: [
    ['Basmati Rice 1 kg', 'packet', '1006', 5, 135],
    ['Kolam Rice (loose)', 'kg', '1006', 0, 58],
    ['Wheat Atta 5 kg', 'packet', '1101', 5, 265],
    ['Toor Dal (loose)', 'kg', '0713', 0, 148],
    ['Besan 500 g', 'packet', '1106', 5, 62],
    ['Poha (loose)', 'kg', '1904', 0, 54],
    ['चीनी', 'kg', '1701', 5, 46],
  ],
  Kitchen: [
    [
      'Sunflower Oil 1 L',
      'packet',
      '1512',
      5,
      155,
      { altUnit: { unit: 'carton', factor: 12_000 } },
    ],
    ['Cow Ghee 500 ml', 'bottle', '0405', 5, 340, { batchTracked: true }],
    ['Iodised Salt 1 kg', 'packet', '2501', 0, 28],
    ['Tea Powder 250 g', 'packet', '0902', 5, 140],
    ['Turmeric Powder 200 g', 'packet', '0910', 5, 58],
  ],
  Snacks: [
    ['Glucose Biscuits', 'packet', '1905', 5, 10, { altUnit: { unit: 'box', factor: 24_000 } }],
    ['Instant Noodles', 'packet', '1902', 5, 15],
    ['Cola 750 ml', 'bottle', '2202', 40, 40],
    ['Besan Laddu 250 g', 'box', '2106', 5, 160],
  ],
  Household: [
    ['Bath Soap 100 g', 'pcs', '3401', 5, 38],
    ['Toothpaste 150 g', 'pcs', '3306', 5, 98],
    ['Detergent Powder 1 kg', 'packet', '3402', 18, 125],
    ['LED Bulb 9 W', 'pcs', '8539', 18, 99],
  ],
};

/** The shop pays about this much of what it sells for. */
const COST_SHARE = 0.84;

function demoItem(
  [name, unit, hsn, gstPercent, shelfRupees, more]: Row,
  category: string,
): DemoItem {
  const salePrice = shelfRupees * 100;
  const packed = unit !== 'kg';
  return {
    name,
    unit,
    hsn,
    category,
    salePrice,
    gstRate: gstPercent * 100,
    taxIncluded: true,
    mrp: packed ? salePrice : null,
    barcode: packed ? `AG${hsn}` : '',
    purchasePrice: Math.round((shelfRupees * COST_SHARE) / (1 + gstPercent / 100)) * 100,
    reorderLevel: 15_000,
    ...more,
  };
}

export const DEMO_ITEMS: DemoItem[] = Object.entries(SHELVES).flatMap(([category, rows]) =>
  rows.map((row) => demoItem(row, category)),
);
