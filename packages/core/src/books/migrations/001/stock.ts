export const STOCK_TABLES = [
  `create table items (
    source integer primary key, id text not null unique, name text not null collate nocase,
    searchKey text not null, barcodeKey text not null, category text not null, hsn text not null,
    unit text not null, reorderLevel integer, stocked integer not null, archived integer not null,
    batchTracked integer not null
  )`,
  'create index itemsByName on items (name)',
  'create index itemsByBarcode on items (barcodeKey)',

  `create table batches (
    source integer primary key, id text not null unique, itemId text not null,
    code text not null, expiry text, mrp integer
  )`,
  'create index batchesByItem on batches (itemId)',

  `create table stockMoves (
    itemId text not null, date text not null, source integer not null, position integer not null,
    qty integer not null,
    primary key (itemId, date, source, position)
  ) without rowid`,

  `create table itemTotals (
    itemId text not null, month text not null, godownId text not null, batchId text not null,
    qtyIn integer not null, qtyOut integer not null,
    saleLines integer not null, saleQty integer not null, saleValue integer not null,
    purchaseQty integer not null, purchaseValue integer not null,
    primary key (itemId, month, godownId, batchId)
  ) without rowid`,
  `create view stockLevels as
    select itemId, godownId, batchId, qtyIn - qtyOut as qty from itemTotals where month = 'all'`,
  `create view itemMonths as
    select itemId, month, qtyIn, qtyOut, saleLines, saleQty, saleValue, purchaseQty, purchaseValue
    from itemTotals where month < 'all'`,

  'create table closingStocks (date text primary key, worth integer not null) without rowid',

  `create table lots (
    source integer not null, lineKey integer not null, recordId text not null, date text not null,
    itemId text not null, qty integer not null, cost integer not null,
    primary key (source, lineKey)
  ) without rowid`,
  'create index lotsByItem on lots (itemId, date, recordId, lineKey, qty, cost)',
  'create index lotsByDate on lots (date)',

  `create table lotReturns (
    source integer not null, position integer not null, date text not null,
    purchaseId text not null, lineKey integer not null, qty integer not null, cost integer not null,
    primary key (source, position)
  ) without rowid`,
  'create index lotReturnsByLot on lotReturns (purchaseId, lineKey)',
];
