import { html, PAGE_FONTS } from '../text';

export const PAYSLIP_STYLE = html`<style>
  @page {
    size: A4;
    margin: 10mm 12mm;
  }
  body {
    margin: 1mm;
    color: #0c1220;
    font: 9.5pt/1.35 ${PAGE_FONTS};
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    print-color-adjust: exact;
  }
  article {
    box-sizing: border-box;
    display: flex;
    flex-direction: column;
    gap: 3mm;
    min-height: 132mm;
    padding: 6mm;
    border: 0.75pt solid #c8d0d8;
    border-radius: 3mm;
    break-inside: avoid;
  }
  article + article {
    margin-top: 8mm;
  }
  h1,
  h2,
  h3,
  p,
  dl,
  dd {
    margin: 0;
  }
  h1,
  h2 {
    font-size: 14pt;
  }
  h1 {
    color: #1563c7;
  }
  p,
  dt {
    color: #334463;
  }
  header,
  footer,
  dl {
    display: flex;
    justify-content: space-between;
    gap: 6mm;
  }
  header div + div {
    flex: none;
    text-align: right;
  }
  dl {
    padding: 2mm 3mm;
    border-radius: 2mm;
    background: #f4f6f8;
  }
  dt {
    font-size: 8pt;
  }
  dd {
    font-weight: 600;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  td {
    padding: 1mm 3mm;
    border-bottom: 0.5pt solid #e4e8ed;
  }
  td + td {
    text-align: right;
    white-space: nowrap;
  }
  .net td {
    border: 0;
    background: #e8f2fd;
    color: #1563c7;
    font-size: 11.5pt;
    font-weight: 700;
  }
  footer {
    margin-top: auto;
    padding-top: 8mm;
  }
  footer p {
    width: 55mm;
    padding-top: 1mm;
    border-top: 0.5pt solid #334463;
    text-align: center;
  }
</style>`;
