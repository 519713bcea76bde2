import { type Books, findRecord, readVersions } from '../books';
import { getBusiness } from '../business';
import { roundToRupee } from '../money';
import { Problem } from '../problems';
import { type Document, moneyWith } from '../records';
import { type Bill, claimsCreditNow, eitherHasMoved, traderOf, withParty } from './bill';
import { withFullPayment } from './money';
import { withReturnable } from './returns';

/** Details are frozen only at issue, so until then a bill follows its shop and its party. */
export async function withTodaysDetails(books: Books, bill: Bill): Promise<Bill> {
  const shop = traderOf(await getBusiness(books));
  const party = bill.party && (await findRecord(books, 'party', bill.party.id));
  const address = party?.address || (bill.party?.address ?? '');
  const fresh = party
    ? withParty({ ...bill, shop }, { ...party, address })
    : { ...bill, shop, placeOfSupply: shop.stateCode };
  return {
    ...fresh,
    placeOfSupply: eitherHasMoved(bill, fresh) ? fresh.placeOfSupply : bill.placeOfSupply,
    claimsCredit: claimsCreditNow(bill, fresh),
    dueDate: bill.dueDate,
  };
}

function printedTotalOf({ kind, grandTotal, roundOff }: Document): Bill['printedTotal'] {
  const wasSet = kind === 'purchaseBill' && grandTotal !== roundToRupee(grandTotal - roundOff);
  return wasSet ? grandTotal : undefined;
}

/** Money taken from a party is a fact that an edit leaves alone. Other money follows the total. */
function followsTotal(document: Document): boolean {
  if (!document.party) return true;
  return document.state === 'draft' && moneyWith(document) === document.grandTotal;
}

/** A draft or an issued document, as a bill to edit and issue under the same id. */
export async function reopenBill(books: Books, id: string): Promise<Bill> {
  const version = (await readVersions(books, [id])).get(id);
  if (version?.table !== 'document' || version.deleted) throw new Problem('common.notFound');

  const document = version.data;
  if (document.state === 'cancelled') throw new Problem('documents.isCancelled');
  if (!mayChange(books, document)) throw new Problem('common.ownerOnly');

  let bill: Bill = {
    ...document,
    id,
    godownId:
      document.lines.find((line) => line.godownId)?.godownId ??
      (await getBusiness(books)).defaultGodownId,
    printedTotal: printedTotalOf(document),
    tendered: undefined,
    openedFrom: version.updatedAt,
  };
  const lastPart = document.money.at(-1);
  if (lastPart && followsTotal(document)) {
    bill = { ...withFullPayment(bill, lastPart), money: document.money.slice(0, -1) };
  }
  if (document.state === 'draft')
    return withReturnable(books, await withTodaysDetails(books, bill));

  const lines = bill.lines.map((line) => ({ ...line, autoBatch: false }));
  return withReturnable(books, { ...bill, lines });
}

/** A biller changes only their own drafts. */
export function mayChange({ user }: Books, { state, madeBy }: Document): boolean {
  return user.role === 'owner' || (state === 'draft' && madeBy === user.phone);
}
