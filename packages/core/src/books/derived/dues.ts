import { insertRows } from '../bulk';
import { runSql } from '../driver';
import { takeOut, type Write } from './derivation';

import type { Database, Tables } from '../tables';

const UNSETTLED = `max(0, amount - (
  select coalesce(sum(amount), 0) from settlements where debtId = debts.id and partyId = debts.partyId
))`;

const APPLY_SETTLEMENTS = `
  update debts set unsettled = ${UNSETTLED}, due = 0
  where id in (select value from json_each(?)) and unsettled <> ${UNSETTLED}`;

/** Takes off each debt what was set against it in particular. */
async function applySettlements(db: Database, debtIds: string[]): Promise<void> {
  if (debtIds.length > 0) await runSql(db, APPLY_SETTLEMENTS, [JSON.stringify(debtIds)]);
}

/**
 * Loose money pays a party's oldest debts, so its balance is owed on the newest. This hands the
 * balance out from the newest debt backwards. It goes back only to the day where the balance runs
 * out, or where dues used to start, so a long history that is paid up costs nothing.
 */
async function spreadBalances(db: Database, partyIds: string[]): Promise<void> {
  if (partyIds.length === 0) return;
  const spread = `
    with sides as materialized (
      select party.value as partyId, side, max(0, side * coalesce(balance, 0)) as owed
      from json_each(?) as party
      cross join (select 1 as side union all select -1)
      left join balances on account = 'party' and holderId = party.value
    ),
    reach as materialized (
      select partyId, side, owed, min(
        coalesce((select min(date) from debts where partyId = sides.partyId and side = sides.side and due > 0), '9999'),
        iif(owed = 0, '9999', coalesce((
          select date from (
            select date, sum(unsettled) over (order by date desc, id desc rows unbounded preceding) as soFar
            from debts where partyId = sides.partyId and side = sides.side and unsettled > 0
          ) where soFar >= owed limit 1
        ), ''))
      ) as since
      from sides
    ),
    fresh as (
      select source, max(0, min(unsettled, owed - (sum(unsettled) over newestFirst - unsettled))) as due
      from reach cross join debts using (partyId, side)
      where date >= since and unsettled > 0
      window newestFirst as (partition by partyId, side order by date desc, id desc rows unbounded preceding)
    )
    update debts set due = fresh.due from fresh where debts.source = fresh.source and debts.due <> fresh.due`;
  await runSql(db, spread, [JSON.stringify(partyIds)]);
}

type DebtRow = Tables['debts'];
type BalanceChange = Tables['partyMonths'];

function isAllThatMoved({ partyId, side, amount }: DebtRow, changes: BalanceChange[]): boolean {
  const [only] = changes;
  return changes.length === 1 && only?.partyId === partyId && only.change === side * amount;
}

/** True of a party's newest debt when nothing is set against it and no advance was waiting. */
async function isDueInFull(db: Database, debt: DebtRow): Promise<boolean> {
  const { id, partyId, side, date, amount } = debt;
  const rows = await runSql(
    db,
    `select 1 from balances where account = 'party' and holderId = ? and ? * balance >= ?
       and not exists (select 1 from settlements where debtId = ?)
       and not exists (
         select 1 from debts
         where partyId = holderId and side = ? and unsettled > 0 and (date, id) > (?, ?)
       )`,
    [partyId, side, amount, id, side, date, id],
  );
  return rows.length > 0;
}

/** Keeps what is due on each debt. It runs once the parties' balances are up to date. */
export async function deriveDues(
  db: Database,
  { written, replaced }: Write,
  balanceChanges: BalanceChange[],
): Promise<void> {
  const debts = written.flatMap(({ source, date, version, posting: { debt } }) =>
    debt ? { source, id: version.id, date, ...debt, unsettled: debt.amount, due: 0 } : [],
  );
  const added = written.flatMap(({ source, posting }) =>
    (posting.settlements ?? []).map((settlement, position) => ({
      source,
      position,
      ...settlement,
    })),
  );
  const oldDebts = await takeOut(db, 'debts', replaced);
  const removed = await takeOut(db, 'settlements', replaced);
  const changes = [...oldDebts, ...debts, ...removed, ...added];

  // A new bill on credit, which most saves are, leaves every other due as it is.
  const lone = changes.length === 1 ? debts[0] : undefined;
  if (lone && isAllThatMoved(lone, balanceChanges) && (await isDueInFull(db, lone))) {
    return insertRows(db, 'debts', [{ ...lone, due: lone.amount }]);
  }

  await insertRows(db, 'debts', debts);
  await insertRows(db, 'settlements', added);
  const settledIds = [...removed, ...added].map((settlement) => settlement.debtId);
  await applySettlements(db, [...debts.map((debt) => debt.id), ...settledIds]);
  const partyIds = [...balanceChanges, ...changes].map((change) => change.partyId);
  await spreadBalances(db, [...new Set(partyIds)]);
}
