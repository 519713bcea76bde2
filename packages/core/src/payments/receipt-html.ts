import { dotted, formatPhone, html, type Html, PAGE_FONTS } from '../text';

import type { PaymentReceipt, ReceiptLine } from './receipt';

const STYLE = html`<style>
  @page {
    size: A4;
    margin: 8mm 0;
  }
  body {
    margin: 10mm 18mm;
    font: 11pt/1.5 ${PAGE_FONTS};
    color: #0c1220;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid #1563c7;
  }
  h1,
  p {
    margin: 0;
  }
  h1 {
    font-size: 18pt;
  }
  h2 {
    margin: 18pt 0 0;
    font-size: 12pt;
    color: #1563c7;
  }
  .amount {
    margin-bottom: 8pt;
    font-size: 26pt;
    font-weight: 700;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  td,
  th {
    padding: 6pt 0;
    border-bottom: 0.5pt solid #c8d0d8;
    vertical-align: top;
  }
  td {
    width: 50%;
    color: #334463;
  }
  th {
    text-align: right;
  }
</style>`;

function linesAsRows(lines: ReceiptLine[]): Html[] {
  return lines.map(
    ({ label, value }) =>
      html`<tr>
        <td>${label}</td>
        <th>${value}</th>
      </tr>`,
  );
}

/** A whole page for the PDF maker. Its margins are the body's, since iOS ignores the page's. */
export function paymentReceiptHtml(receipt: PaymentReceipt): string {
  const { shop, title, amount, facts, billsTitle, bills } = receipt;
  const contact = dotted(
    shop.address,
    formatPhone(shop.phone),
    shop.gstin && `GSTIN ${shop.gstin}`,
  );
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <h1>${shop.name}</h1>
          <p>${contact}</p>
        </header>
        <h2>${title}</h2>
        <p class="amount">${amount}</p>
        <table>
          ${linesAsRows(facts)}
        </table>
        ${bills.length > 0 && html`<h2>${billsTitle}</h2>`}
        <table>
          ${linesAsRows(bills)}
        </table>
      </body>
    </html>`;
  return page.markup;
}
