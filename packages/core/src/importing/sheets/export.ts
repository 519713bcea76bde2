import { shelfKey } from './shelves';
import { type Books, inTransaction, listRecords, type Saved } from '../../books';
import { getBusiness } from '../../business';
import { today } from '../../dates';
import { stateName } from '../../gst';
import { priceUnit } from '../../items';
import { formatPercent, ONE_RUPEE, ONE_UNIT, type Paise, type Quantity } from '../../money';
import { safeFileName } from '../../text';
import { WORKBOOK_TYPE, type Worksheet, type WorksheetCell, writeWorkbook } from '../../workbooks';

import type { SheetKind } from './sheet';
import type { Batch, Item, Party } from '../../records';

// The headings are the file's format, so they are the same in every language. "Stock now" and
// "Balance now" are for the reader: importing takes the opening figures, and so changes nothing.

export interface ExportedSheet {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface ShelfFigures {
  godown?: string;
  batch?: Batch;
  opening?: Quantity;
  cost?: Paise;
  now?: Quantity;
}

type ExportColumn<Row> = [heading: string, width: number, cell: (row: Row) => WorksheetCell];

type ItemRow = Saved<Item> & ShelfFigures;
type PartyRow = Saved<Party> & { now: Paise };

const ZERO_RATES = { exempt: 'Exempt', nilRated: 'Nil-rated', nonGst: 'Non-GST' };

function rupees(amount: Paise | null = null): number | null {
  return amount === null ? null : amount / ONE_RUPEE;
}

function units(qty: Quantity | null = null): number | null {
  return qty === null ? null : qty / ONE_UNIT;
}

function yesOrNo(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function rateText({ gstRate, zeroTreatment }: Item): string {
  return gstRate === 0 ? ZERO_RATES[zeroTreatment] : formatPercent(gstRate);
}

const ITEM_COLUMNS: ExportColumn<ItemRow>[] = [
  ['Item name', 32, (row) => row.name],
  ['Unit', 8, (row) => row.unit],
  ['Sale price', 12, (row) => rupees(row.salePrice)],
  ['Purchase price', 14, (row) => rupees(row.purchasePrice)],
  ['MRP', 10, (row) => rupees(row.mrp)],
  ['GST rate', 10, rateText],
  ['Sale price includes GST', 22, (row) => yesOrNo(row.taxIncluded)],
  ['Stock now', 12, (row) => units(row.now)],
  ['Opening stock', 14, (row) => units(row.opening)],
  ['Opening stock value', 20, (row) => rupees(row.cost)],
  ['Reorder level', 14, (row) => units(row.reorderLevel)],
  ['Barcode', 16, (row) => row.barcode],
  ['HSN', 10, (row) => row.hsn],
  ['Category', 16, (row) => row.category],
  ['Type', 8, (row) => (row.stocked ? 'Goods' : 'Service')],
  ['Second unit', 12, (row) => row.altUnit?.unit ?? null],
  ['Units in a pack', 14, (row) => units(row.altUnit?.factor)],
  ['Prices are per', 14, (row) => row.altUnit && priceUnit(row).unit],
  ['Clothes or shoes', 16, (row) => yesOrNo(row.apparel)],
  ['Track batches', 14, (row) => yesOrNo(row.batchTracked)],
  ['Batch', 12, (row) => row.batch?.code ?? null],
  ['Expiry', 12, (row) => row.batch?.expiry ?? null],
  ['Batch MRP', 12, (row) => rupees(row.batch?.mrp)],
  ['Godown', 16, (row) => row.godown ?? null],
  ['Pakki Bahi ID', 38, (row) => row.id],
];

const PARTY_COLUMNS: ExportColumn<PartyRow>[] = [
  ['Party name', 32, (row) => row.name],
  ['Type', 10, (row) => (row.type === 'customer' ? 'Customer' : 'Supplier')],
  ['Phone', 16, (row) => row.phone],
  ['Balance now', 14, (row) => rupees(row.now)],
  ['Opening balance', 16, (row) => rupees(row.openingBalance)],
  ['GSTIN', 18, (row) => row.gstin],
  ['Composition', 12, (row) => yesOrNo(row.composition)],
  ['State', 18, (row) => stateName(row.stateCode)],
  ['Address', 40, (row) => row.address],
  ['Credit limit', 12, (row) => rupees(row.creditLimit)],
  ['Credit days', 12, (row) => row.creditDays],
  ['Pakki Bahi ID', 38, (row) => row.id],
];

function sheetOf<Row>(name: string, columns: ExportColumn<Row>[], rows: Row[]): Worksheet {
  const headings = columns.map(([heading]) => heading);
  const cells = rows.map((row) => columns.map(([, , cell]) => cell(row)));
  return { name, widths: columns.map(([, width]) => width), rows: [headings, ...cells] };
}

/** A row for each godown and batch that an item is in or started in, and one for any other item. */
async function itemsSheet(books: Books): Promise<Worksheet> {
  const godowns = new Map((await listRecords(books, 'godown')).map(({ id, name }) => [id, name]));
  const batches = new Map((await listRecords(books, 'batch')).map((batch) => [batch.id, batch]));
  const openings = await listRecords(books, 'openingStock');
  const levels = await books.db
    .selectFrom('stockLevels')
    .selectAll()
    .where('qty', '<>', 0)
    .execute();
  const figures = [
    ...openings.map(({ qty, cost, ...shelf }) => ({ shelf, opening: qty, cost })),
    ...levels.map(({ qty, ...level }) => ({
      shelf: { ...level, batchId: level.batchId || null },
      now: qty,
    })),
  ];

  const shelvesOf = new Map<string, Map<string, ShelfFigures>>();
  for (const { shelf, ...figure } of figures) {
    const shelves = shelvesOf.get(shelf.itemId) ?? new Map<string, ShelfFigures>();
    const place = { godown: godowns.get(shelf.godownId), batch: batches.get(shelf.batchId ?? '') };
    shelves.set(shelfKey(shelf), { ...shelves.get(shelfKey(shelf)), ...place, ...figure });
    shelvesOf.set(shelf.itemId, shelves);
  }

  const items = (await listRecords(books, 'item')).filter((item) => !item.archived);
  const rows = items.flatMap((item) =>
    [...(shelvesOf.get(item.id)?.values() ?? [{}])].map((shelf) => ({ ...item, ...shelf })),
  );
  const columns = ITEM_COLUMNS.filter(([heading]) => heading !== 'Godown' || godowns.size > 1);
  return sheetOf('Items', columns, rows);
}

async function partiesSheet(books: Books): Promise<Worksheet> {
  const balances = await books.db
    .selectFrom('balances')
    .select(['holderId', 'balance'])
    .where('account', '=', 'party')
    .execute();
  const now = new Map(balances.map((row) => [row.holderId, row.balance]));
  const parties = (await listRecords(books, 'party')).filter((party) => !party.archived);
  const rows = parties.map((party) => ({ ...party, now: now.get(party.id) ?? 0 }));
  return sheetOf('Parties', PARTY_COLUMNS, rows);
}

/** All that is not archived, as a workbook. An empty shop gets the headings, to fill in. */
export function exportSheet(books: Books, kind: SheetKind): Promise<ExportedSheet> {
  return inTransaction(books, async (books) => {
    const { name } = await getBusiness(books);
    const sheet = await (kind === 'items' ? itemsSheet(books) : partiesSheet(books));
    return {
      name: safeFileName(`${kind} ${today(books.clock)} ${name}`, 'xlsx'),
      mimeType: WORKBOOK_TYPE,
      bytes: await writeWorkbook([sheet]),
    };
  });
}
