import { memo, type ReactNode } from 'react';

import { Text } from '@/components';
import { useText } from '@/providers/text';
import {
  type BillLine,
  type Editing,
  expiryWords,
  gstText,
  isExpiredOn,
  isSameRate,
  type LastRate,
  lastRateText,
  rateText,
  withStep,
} from '@bahi/core/documents';
import { dotted } from '@bahi/core/text';

import { LineCard } from './LineCard';
import { ShortStock } from '../ShortStock';

import type { Day } from '@bahi/core/dates';
import type { Percent } from '@bahi/core/money';

interface GoodsLineProps extends Pick<Editing, 'change'> {
  billId: string;
  line: BillLine;
  date: Day;
  /** The rate that is charged, which is zero on a bill with no tax. */
  gstRate: Percent;
  /** Named only when it is not the bill's own. */
  godown: string | undefined;
  lastRate: LastRate | undefined;
  lacksBatch: boolean;
  takesStock: boolean;
  onOpen: (line: BillLine) => unknown;
}

/** A tap on one stepper draws that line again, and none of the others. */
export const GoodsLine = memo(function GoodsLine({
  billId,
  line,
  date,
  gstRate,
  godown,
  lastRate,
  lacksBatch,
  takesStock,
  change,
  onOpen,
}: GoodsLineProps): ReactNode {
  const t = useText();
  const { batch } = line;
  const gst = gstText(t, { ...line, gstRate });
  const remarks = dotted(godown, line.note);

  return (
    <LineCard
      line={line}
      onStep={(step) => change((bill) => withStep(bill, line.key, step))}
      onOpen={() => onOpen(line)}
      footnotes={
        <>
          {remarks !== '' && (
            <Text variant="small" tone="secondary">
              {remarks}
            </Text>
          )}
          {batch && (
            <Text variant="small" tone={isExpiredOn(date, batch) ? 'bad' : 'secondary'}>
              {dotted(batch.code, expiryWords(t, batch, date))}
            </Text>
          )}
          {takesStock && <ShortStock key={line.itemId} billId={billId} line={line} />}
          {lacksBatch && (
            <Text variant="small" tone="bad">
              {t('documents.line.needsBatch')}
            </Text>
          )}
          {lastRate && !isSameRate(lastRate.line, line) && (
            <Text variant="small" tone="warning">
              {lastRateText(t, lastRate)}
            </Text>
          )}
        </>
      }
    >
      <Text variant="small">{rateText(t, line)}</Text>
      {gst !== '' && (
        <Text variant="small" tone="secondary">
          {gst}
        </Text>
      )}
    </LineCard>
  );
});
