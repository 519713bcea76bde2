import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, DateInput, Divider, FigureRow, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import {
  type Bill,
  type BillTotals,
  isPayable,
  paidInFullBy,
  taxSplitOf,
} from '@bahi/core/documents';
import { stateTaxName } from '@bahi/core/gst';
import { formatMoney, type Paise } from '@bahi/core/money';

import { DiscountSheet, PrintedTotalSheet } from './TotalSheets';
import { paidNowLabel } from '../../wording';

import type { Editing } from '../../hooks/useEditedBill';
import type { Translate } from '@bahi/i18n';

function figureRows(t: Translate, bill: Bill, totals: BillTotals): [string, Paise][] {
  const split = taxSplitOf(bill);
  const rows: [string, Paise][] = [];
  if (bill.returnable && totals.billDiscount > 0) {
    rows.push([t('documents.totals.discount'), -totals.billDiscount]);
  }
  rows.push([
    t(split === 'none' ? 'common.amount' : 'documents.totals.taxable'),
    totals.taxableTotal,
  ]);
  if (split === 'intraState') {
    rows.push(['CGST', totals.cgst], [stateTaxName(bill.placeOfSupply), totals.sgst]);
  }
  if (split === 'interState') rows.push(['IGST', totals.igst]);
  if (totals.roundOff !== 0) rows.push([t('documents.totals.roundOff'), totals.roundOff]);
  return rows;
}

/** Nothing when the bill is paid in full or not at all, which the bar below already says. */
function partPaymentRows(t: Translate, bill: Bill, totals: BillTotals): [string, Paise][] {
  if (totals.paid === 0 || totals.paid === totals.grandTotal) return [];
  return [
    [paidNowLabel(t, bill), totals.paid],
    totals.advance > 0
      ? [t('documents.totals.advance'), totals.advance]
      : [t('documents.money.adjust'), totals.unpaid],
  ];
}

function Figures({ rows }: { rows: [string, Paise][] }): ReactNode {
  return rows.map(([label, amount]) => (
    <FigureRow key={label} label={label} value={formatMoney(amount)} />
  ));
}

interface SettableRowProps {
  label: string;
  amount: Paise | undefined;
  onPress: () => void;
}

function SettableRow({ label, amount, onPress }: SettableRowProps): ReactNode {
  const t = useText();
  const value = amount ? formatMoney(amount) : t('common.add');
  return (
    <Tappable aria-label={label} aria-valuetext={value} onPress={onPress} style={styles.settable}>
      <Row>
        <Text variant="small" tone="secondary" style={layout.fill}>
          {label}
        </Text>
        <Text variant="smallStrong" tone="brand">
          {value}
        </Text>
      </Row>
    </Tappable>
  );
}

export function TotalsCard({
  totals,
  ...editing
}: Editing & { totals: BillTotals | undefined }): ReactNode {
  const t = useText();
  const { bill, change } = editing;
  const [sheet, setSheet] = useState<'discount' | 'printedTotal' | null>(null);

  return (
    <>
      <Card style={styles.card}>
        {!bill.returnable && (
          <SettableRow
            label={t('documents.totals.discount')}
            amount={-bill.billDiscount}
            onPress={() => setSheet('discount')}
          />
        )}
        {totals && (
          <>
            <Figures rows={figureRows(t, bill, totals)} />
            <Divider />
            <FigureRow strong label={t('common.total')} value={formatMoney(totals.grandTotal)} />
            <Figures rows={partPaymentRows(t, bill, totals)} />
          </>
        )}
        {bill.kind === 'purchaseBill' && (
          <SettableRow
            label={t('documents.totals.printedTotal')}
            amount={bill.printedTotal}
            onPress={() => setSheet('printedTotal')}
          />
        )}
      </Card>
      {isPayable(bill) && !paidInFullBy(bill) && (
        <DateInput
          label={t('documents.dueDate')}
          value={bill.dueDate}
          onChange={(dueDate) => change((bill) => ({ ...bill, dueDate }))}
          onClear={() => change((bill) => ({ ...bill, dueDate: undefined }))}
        />
      )}
      {sheet === 'discount' && <DiscountSheet {...editing} onClose={() => setSheet(null)} />}
      {sheet === 'printedTotal' && (
        <PrintedTotalSheet {...editing} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  settable: { minHeight: TOUCH_SIZE, justifyContent: 'center', marginVertical: -space.sm },
});
