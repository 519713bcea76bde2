import { type Books, findRecord, listRecords } from '../books';
import { today } from '../dates';
import { withBatches } from './batches';
import {
  type Bill,
  type BillLine,
  claimsCreditNow,
  eitherHasMoved,
  withDate,
  withParty,
} from './bill';
import { convertible, itemsLackingBatch } from './guards';
import { startBill } from './start';

import type { Day } from '../dates';
import type { Document, DocumentKind, DocumentLine } from '../records';

function copiedLine(line: DocumentLine, godownId: string | null): BillLine {
  const { taxable, cgst, sgst, igst, batch, originalKey, ...terms } = line;
  return { ...terms, godownId };
}

/**
 * A new bill for the same party, goods and rates. It takes the shop's and the party's details as
 * they are today, and none of the batches, money or transport of the first.
 */
export async function copyOf(
  books: Books,
  document: Document,
  kind: DocumentKind = document.kind,
  date: Day = today(books.clock),
): Promise<Bill> {
  const party = document.party && (await findRecord(books, 'party', document.party.id));
  const bill = withParty(withDate(await startBill(books, kind), date), party);
  const archived = (await listRecords(books, 'godown')).filter((godown) => godown.archived);
  const godownFor = ({ godownId }: DocumentLine): string | null =>
    archived.some(({ id }) => id === godownId) ? bill.godownId : godownId;

  return {
    ...bill,
    placeOfSupply: eitherHasMoved(document, bill) ? bill.placeOfSupply : document.placeOfSupply,
    claimsCredit: claimsCreditNow(document, bill),
    lines: document.lines.map((line) => copiedLine(line, godownFor(line))),
    billDiscount: document.billDiscount,
    deliveryAddress: document.deliveryAddress,
    notes: document.notes,
    terms: kind === document.kind ? document.terms : bill.terms,
  };
}

/** The invoice or purchase bill that a document becomes. Issuing it marks that one converted. */
export async function startConversion(books: Books, id: string): Promise<Bill> {
  const { source, kind } = await convertible(books, id);
  const copy = await copyOf(books, source, kind);
  return withBatches(books, {
    ...copy,
    sourceId: id,
    // Goods that left under a challan are billed as they left.
    lines: copy.lines.map((line, index) => ({ ...line, batch: source.lines[index]?.batch })),
    vehicleNumber: source.vehicleNumber,
    ewayBillNumber: source.ewayBillNumber,
  });
}

/** Whether a converted bill can be issued as it is, with no question of who pays or which batch. */
export async function isReadyToIssue(books: Books, bill: Bill): Promise<boolean> {
  return bill.party !== null && (await itemsLackingBatch(books, bill)).length === 0;
}
