import { type Html, html } from '../../text';
import { PAPER, type TemplateStyle } from '../templates';
import { CELL_PADDING } from './tables';

/** Colours, rules and alignment. Sizes come with the blocks, which have to count them. */
export function sheetStyle({ accent, masthead, band, stripe, rule }: TemplateStyle): Html {
  const hairline = `0.6pt solid ${rule}`;
  return html`<style>
    p {
      white-space: pre-line;
    }
    .page {
      position: relative;
      display: flex;
      flex-direction: column;
    }
    .stack {
      display: flex;
      flex-direction: column;
    }
    .row {
      display: flex;
      justify-content: space-between;
    }
    .picture > * {
      width: 100%;
      height: 100%;
    }

    .shop,
    .title,
    .total,
    .strong,
    .caption,
    th {
      font-weight: 700;
    }
    .caption {
      color: ${accent};
    }
    .faint,
    .fact > :first-child .body {
      color: ${PAPER.faint};
    }
    .masthead,
    .titles,
    .sign-off .row {
      align-items: center;
    }
    .fact > :last-child,
    .masthead > :last-child,
    .titles > :last-child,
    .running > :last-child,
    .figures,
    .signature,
    footer {
      text-align: right;
    }
    .words {
      text-align: left;
    }
    .declaration,
    .titles,
    .centred .masthead {
      text-align: center;
    }

    .banner {
      background: ${masthead.ground};
      border-radius: 0.6em;
    }
    .banner p,
    .shop {
      color: ${masthead.ink};
    }
    .banner img {
      background: ${PAPER.white};
      border-radius: 0.5em;
      padding: 0.3em;
    }
    .centred .shop,
    .centred .title {
      font-family: 'Noto Serif', Georgia, serif;
    }
    .band,
    th {
      background: ${band.ground};
      color: ${band.ink};
    }
    .band,
    .sign-off,
    th {
      border-top: ${hairline};
    }
    .band,
    .underlined,
    th,
    td {
      border-bottom: ${hairline};
    }
    .boxed .band,
    .boxed .particulars,
    .boxed th,
    .boxed td {
      border: ${hairline};
    }

    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }
    th,
    td {
      padding: ${CELL_PADDING.vertical}em ${CELL_PADDING.horizontal}em;
    }
    td {
      vertical-align: top;
      white-space: nowrap;
    }
    th {
      overflow-wrap: normal;
    }
    tr:nth-child(even) td {
      background: ${stripe};
    }
    tr,
    .reckoning,
    .sign-off {
      break-inside: avoid;
    }

    .reckoning th {
      background: ${stripe};
      color: ${accent};
    }
    .reckoning table tr td {
      background: none;
    }
    .sign-off .row > :last-child {
      align-self: flex-end;
    }
    .signature .picture {
      align-self: flex-end;
    }
    .signature img {
      object-position: right;
    }
    footer {
      margin-top: auto;
    }
    .stamp {
      position: absolute;
      inset: 22% 0 auto;
      color: ${PAPER.stamp};
      font-size: 7em;
      font-weight: 700;
      text-align: center;
      text-transform: uppercase;
      opacity: 0.25;
      transform: rotate(-24deg) scale(0.9);
    }
  </style>`;
}
