export const RECORD_TABLES = [
  `create table records (
    key integer primary key, id text not null unique, "table" text not null, date text,
    deleted integer not null, updatedAt integer not null, deviceId text not null,
    author text not null, seen text not null, data text not null
  )`,
  'create index recordsByTable on records ("table", deleted, date)',
  'create table outbox (source integer primary key)',
];
