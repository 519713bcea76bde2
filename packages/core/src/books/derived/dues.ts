import { insertRows, runSql } from '../bulk';
import { takeOut, type Write } from './derivation';

import type { Database } from '../tables';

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

/** Keeps what is due on each debt. It runs once the parties' balances are up to date. */
export async function deriveDues(
  db: Database,
  { written, replaced }: Write,
  balanceChanges: { partyId: string }[],
): Promise<void> {
  const oldDebts = await takeOut(db, 'debts', replaced);
  const debts = written.flatMap(({ source, date, version, posting: { debt } }) =>
    debt ? { source, id: version.id, date, ...debt, unsettled: debt.amount, due: 0 } : [],
  );
  await insertRows(db, 'debts', debts);

  const removed = await takeOut(db, 'settlements', replaced);
  const added = written.flatMap(({ source, posting }) =>
    (posting.settlements ?? []).map((settlement, position) => ({
      source,
      position,
      ...settlement,
    })),
  );
  await insertRows(db, 'settlements', added);

  const settledIds = [...removed, ...added].map((settlement) => settlement.debtId);
  await applySettlements(db, [...debts.map((debt) => debt.id), ...settledIds]);

  const changes = [...balanceChanges, ...oldDebts, ...debts, ...removed, ...added];
  await spreadBalances(db, [...new Set(changes.map((change) => change.partyId))]);
}
