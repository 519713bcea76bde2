export const DOCUMENT_TABLES = [
  `create table documents (
    source integer primary key, id text not null unique, kind text not null, state text not null,
    date text not null, madeBy text not null, number text not null,
    provisionalNumber text not null, sequence integer, proposedSequence integer,
    confirmed integer not null, partyId text, partyName text not null, partyGstin text not null,
    placeOfSupply text not null, tax text not null, claimsCredit integer not null,
    originalId text, supplierNumber text,
    taxableTotal integer not null, cgst integer not null, sgst integer not null,
    igst integer not null, roundOff integer not null, grandTotal integer not null,
    shopGstin text not null
  )`,
  'create index documentsByDate on documents (date, id)',
  'create index documentsByKind on documents (kind, date, id)',
  'create index documentsByParty on documents (partyId, date, id, kind) where partyId is not null',
  "create index draftDocuments on documents (date, id) where state = 'draft'",
  "create index cancelledDocuments on documents (date, id) where state in ('cancelled', 'deleted')",
  'create index documentsBySequence on documents (sequence)',
  `create index documentsByProposal on documents (proposedSequence)
    where proposedSequence is not null`,
  `create index documentsBySupplierNumber on documents (supplierNumber collate nocase)
    where supplierNumber is not null`,
  'create index returnsByBill on documents (originalId) where originalId is not null',
  'create index dueDebtsByDate on debts (date, id) where due > 0',

  'create table conversions (source integer primary key, fromId text not null, toId text not null)',
  'create index conversionsByOrigin on conversions (fromId)',

  `create table sequences (
    kind text not null, year integer not null, highest integer not null,
    primary key (kind, year)
  ) without rowid`,
];
