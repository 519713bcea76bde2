import { type Html, html, PAGE_FONTS } from '../../text';
import { type Modules, modulesAcross, modulesPath } from '../codes';
import { PAPER } from '../templates';
import { LINE_HEIGHT } from './measure';

import type { PageSize, Printable } from '../paper';

interface PageParts {
  title: string;
  language?: string;
  page: PageSize;
  /** A whole style element. */
  style: Html;
  body: Html;
}

/** The body is as wide as the page, because iOS scales whatever it prints to fit that width. */
export function printable({ title, language = 'en', page, style, body }: PageParts): Printable {
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: ${page.width}pt ${page.height}pt;
            margin: 0;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            width: ${page.width}pt;
            color: ${PAPER.ink};
            font-family: ${PAGE_FONTS};
            font-variant-numeric: tabular-nums;
            line-height: ${LINE_HEIGHT};
            overflow-wrap: anywhere;
            -webkit-text-size-adjust: none;
            -webkit-print-color-adjust: exact;
            print-color-adjust: exact;
          }
          img,
          svg {
            display: block;
            object-fit: contain;
          }
          .page + .page {
            break-before: page;
          }
        </style>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: markup, page };
}

/** A QR code or barcode that stretches to whatever size the style gives it. */
export function modulesSvg(modules: Modules): Html {
  const box = `0 0 ${modulesAcross(modules)} ${modules.length}`;
  return html`<svg viewBox="${box}" preserveAspectRatio="none">
    <path d="${modulesPath(modules)}" />
  </svg>`;
}
