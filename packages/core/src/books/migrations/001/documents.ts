export const DOCUMENT_TABLES = [
  `create table documents (
    source integer primary key, id text not null unique, kind text not null, state text not null,
    date text not null, madeBy text not null, number text not null,
    provisionalNumber text not null, sequence integer, confirmed integer not null,
    partyId text, partyName text not null, partyGstin text not null,
    placeOfSupply text not null, tax text not null, claimsCredit integer not null,
    originalId text, supplierNumber text,
    taxableTotal integer not null, cgst integer not null, sgst integer not null,
    igst integer not null, roundOff integer not null, grandTotal integer not null
  )`,
  'create index documentsByDate on documents (date, id)',
  'create index documentsByKind on documents (kind, date, id)',
  'create index documentsByParty on documents (partyId, date, id) where partyId is not null',
  'create index returnsByBill on documents (originalId) where originalId is not null',

  'create table conversions (source integer primary key, fromId text not null, toId text not null)',
  'create index conversionsByOrigin on conversions (fromId)',

  `create table sequences (
    kind text not null, year integer not null, highest integer not null,
    primary key (kind, year)
  ) without rowid`,
];
