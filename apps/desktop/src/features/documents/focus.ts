import { flushSync } from 'react-dom';

import { Problem } from '@bahi/core/problems';

import type { Bill } from '@bahi/core/documents';
import type { KeyboardEvent } from 'react';

// How the keyboard moves through the entry screen. Enter visits each `data-stop` in the order of
// the page, and a line's boxes have their column as their `name`.

export const BOXES = {
  party: 'entry-party',
  date: 'entry-date',
  item: 'entry-item',
  payment: 'entry-payment',
};

export function quantityBox(lineKey: number): string {
  return `entry-quantity-${lineKey}`;
}

/** The box that has the focus when a bill opens. */
export function firstBox(bill: Bill): 'party' | 'supplierNumber' | 'item' {
  const { kind, party, lines, supplierBill, openedFrom } = bill;
  if (!party) return kind === 'cashSale' || lines.length > 0 ? 'item' : 'party';
  const isSavedPurchase = kind === 'purchaseBill' && openedFrom !== undefined;
  return isSavedPurchase && !supplierBill ? 'supplierNumber' : 'item';
}

function focusOn(box: HTMLElement | null | undefined): void {
  (box?.querySelector<HTMLElement>('input:checked') ?? box)?.focus();
  if (box instanceof HTMLInputElement) box.select();
}

export function focusBox(id: string): void {
  focusOn(document.getElementById(id));
}

function allOf(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(`main :is(${selector})`)];
}

/** From the party or a date, Enter passes over the lines that are already there. */
function stopAfter(box: Element): HTMLElement | undefined {
  const skipsLines = !box.closest('td') && document.getElementById(BOXES.item);
  return allOf(skipsLines ? '[data-stop]:not(td *)' : '[data-stop]').find(
    (stop) => box.compareDocumentPosition(stop) === Node.DOCUMENT_POSITION_FOLLOWING,
  );
}

export function focusAfter(id: string): void {
  const box = document.getElementById(id);
  if (box) focusOn(stopAfter(box));
}

/** The item box stands under every column. */
function inColumn(box: HTMLInputElement, step: 1 | -1): HTMLElement | undefined {
  const column = allOf(`td input[name="${box.name || 'qty'}"], #${BOXES.item}`);
  return column.includes(box) ? column[column.indexOf(box) + step] : undefined;
}

function destination({ key, target }: KeyboardEvent): HTMLElement | undefined {
  const isBox = target instanceof HTMLInputElement || target instanceof HTMLSelectElement;
  // A dialog, or a list that is open, needs these keys itself.
  if (!isBox || !target.matches('main :not([data-expanded])')) return undefined;
  if (key === 'Enter') return stopAfter(target);
  if (target instanceof HTMLSelectElement) return undefined;
  if (key === 'ArrowUp') return inColumn(target, -1);
  return key === 'ArrowDown' ? inColumn(target, 1) : undefined;
}

export function moveFocus(event: KeyboardEvent): void {
  const next = event.altKey ? undefined : destination(event);
  if (!next) return;
  event.preventDefault();
  event.stopPropagation();
  if (takeInTyping()) focusOn(next);
}

/** A box hands over what was typed as it loses the focus. One that cannot gets the focus back. */
export function takeInTyping(): boolean {
  const box = document.activeElement;
  if (!(box instanceof HTMLInputElement)) return true;
  flushSync(() => box.blur());
  focusOn(box);
  return box.ariaInvalid !== 'true';
}

/** Refuses to go on while any box shows something that is not on the bill. */
export function finishTyping(): void {
  takeInTyping();
  const [wrong] = allOf('[aria-invalid="true"]');
  focusOn(wrong);
  if (wrong) throw new Problem('common.checkForm');
}

/** The key of the line that has the focus. */
export function focusedLineKey(): number | undefined {
  const key = document.activeElement?.closest('tr')?.dataset.line;
  return key === undefined ? undefined : Number(key);
}
