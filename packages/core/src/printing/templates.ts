import type { Template } from '../records';

/** Paper is white whatever the theme of the screen. */
export const PAPER = { white: '#FFFFFF', ink: '#14181F', faint: '#525B69', stamp: '#B91C1C' };

export interface Colouring {
  ground: string;
  ink: string;
}

/** A template is only this data. HTML, native views and receipts each have one layout that reads it. */
export interface TemplateStyle {
  /** Small headings. */
  accent: string;
  masthead: Colouring;
  /** Table headings and the grand total. */
  band: Colouring;
  /** The ground of every second row. */
  stripe: string;
  rule: string;
  /** The shop's name stands in the middle, in a serif face, with the title below it. */
  centred: boolean;
  /** Every cell is ruled on all sides. */
  boxed: boolean;
  receipt: { align: 'left' | 'centre'; rule: '-' | '=' };
}

export const TEMPLATE_STYLES: Record<Template, TemplateStyle> = {
  // The red cloth and ruled cream pages of a bahi.
  ledger: {
    accent: '#8C1D18',
    masthead: { ground: PAPER.white, ink: '#8C1D18' },
    band: { ground: '#FAEFE2', ink: '#8C1D18' },
    stripe: PAPER.white,
    rule: '#C99A8E',
    centred: true,
    boxed: true,
    receipt: { align: 'centre', rule: '-' },
  },
  banner: {
    accent: '#124E9E',
    masthead: { ground: '#124E9E', ink: PAPER.white },
    band: { ground: '#124E9E', ink: PAPER.white },
    stripe: '#F0F6FD',
    rule: '#D3E1F2',
    centred: false,
    boxed: false,
    receipt: { align: 'centre', rule: '=' },
  },
  // Black alone, and little of it.
  plain: {
    accent: PAPER.faint,
    masthead: { ground: PAPER.white, ink: PAPER.ink },
    band: { ground: PAPER.white, ink: PAPER.ink },
    stripe: PAPER.white,
    rule: '#B9BFC8',
    centred: false,
    boxed: false,
    receipt: { align: 'left', rule: '-' },
  },
};
