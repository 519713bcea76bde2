import { openDirectory } from './directory';
import { holds, type Outcome, overlaid, type Planner } from './plan';
import { readComposition, readDays, readPartyType, readSide, readState } from './words';
import { type Books, listRecords } from '../../books';
import { getBusiness } from '../../business';
import { today } from '../../dates';
import { stateOfGstin } from '../../gst';
import { checked, Problem } from '../../problems';
import { field, type Party, partySchema } from '../../records';
import { parseMobileNumber } from '../../text';
import { readAmount } from '../table/figures';

import type { Cells } from './cells';
import type { Sheet } from './sheet';
import type { Paise } from '../../money';

interface Balance {
  amount: Paise;
  /** Whether the row says who owes whom. If so, the amount is positive when the party owes. */
  sided: boolean;
}

function phoneKey(phone: string): string {
  return parseMobileNumber(phone) ?? phone;
}

/** Of several numbers in one cell, the first. */
function phoneIn(cells: Cells): string | undefined {
  const first = cells.code('phone')?.split(/[,;/]/)[0];
  return first === undefined ? undefined : checked(field.phone, first);
}

function gstinIn(cells: Cells): string | undefined {
  const cell = cells.text('gstin');
  return cell === undefined || /^(urp|unregistered)$/i.test(cell)
    ? undefined
    : checked(field.gstin, cell);
}

function balanceIn(cells: Cells): Balance | undefined {
  const toGet = cells.read('toGet', readAmount);
  const toGive = cells.read('toGive', readAmount);
  const net = (toGet?.amount ?? 0) - Math.abs(toGive?.amount ?? 0);
  const figure = cells.read('balance', readAmount);
  if (!figure) return toGet || toGive ? { amount: net, sided: true } : undefined;

  const size = Math.abs(figure.amount);
  if (size === Math.abs(net)) return { amount: net, sided: true };
  const side = figure.mark ? readSide(figure.mark) : cells.read('side', readSide);
  return side ? { amount: side * size, sided: true } : { amount: figure.amount, sided: false };
}

function askedType(cells: Cells, balance: Balance | undefined): Party['type'] {
  const answer = cells.ask('partyType');
  const isOwed = balance !== undefined && balance.amount < 0;
  return answer === 'suppliers' || (answer === 'byBalance' && isOwed) ? 'supplier' : 'customer';
}

/** Apps write what a shop owes with a minus. A shopkeeper's own list of suppliers has none. */
function owedBy(cells: Cells, type: Party['type'], { amount, sided }: Balance): Paise {
  if (sided || cells.isOurs || type === 'customer') return amount;
  return cells.ask('supplierBalance') === 'plain' ? -amount : amount;
}

function stateIn(cells: Cells, gstin: string | undefined): string | undefined {
  const stateCode = cells.read('state', readState);
  if (!gstin) return stateCode;
  if (stateCode && stateCode !== stateOfGstin(gstin)) {
    throw new Problem('common.stateDiffersFromGstin');
  }
  return stateOfGstin(gstin);
}

/** Other apps write 0 for a limit that was never set. */
function creditLimitIn(cells: Cells): Paise | undefined {
  const limit = cells.read('creditLimit', readAmount)?.amount;
  return limit === 0 && !cells.isOurs ? undefined : limit;
}

export async function planParties(books: Books, { table, columns }: Sheet): Promise<Planner> {
  const { stateCode } = await getBusiness(books);
  const usual = { stateCode, openingDate: today(books.clock) };
  // A column headed "Supplier name" says what all its rows are.
  const headedType = readPartyType(table.headings[columns.name ?? 0] ?? '');

  const parties = await listRecords(books, 'party');
  const known = new Map(parties.map((party) => [party.id, party]));
  const identities = parties.map(({ id, name, phone }) => ({ id, name, code: phoneKey(phone) }));
  const identify = openDirectory(books, identities, { codesAreUnique: false });
  const outcomes = new Map<string, Outcome & { row: number }>();

  function add(cells: Cells, name: string): void {
    const phone = phoneIn(cells);
    const id = identify(cells, { name, code: phoneKey(phone ?? '') });
    const earlier = outcomes.get(id);
    if (earlier) throw new Problem('importing.repeats', { row: earlier.row });

    const before = known.get(id);
    const gstin = gstinIn(cells);
    const balance = balanceIn(cells);
    const type =
      cells.read('partyType', readPartyType) ??
      before?.type ??
      headedType ??
      askedType(cells, balance);
    const said: Partial<Party> = {
      type,
      name,
      phone,
      gstin,
      composition: cells.read('composition', readComposition),
      stateCode: stateIn(cells, gstin ?? before?.gstin),
      address: cells.text('address'),
      openingBalance: balance && owedBy(cells, type, balance),
      creditLimit: creditLimitIn(cells),
      creditDays: cells.read('creditDays', readDays),
    };

    const data = checked(partySchema, overlaid(before ?? usual, said));
    outcomes.set(id, {
      row: cells.row,
      name,
      isNew: !before,
      amount: said.openingBalance ?? 0,
      edits: holds(before, data) ? [] : [{ table: 'party', id, data }],
    });
  }

  return { add, outcomes: () => [...outcomes.values()] };
}
