import { Divider, Group, Paper, Space, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { Failure, FigureRow } from '@/components';
import { useText } from '@/providers/text';
import {
  type Bill,
  type BillTotals,
  type Editing,
  figureRows,
  hasPlaceOfSupply,
  type LiveFigures,
  partPaymentRows,
  subtotalRows,
  type TotalRow,
} from '@bahi/core/documents';
import { formatMoney } from '@bahi/core/money';
import { DOCUMENT_RULES } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';
import { stateLabel } from '@bahi/i18n';

import { ShortcutButton } from '../ShortcutButton';
import classes from './BillEntry.module.css';
import { PayChoices } from './PayChoices';
import { PrintedTotalDialog } from './TotalDialogs';
import { finishTyping } from '../../focus';

import type { Saving } from '../../hooks/useSaving';

function Figures({ rows }: { rows: TotalRow[] }): ReactNode {
  return rows.map(([label, amount]) => (
    <FigureRow key={label} label={label} value={formatMoney(amount)} />
  ));
}

function Totals({ bill, totals }: { bill: Bill; totals: BillTotals }): ReactNode {
  const t = useText();
  return (
    <>
      <Figures rows={subtotalRows(t, bill, totals)} />
      {!bill.returnable && bill.billDiscount > 0 && (
        <Figures rows={[[t('documents.totals.discount'), -bill.billDiscount]]} />
      )}
      <Figures rows={figureRows(t, bill, totals)} />
      <Divider color="var(--divider)" />
      <Group
        role="group"
        aria-label={t('common.total')}
        justify="space-between"
        align="baseline"
        gap={0}
      >
        <Text span fw={600}>
          {t('common.total')}
        </Text>
        <Text fz={28} fw={700} lh={1.2} aria-live="polite">
          {formatMoney(totals.grandTotal)}
        </Text>
      </Group>
      <Figures rows={partPaymentRows(t, bill, totals)} />
    </>
  );
}

function PrintedTotal(editing: Editing): ReactNode {
  const t = useText();
  const [asking, setAsking] = useState(false);

  function ask(): void {
    finishTyping();
    setAsking(true);
  }

  return (
    <>
      <ShortcutButton
        keys="Alt+T"
        variant="default"
        justify="space-between"
        fw={500}
        label={t('documents.totals.printedTotal')}
        onClick={ask}
      />
      {asking && <PrintedTotalDialog {...editing} onClose={() => setAsking(false)} />}
    </>
  );
}

interface SavePanelProps extends Editing, Saving {
  figures: LiveFigures;
  isIssued: boolean;
}

export function SavePanel({
  bill,
  change,
  figures: { totals, problem },
  isIssued,
  refusal,
  onSave,
}: SavePanelProps): ReactNode {
  const t = useText();
  const place =
    hasPlaceOfSupply(bill) &&
    `${t('documents.details.placeOfSupply')}: ${stateLabel(t, bill.placeOfSupply)}`;

  return (
    <Paper withBorder radius="lg" p="md" className={classes.save}>
      {totals && <Totals bill={bill} totals={totals} />}
      <Text size="xs" c="dimmed" lineClamp={3}>
        {dotted(place, bill.deliveryAddress, bill.vehicleNumber, bill.ewayBillNumber, bill.notes)}
      </Text>
      {bill.kind === 'purchaseBill' && <PrintedTotal bill={bill} change={change} />}
      <Space flex={1} />
      {DOCUMENT_RULES[bill.kind].posts && totals && (
        <PayChoices bill={bill} change={change} total={totals.grandTotal} />
      )}
      <Failure error={problem ?? refusal} />
      <ShortcutButton
        data-stop
        keys="Ctrl+S"
        h={44}
        justify="space-between"
        label={t('common.save')}
        onClick={() => onSave('issue')}
      />
      <ShortcutButton
        keys="Ctrl+P"
        variant="light"
        justify="space-between"
        label={t('entry.saveAndPrint')}
        onClick={() => onSave('print')}
      />
      {!isIssued && (
        <ShortcutButton
          keys="Alt+S"
          variant="subtle"
          justify="space-between"
          label={t('documents.editor.saveDraft')}
          onClick={() => onSave('draft')}
        />
      )}
    </Paper>
  );
}
