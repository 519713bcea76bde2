import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, DateInput, Divider, FigureRow, Row, Tappable, Text } from '@/components';
import { useText } from '@/providers/text';
import { layout, space, TOUCH_SIZE } from '@/theme';
import {
  type BillTotals,
  type Editing,
  figureRows,
  hasDueDate,
  partPaymentRows,
  subtotalRows,
  type TotalRow,
} from '@bahi/core/documents';
import { formatMoney, type Paise } from '@bahi/core/money';

import { DiscountSheet, PrintedTotalSheet } from './TotalSheets';

function Figures({ rows }: { rows: TotalRow[] }): ReactNode {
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
        {totals && <Figures rows={subtotalRows(t, bill, totals)} />}
        {!bill.returnable && (
          <SettableRow
            label={t('documents.totals.discount')}
            amount={-bill.billDiscount}
            onPress={() => setSheet('discount')}
          />
        )}
        {totals && (
          <>
            {bill.billDiscount > 0 && !bill.returnable && <Divider />}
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
      {hasDueDate(bill) && (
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
