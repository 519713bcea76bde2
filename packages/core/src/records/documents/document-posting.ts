import { DOCUMENT_RULES } from './kinds';
import { type Account, credit, debit, type LedgerEntry, type Posting, type Side } from '../posting';
import { baseQuantity, type Document, type DocumentLine, moneyWith, taxOf } from './document';

import type { Paise } from '../../money';

type StockedLine = DocumentLine & { itemId: string; godownId: string };

function isStocked(line: DocumentLine): line is StockedLine {
  return line.itemId !== null && line.godownId !== null;
}

function taxIsCost(document: Document): boolean {
  return DOCUMENT_RULES[document.kind].trade === 'purchase' && !document.claimsCredit;
}

/** What a line adds to sales or to purchases. Tax that cannot be claimed back is part of cost. */
export function lineValue(document: Document, line: DocumentLine): Paise {
  return line.taxable + (taxIsCost(document) ? taxOf(line) : 0);
}

function taxEntries(document: Document, side: Side): LedgerEntry[] {
  if (taxIsCost(document)) return [];
  const flow = DOCUMENT_RULES[document.kind].trade === 'sale' ? 'output' : 'input';
  return [
    credit(`${flow}Cgst`, side * document.cgst),
    credit(`${flow}Sgst`, side * document.sgst),
    credit(`${flow}Igst`, side * document.igst),
  ];
}

function partyEntries(document: Document, side: Side): LedgerEntry[] {
  if (!document.party) return [];
  return [
    debit('party', side * document.grandTotal, document.party.id),
    credit('party', side * moneyWith(document), document.party.id),
  ];
}

/** Written as for an invoice. On a purchase or a credit note, `side` turns every entry around. */
function ledgerEntries(document: Document, account: Account, side: Side): LedgerEntry[] {
  const value = document.taxableTotal + (taxIsCost(document) ? taxOf(document) : 0);
  return [
    ...partyEntries(document, side),
    ...document.money.map((part) => debit('money', side * part.amount, part.accountId)),
    credit(account, side * value),
    ...taxEntries(document, side),
    credit('roundOff', side * document.roundOff),
  ];
}

/** A bill leaves a debt, and a purchase brings in lots. */
function postBill(document: Document, side: Side): Posting {
  const posting: Posting = {};
  if (document.party) {
    posting.debt = {
      partyId: document.party.id,
      side,
      amount: document.grandTotal - moneyWith(document),
      dueDate: document.dueDate ?? document.date,
    };
  }
  if (document.kind === 'purchaseBill') {
    posting.lots = document.lines.filter(isStocked).map((line) => ({
      lineKey: line.key,
      itemId: line.itemId,
      qty: baseQuantity(line),
      cost: lineValue(document, line),
    }));
  }
  return posting;
}

/** A return lessens its bill's debt, and its purchase's lots. */
function postReturn(document: Document): Posting {
  const billId = document.original?.id;
  if (!billId) return {};

  const posting: Posting = {};
  if (document.party) {
    const amount = document.grandTotal - moneyWith(document);
    posting.settlements = [{ debtId: billId, partyId: document.party.id, amount }];
  }
  if (document.kind === 'purchaseReturn') {
    posting.lotReturns = document.lines.filter(isStocked).flatMap((line) => {
      if (line.originalKey === undefined) return [];
      const cost = lineValue(document, line);
      return { purchaseId: billId, lineKey: line.originalKey, qty: baseQuantity(line), cost };
    });
  }
  return posting;
}

export function postDocument(document: Document): Posting {
  const { posts, isReturn } = DOCUMENT_RULES[document.kind];
  if (document.state !== 'issued' || !posts) return {};

  return {
    entries: ledgerEntries(document, posts.account, posts.side),
    // Goods go to whoever ends up owing for them.
    moves: document.lines.filter(isStocked).map((line) => ({
      itemId: line.itemId,
      godownId: line.godownId,
      batchId: line.batch?.id ?? null,
      qty: -posts.side * baseQuantity(line),
    })),
    ...(isReturn ? postReturn(document) : postBill(document, posts.side)),
  };
}
