import type { Paise } from '../money';

export const TAX_HEADS = ['igst', 'cgst', 'sgst'] as const;
export type TaxHead = (typeof TAX_HEADS)[number];
export type ByHead<Value = Paise> = Record<TaxHead, Value>;

export function byHead<Value>(valueOf: (head: TaxHead) => Value): ByHead<Value> {
  return { igst: valueOf('igst'), cgst: valueOf('cgst'), sgst: valueOf('sgst') };
}

export interface SetOff {
  /** By the head of the credit. */
  creditUsed: ByHead;
  /** What is left to pay in money, by the head of the tax. */
  toPay: ByHead;
}

/**
 * Pays tax from input credit in the order of section 49(5) and rule 88A:
 * IGST credit is spent first, and CGST and SGST credit never pay each other.
 */
export function setOff(tax: ByHead, credit: ByHead): SetOff {
  const unpaid = byHead((head) => Math.max(0, tax[head]));
  const used = byHead(() => 0);

  function pay(head: TaxHead, from: TaxHead, atMost: Paise = Infinity): void {
    const amount = Math.max(0, Math.min(unpaid[head], credit[from] - used[from], atMost));
    unpaid[head] -= amount;
    used[from] += amount;
  }

  pay('igst', 'igst');
  // The rest of it may go either way, so it goes first where a head's own credit falls short.
  pay('cgst', 'igst', tax.cgst - credit.cgst);
  pay('sgst', 'igst', tax.sgst - credit.sgst);
  pay('cgst', 'igst');
  pay('sgst', 'igst');

  pay('cgst', 'cgst');
  pay('igst', 'cgst');
  pay('sgst', 'sgst');
  pay('igst', 'sgst');
  return { creditUsed: used, toPay: unpaid };
}

/** Whether this credit could be used only by having CGST and SGST pay each other. */
export function crossesHeads(tax: ByHead, used: ByHead): boolean {
  return Math.max(0, used.cgst - tax.cgst) + Math.max(0, used.sgst - tax.sgst) > tax.igst;
}
