export const PARTY_TABLES = [
  `create table parties (
    source integer primary key, id text not null unique, type text not null,
    name text not null collate nocase, phone text not null, searchKey text not null,
    archived integer not null
  )`,
  'create index partiesByName on parties (name)',
];
