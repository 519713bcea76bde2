import { isSaleBill, showsTax } from './heading';
import { type Day, formatDay } from '../../dates';
import { isPurchase } from '../../documents';
import { stateLabel } from '../../gst';
import { type Document, DOCUMENT_RULES, numberText, type Trader } from '../../records';
import { formatPhone } from '../../text';

import type { PrintSource } from '../source';
import type { Address, Fact, PaperLabels } from './types';

function filledIn(facts: [label: string, value: string | null | undefined][]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? { label, value } : []));
}

/** The space does not break, so the code is never left on a line of its own. */
function stateWithCode(code: string, t: PaperLabels): string {
  return `${stateLabel(t, code)}\u00a0(${code})`;
}

function numberWithDate(bill: { number: string; date: Day } | undefined): string {
  return bill ? `${bill.number} (${formatDay(bill.date)})` : '';
}

/** The address, and then the phone number and GSTIN of a trader who has them. */
export function traderLines(trader: Trader, t: PaperLabels): string[] {
  const places = [...trader.address.split(/[\s,]*\n\s*/), stateWithCode(trader.stateCode, t)];
  const lines = [
    places.filter(Boolean).join(', '),
    trader.phone && `${t('common.phone')}: ${formatPhone(trader.phone)}`,
    trader.gstin && `GSTIN: ${trader.gstin}`,
  ];
  return lines.filter(Boolean);
}

export function addressesOf(document: Document, t: PaperLabels): Address[] {
  const { party, deliveryAddress } = document;
  const addresses: Address[] = [];
  if (party) {
    const heading = t(isPurchase(document) ? 'printing.paper.supplier' : 'printing.paper.customer');
    addresses.push({ heading, name: party.name, lines: traderLines(party, t) });
  }
  if (deliveryAddress) {
    addresses.push({ heading: t('printing.paper.deliverTo'), name: '', lines: [deliveryAddress] });
  }
  return addresses;
}

export function factsOf({ document, firstIssuedAs }: PrintSource, t: PaperLabels): Fact[] {
  const isTaxed = showsTax(document);
  return filledIn([
    [t('printing.paper.number'), numberText(document.number)],
    [t('printing.paper.firstIssuedAs'), firstIssuedAs],
    [t('common.date'), formatDay(document.date)],
    [t('printing.paper.dueDate'), document.dueDate && formatDay(document.dueDate)],
    [t('printing.paper.originalBill'), numberWithDate(document.original)],
    [t('printing.paper.supplierBill'), numberWithDate(document.supplierBill)],
    [t('printing.paper.placeOfSupply'), isTaxed ? stateWithCode(document.placeOfSupply, t) : ''],
    // Rule 46 wants a tax invoice to say so either way.
    ['Reverse charge', isTaxed && isSaleBill(document) ? 'No' : ''],
    [t('printing.paper.vehicle'), document.vehicleNumber],
    [t('printing.paper.ewayBill'), document.ewayBillNumber],
  ]);
}

export function remarksOf({ document, stationery, due }: PrintSource, t: PaperLabels): Fact[] {
  const { trade, isReturn } = DOCUMENT_RULES[document.kind];
  const isPaidAtCounter = document.kind === 'cashSale' && due === 0;
  const asksForMoney =
    trade === 'sale' && !isReturn && !isPaidAtCounter && document.state !== 'cancelled';
  return filledIn([
    [t('printing.paper.bankDetails'), asksForMoney ? stationery.bankDetails : ''],
    [t('common.note'), document.notes],
    [t('printing.paper.terms'), document.terms],
  ]);
}
