import {
  dateOf,
  DOCUMENT_RULES,
  type Envelope,
  type InputOf,
  isOwnSale,
  type Item,
  type MoneyAccount,
  type Outline,
  type Party,
  postingOf,
  stageOf,
  STAGES,
  type Version,
} from '@bahi/core/records';

// All that a biller is ever sent passes through here. Tables and fields are let through by name,
// so whatever is added to the books later stays hidden until someone names it.

const ITEM_FIELDS: (keyof Item)[] = [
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
];

const PARTY_FIELDS: (keyof Party)[] = [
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
];

const ACCOUNT_FIELDS: (keyof MoneyAccount)[] = ['kind', 'name', 'openingDate', 'archived'];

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

function isForAnyBiller({ data }: Version<'document'>): boolean {
  const { trade, convertsTo } = DOCUMENT_RULES[data.kind];
  return trade === 'sale' && convertsTo !== undefined;
}

/** What the biller with this phone number may have of a record, if anything. */
export function billerView(version: Version, phone: string): Envelope | null {
  switch (version.table) {
    case 'business':
    case 'printSetup':
    case 'filing':
    case 'godown':
    case 'batch':
      return version;
    case 'item':
      return withOnly(version, ITEM_FIELDS);
    case 'party':
      return withOnly(version, PARTY_FIELDS);
    case 'moneyAccount':
      return withOnly(version, ACCOUNT_FIELDS);
    case 'document':
      return isOwnSale(version, phone) || isForAnyBiller(version) ? version : outlineOf(version);
    case 'openingStock':
    case 'stockAdjustment':
    case 'stockTransfer':
    case 'manufacture':
      return outlineOf(version);
    default:
      return null;
  }
}
