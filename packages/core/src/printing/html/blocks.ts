import { textHeight, textWidth } from './measure';
import { sumOf } from '../../money';
import { type Html, html } from '../../text';

import type { Fact } from '../model/types';

// Markup is built from these few pieces, each of which knows its height. Lengths are in ems.

export interface Block {
  html: Html;
  height: number;
}

const TEXT_SCALES = {
  shop: 2,
  title: 1.6,
  total: 1.25,
  strong: 1,
  body: 1,
  caption: 0.9,
  faint: 0.9,
};
type TextKind = keyof typeof TEXT_SCALES;

/** The usual space between blocks. */
export const GAP = 1;

export const NOTHING: Block = { html: html``, height: 0 };

export function text(words: string, width: number, kind: TextKind = 'body'): Block {
  if (words === '') return NOTHING;
  const scale = TEXT_SCALES[kind];
  return {
    html: html`<p class="${kind}" style="font-size: ${scale}em">${words}</p>`,
    height: textHeight(words, width, scale),
  };
}

/** A label on the left and its value on the right. */
export function fact({ label, value }: Fact, width: number, kind: TextKind = 'body'): Block {
  // A fifth to spare, so that no font breaks an amount in two.
  const valueWidth = Math.min(1.2 * textWidth(value) * TEXT_SCALES[kind] + 0.5, width * 0.7);
  const labelWidth = width - valueWidth;
  return row('fact', [
    [text(label, labelWidth, kind), labelWidth],
    [text(value, valueWidth, kind), valueWidth],
  ]);
}

export function picture(content: Html | null, width: number, height: number): Block {
  const size = `width: ${width}em; height: ${height}em`;
  return { html: html`<div class="picture" style="${size}">${content}</div>`, height };
}

export function image(uri: string | null, width: number, height: number): Block {
  return picture(uri === null ? null : html`<img src="${uri}" alt="" />`, width, height);
}

/** One below another. */
export function stack(blocks: Block[], gap = 0): Block {
  const shown = blocks.filter((block) => block.height > 0);
  if (shown.length === 0) return NOTHING;
  return {
    html: html`<div class="stack" style="gap: ${gap}em">${shown.map((block) => block.html)}</div>`,
    height: sumOf(shown, (block) => block.height + gap) - gap,
  };
}

/** Side by side. What the widths leave over goes between them. */
export function row(className: string, cells: [block: Block, width: number][]): Block {
  const parts = cells.map(
    ([block, width]) => html`<div style="width: ${width}em">${block.html}</div>`,
  );
  return {
    html: html`<div class="row ${className}">${parts}</div>`,
    height: Math.max(...cells.map(([block]) => block.height)),
  };
}

export function padded(className: string, block: Block, vertical: number, horizontal = 0): Block {
  const padding = `padding: ${vertical}em ${horizontal}em`;
  return {
    html: html`<div class="${className}" style="${padding}">${block.html}</div>`,
    height: block.height + 2 * vertical,
  };
}
