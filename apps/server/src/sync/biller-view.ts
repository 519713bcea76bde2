import {
  type DataOf,
  dateOf,
  DOCUMENT_RULES,
  type Envelope,
  type InputOf,
  isOwnSale,
  type Outline,
  postingOf,
  stageOf,
  STAGES,
  type Table,
  type Version,
} from '@bahi/core/records';

// All that a biller is ever sent passes through here. Tables and fields are let through by name,
// so whatever is added to the books later stays hidden until someone names it.

const SHOWN_FIELDS: { [T in Table]?: (keyof DataOf<T> & string)[] } = {
  business: [
    'name',
    'gstin',
    'scheme',
    'stateCode',
    'address',
    'phone',
    'shopType',
    'logoKey',
    'signatureKey',
    'upiId',
    'bankDetails',
    'terms',
    'series',
    'defaultGodownId',
  ],
  printSetup: ['template', 'language'],
  filing: ['from', 'to'],
  godown: ['name', 'archived'],
  batch: ['itemId', 'code', 'expiry', 'mrp'],
  item: [
    'name',
    'barcode',
    'category',
    'hsn',
    'stocked',
    'unit',
    'altUnit',
    'pricedPerAltUnit',
    'salePrice',
    'taxIncluded',
    'mrp',
    'gstRate',
    'zeroTreatment',
    'apparel',
    'reorderLevel',
    'batchTracked',
    'archived',
  ],
  party: [
    'type',
    'name',
    'phone',
    'gstin',
    'composition',
    'stateCode',
    'address',
    'openingDate',
    'creditDays',
    'archived',
  ],
  moneyAccount: ['kind', 'name', 'openingDate', 'archived'],
};

const OUTLINED_TABLES: Table[] = [
  'document',
  'openingStock',
  'stockAdjustment',
  'stockTransfer',
  'manufacture',
];

function withOnly(version: Version, fields: string[]): Envelope {
  const shown = Object.entries(version.data).filter(([name]) => fields.includes(name));
  return { ...version, data: Object.fromEntries(shown) };
}

function saleMarks(version: Version): Pick<Outline, 'number' | 'sourceId'> {
  if (version.table !== 'document') return {};
  const { kind, number, sourceId } = version.data;
  if (DOCUMENT_RULES[kind].trade !== 'sale' || !number) return {};
  return {
    number: { kind, sequence: number.sequence },
    sourceId: stageOf(version) === STAGES.issued ? sourceId : undefined,
  };
}

/** Sent even when it is empty, since it must replace the outline of a record that was cancelled. */
function outlineOf(version: Version): Envelope {
  const { id, updatedAt, deviceId, seen } = version;
  const moves = (postingOf(version).moves ?? []).map(({ itemId, godownId, batchId, qty }) => ({
    itemId,
    godownId,
    batchId,
    qty,
  }));
  const data: InputOf<'outline'> = { date: dateOf(version) ?? '', moves, ...saleMarks(version) };
  return { table: 'outline', id, deleted: false, updatedAt, deviceId, author: '', seen, data };
}

function isForAnyBiller(version: Version): boolean {
  if (version.table !== 'document') return false;
  const { trade, convertsTo } = DOCUMENT_RULES[version.data.kind];
  return trade === 'sale' && convertsTo !== undefined;
}

/** What the biller with this phone number may have of a record, if anything. */
export function billerView(version: Version, phone: string): Envelope | null {
  if (isOwnSale(version, phone) || isForAnyBiller(version)) return version;
  if (OUTLINED_TABLES.includes(version.table)) return outlineOf(version);
  const fields = SHOWN_FIELDS[version.table];
  return fields ? withOnly(version, fields) : null;
}
