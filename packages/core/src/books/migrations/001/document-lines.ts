export const DOCUMENT_LINE_TABLES = [
  `create table documentLines (
    source integer not null, key integer not null,
    itemId text, name text not null, hsn text not null, unit text not null, qty integer not null,
    baseQty integer not null, gstRate integer not null, treatment text not null,
    taxable integer not null, cgst integer not null, sgst integer not null, igst integer not null,
    value integer not null,
    primary key (source, key)
  ) without rowid`,
];
