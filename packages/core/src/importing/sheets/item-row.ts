import { overlaid } from './plan';
import {
  readCgstRate,
  readGstRate,
  readHsn,
  readUnit,
  readYesOrNo,
  readZeroTreatment,
} from './words';
import { inBaseUnit, mustChooseGstRate, unitsOf } from '../../items';
import { HUNDRED_PERCENT, ONE_UNIT, type Paise, type Quantity, shareOf } from '../../money';
import { checked, Problem } from '../../problems';
import { type Item, itemSchema } from '../../records';
import { readPrice, readQuantity } from '../table/figures';

import type { Cells } from './cells';
import type { Scheme } from '../../gst';

type Units = Pick<Item, 'unit' | 'altUnit' | 'pricedPerAltUnit'>;

const USUAL_UNITS: Units = { unit: 'pcs', altUnit: null, pricedPerAltUnit: false };

/** Beside any other unit, one of these is the smaller. */
const PIECES = ['pcs', 'nos', 'tablet', 'g', 'ml', 'cm'];

export function readCost(cell: string): Paise | null {
  const price = readPrice(cell);
  return price !== null && price >= 0 ? price : null;
}

/** The one of these units that a cell names, however it spells it. */
function unitAmong(units: Units, cell: string): string | undefined {
  return unitsOf(units).find(({ unit }) => readUnit(unit) === readUnit(cell))?.unit;
}

function mainUnitIsThePack(cells: Cells, main: string, second: string): boolean {
  if (PIECES.includes(main) !== PIECES.includes(second)) return PIECES.includes(second);
  return cells.ask('pack') === 'mainUnit';
}

/** Other apps make the box the main unit and the piece the second. We count in the piece. */
function unitsIn(cells: Cells, known: Units): Units {
  const named = (cell: string): string => unitAmong(known, cell) ?? readUnit(cell);
  const main = cells.read('unit', named) ?? known.unit;
  const second = cells.read('altUnit', named);
  if (second === undefined || second === main) {
    const { altUnit, pricedPerAltUnit } = known;
    if (main !== altUnit?.unit) return { unit: main, altUnit, pricedPerAltUnit };
    // The row's prices are for a pack, which must not become the price of a piece.
    if (!pricedPerAltUnit) throw new Problem('items.unitInUse', { unit: known.unit });
    return { unit: known.unit, altUnit, pricedPerAltUnit };
  }

  const factor = cells.read('packSize', readQuantity)?.qty ?? 0;
  const pricedPer = cells.read('pricedPer', named);
  if (factor < (pricedPer ? 1 : ONE_UNIT)) throw new Problem('importing.noPackSize');

  if (!pricedPer && mainUnitIsThePack(cells, main, second)) {
    return { unit: second, altUnit: { unit: main, factor }, pricedPerAltUnit: true };
  }
  return { unit: main, altUnit: { unit: second, factor }, pricedPerAltUnit: pricedPer === second };
}

/** In the item's base unit. A bare number counts in the unit that its row names. */
export function quantityIn(
  cells: Cells,
  field: 'opening' | 'reorderLevel',
  units: Units,
): Quantity | undefined {
  return cells.read(field, (cell) => {
    const quantity = readQuantity(cell);
    const unit = unitAmong(units, quantity?.unit || (cells.text('unit') ?? units.unit));
    return quantity && unit ? inBaseUnit(units, quantity.qty, unit) : null;
  });
}

function pricesIn(cells: Cells, before: Item | undefined, scheme: Scheme): Partial<Item> {
  const chargesTax = scheme === 'regular';
  const gstRate =
    cells.read('gstRate', readGstRate) ??
    cells.read('cgstRate', readCgstRate) ??
    before?.gstRate ??
    (mustChooseGstRate(scheme) ? cells.ask('gstRate') : 0);

  // Other apps write 0 for a price that was never set.
  function priceIn(field: 'salePrice' | 'purchasePrice' | 'mrp'): Paise | undefined {
    const price = cells.read(field, readCost);
    return price === 0 && !cells.isOurs ? undefined : price;
  }

  const salePrice = priceIn('salePrice');
  let taxIncluded = cells.read('taxIncluded', readYesOrNo);
  if (chargesTax && gstRate > 0 && salePrice && !before?.salePrice) {
    taxIncluded ??= cells.ask('taxIncluded') === 'yes';
  }

  let purchasePrice = priceIn('purchasePrice');
  if (purchasePrice && cells.read('purchaseTaxIncluded', readYesOrNo)) {
    purchasePrice = shareOf(purchasePrice, HUNDRED_PERCENT, HUNDRED_PERCENT + gstRate);
  }
  return { gstRate, salePrice, taxIncluded, purchasePrice, mrp: priceIn('mrp') };
}

/** The item as a row would leave it. */
export function itemIn(cells: Cells, before: Item | undefined, scheme: Scheme): Item {
  // Tally has no column for the unit, and writes it after the quantity.
  const countedIn = readQuantity(cells.text('opening') ?? '')?.unit || USUAL_UNITS.unit;
  const units = unitsIn(cells, before ?? { ...USUAL_UNITS, unit: readUnit(countedIn) });
  const hsn = cells.code('hsn');
  const namesABatch = cells.text('batch') === undefined ? undefined : true;

  const said: Partial<Item> = {
    ...units,
    ...pricesIn(cells, before, scheme),
    name: cells.text('name'),
    barcode: cells.code('barcode'),
    category: cells.text('category'),
    hsn: hsn && readHsn(hsn),
    stocked: cells.read('kind', (cell) => !/service|सेवा/i.test(cell)),
    zeroTreatment: readZeroTreatment(cells.text('gstRate') ?? '') ?? undefined,
    apparel: cells.read('apparel', readYesOrNo),
    reorderLevel: quantityIn(cells, 'reorderLevel', units),
    batchTracked: cells.read('batchTracked', readYesOrNo) ?? namesABatch,
  };
  return checked(itemSchema, overlaid(before ?? {}, said));
}
