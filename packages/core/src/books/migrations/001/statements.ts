export const STATEMENT_TABLES = [
  `create table statementLines (
    source integer primary key, id text not null, accountId text not null, date text not null,
    description text not null, amount integer not null, state text not null
  )`,
  'create index statementLinesByState on statementLines (accountId, state, date)',

  `create table statementMatches (
    source integer not null, position integer not null, accountId text not null,
    recordId text not null, date text not null, amount integer not null,
    primary key (source, position)
  ) without rowid`,
  'create index statementMatchesByRecord on statementMatches (recordId)',
];
