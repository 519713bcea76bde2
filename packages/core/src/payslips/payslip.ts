import { formatMoney, formatQuantity, formatRupees, type Paise } from '../money';
import { countDays, overtimeOf, type PayRow } from '../payroll';
import { amountInWords } from '../printing';
import { html, type Html } from '../text';
import { PAYSLIP_STYLE } from './style';

import type { PayrollLabel, PayrollSource } from './source';

function factsHtml({ figures }: PayRow, { t }: PayrollSource): Html {
  const facts: [PayrollLabel, string | number][] = [
    [`payroll.wages.${figures.paidPer}`, formatRupees(figures.wage)],
    ['payroll.figures.paidDays', formatQuantity(figures.paidDays)],
    ['payroll.figures.unpaidDays', formatQuantity(figures.unpaidDays)],
    ['payroll.days.paidLeave', countDays(figures.days, 'paidLeave')],
    ['payroll.figures.overtimeHours', formatQuantity(overtimeOf(figures.days))],
  ];
  return html`<dl>
    ${facts.map(
      ([label, value]) =>
        html`<div>
          <dt>${t(label)}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;
}

function amountsHtml({ figures, net, paid, due }: PayRow, { t }: PayrollSource): Html {
  const line = (label: PayrollLabel, amount: Paise, style?: 'net'): Html =>
    html`<tr class="${style}">
      <td>${t(label)}</td>
      <td>${formatMoney(amount)}</td>
    </tr>`;
  const lineIfAny = (label: PayrollLabel, amount: Paise): Html | false =>
    amount !== 0 && line(label, amount);

  const lines = [
    line('payroll.figures.earned', figures.earned),
    lineIfAny('payroll.figures.overtimePay', figures.overtimePay),
    lineIfAny('payroll.figures.bonus', figures.bonus),
    lineIfAny('payroll.figures.deduction', -figures.deduction),
    lineIfAny('payroll.figures.recovery', -figures.recovery),
    line('payroll.figures.net', net, 'net'),
    lineIfAny('printing.paper.paid', paid),
    paid > 0 && lineIfAny('printing.paper.due', due),
  ];
  return html`<table>
    ${lines}
  </table>`;
}

function payslipHtml(row: PayRow, source: PayrollSource): Html {
  const { business, monthName, t } = source;
  const { figures } = row;
  return html`<article>
    <header>
      <div>
        <h2>${business.name}</h2>
        <p>${business.address}</p>
      </div>
      <div>
        <h1>${t('payroll.entries.payslip')}</h1>
        <p>${monthName}</p>
        ${figures.paidPer === 'month' && html`<p>${t(`payroll.bases.${figures.basis}`)}</p>`}
      </div>
    </header>
    <div>
      <h3>${figures.name}</h3>
      <p>${figures.job}</p>
    </div>
    ${factsHtml(row, source)} ${amountsHtml(row, source)}
    <div>
      <p>${t('payroll.figures.net')}: ${amountInWords(row.net)}</p>
      <p>${figures.note}</p>
      <p>${t('payroll.noStatutory')}</p>
    </div>
    <footer>
      <p>${t('payroll.employee')}</p>
      <p>${t('printing.paper.signatory')}</p>
    </footer>
  </article>`;
}

/** The finalised rows as payslips, two to an A4 sheet. */
export function payslipsHtml(source: PayrollSource): string {
  const finals = source.rows.filter((row) => row.status !== 'draft');
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${source.t('payroll.entries.payslip')} ${source.monthName}</title>
        ${PAYSLIP_STYLE}
      </head>
      <body>
        ${finals.map((row) => payslipHtml(row, source))}
      </body>
    </html>`.markup;
}
