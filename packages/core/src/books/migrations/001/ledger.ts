export const LEDGER_TABLES = [
  `create table ledgerEntries (
    source integer not null, position integer not null, date text not null,
    account text not null, holderId text, debit integer not null, credit integer not null,
    primary key (source, position)
  ) without rowid`,
  `create index entriesByHolder on ledgerEntries (holderId, date, source, debit, credit)
    where holderId is not null`,

  `create table accountDays (
    account text not null, holderId text not null, date text not null,
    debit integer not null, credit integer not null,
    primary key (date, account, holderId)
  ) without rowid`,

  `create table balances (
    account text not null, holderId text not null, balance integer not null,
    primary key (account, holderId)
  ) without rowid`,

  `create table partyMonths (
    partyId text not null, month text not null, change integer not null,
    primary key (partyId, month)
  ) without rowid`,

  `create table debts (
    source integer primary key, id text not null unique, partyId text not null,
    side integer not null, date text not null, dueDate text not null,
    amount integer not null, unsettled integer not null, due integer not null
  )`,
  'create index unsettledDebts on debts (partyId, side, date, id, unsettled) where unsettled > 0',
  'create index dueDebts on debts (partyId, side, date, dueDate, due) where due > 0',

  `create table settlements (
    source integer not null, position integer not null,
    debtId text not null, partyId text not null, amount integer not null,
    primary key (source, position)
  ) without rowid`,
  'create index settlementsByDebt on settlements (debtId)',
];
