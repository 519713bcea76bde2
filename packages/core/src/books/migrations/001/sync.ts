export const SYNC_TABLES = [
  `create table replica (
    id text not null, deviceId text not null, role text not null,
    suffix text, generation text, complete integer not null
  )`,

  `create table refusals (
    id text primary key, recordId text not null, reason text not null,
    replaced integer not null, version text not null
  )`,

  'create table media (key text primary key, sent integer not null, base64 text not null)',
  'create table provisionalCopies (id text primary key, settled integer not null) without rowid',
  'create table creditCeilings (partyId text primary key, ceiling integer not null) without rowid',

  `create table returnedLines (
    source integer not null, key integer not null,
    billId text not null, billKey integer not null, qty integer not null,
    primary key (source, key)
  ) without rowid`,
  'create index returnedLinesByBill on returnedLines (billId, billKey, qty)',
];
