import { printable } from './page';
import { html } from '../../text';

import type { PageSize, Printable } from '../paper';

/** A picture fitted onto one page, since the print dialog takes only PDFs. */
export function imageHtml(title: string, dataUri: string, page: PageSize): Printable {
  const style = html`<style>
    img {
      width: 100%;
      height: ${page.height - 4}pt;
      padding: 5%;
      object-position: top;
    }
  </style>`;
  return printable({ title, page, style, body: html`<img src="${dataUri}" alt="${title}" />` });
}
