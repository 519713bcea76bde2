import { memo, type ReactNode } from 'react';
import { IoClose, IoOptionsOutline } from 'react-icons/io5';

import { useText } from '@/providers/text';
import {
  type BillLine,
  type Editing,
  expiryWords,
  gstText,
  inUnit,
  isExpiredOn,
  isSameRate,
  lastRateText,
  lineAmount,
  withChangedLine,
  withoutLine,
} from '@bahi/core/documents';
import { stockLabel, unitsOf } from '@bahi/core/items';
import { formatMoney, type Percent } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';
import { unitLabel } from '@bahi/i18n';

import { FigureBox, NameCell, Remark, RowButton } from './LineParts';
import classes from './Lines.module.css';
import { quantityBox } from '../../focus';
import { type ItemFacts, useStockBehind } from '../../hooks/useEntryQueries';

import type { OpenLine } from '../../hooks/useOpenLine';
import type { Day } from '@bahi/core/dates';

function ShortStock({ billId, line }: { billId: string; line: BillLine }): ReactNode {
  const t = useText();
  const stock = useStockBehind(billId, line);
  if (stock === null || line.qty <= stock) return null;
  return (
    <Remark tone="warning">
      {t('counter.picker.inStock', { stock: stockLabel(t, line, stock) })}
    </Remark>
  );
}

interface GoodsRowProps extends Pick<Editing, 'change'> {
  billId: string;
  takesStock: boolean;
  line: BillLine;
  date: Day;
  /** The rate that is charged, which is zero on a bill with no tax. */
  gstRate: Percent;
  godown: string | undefined;
  facts: ItemFacts | undefined;
  onOpen: OpenLine;
}

/** A change to one line draws that row again, and none of the others. */
export const GoodsRow = memo(function GoodsRow({
  billId,
  takesStock,
  line,
  date,
  gstRate,
  godown,
  facts,
  change,
  onOpen,
}: GoodsRowProps): ReactNode {
  const t = useText();
  const { key, batch, ratePer } = line;
  const { item, lastRate, lacksBatch } = facts ?? {};
  const enter = (entered: BillLine): void => change((bill) => withChangedLine(bill, key, entered));

  return (
    <tr data-line={key}>
      <NameCell name={line.name}>
        <Remark>
          {dotted(
            ratePer && t('documents.line.ratePer', { unit: unitLabel(t, ratePer.unit) }),
            gstText(t, { ...line, gstRate }),
            godown,
            line.note,
          )}
        </Remark>
        {batch && (
          <Remark tone={isExpiredOn(date, batch) ? 'bad' : undefined}>
            {dotted(batch.code, expiryWords(t, batch, date))}
          </Remark>
        )}
        {takesStock && <ShortStock billId={billId} line={line} />}
        {!batch && lacksBatch && <Remark tone="bad">{t('documents.line.needsBatch')}</Remark>}
        {lastRate && !isSameRate(lastRate.line, line) && (
          <Remark tone="warning">{lastRateText(t, lastRate)}</Remark>
        )}
      </NameCell>
      <td>
        <FigureBox
          id={quantityBox(key)}
          line={line}
          name="qty"
          label={t('common.quantity')}
          onEntered={enter}
        />
      </td>
      <td className={classes.unit}>
        {item?.altUnit ? (
          <select
            data-stop
            className={classes.box}
            aria-label={`${t('items.fields.unit')}: ${line.name}`}
            value={line.unit}
            onChange={({ target }) => enter(inUnit(line, item, target.value))}
          >
            {unitsOf(item).map(({ unit }) => (
              <option key={unit} value={unit}>
                {unitLabel(t, unit)}
              </option>
            ))}
          </select>
        ) : (
          unitLabel(t, line.unit, line.qty)
        )}
      </td>
      <td>
        <FigureBox line={line} name="rate" label={t('documents.line.rate')} onEntered={enter} />
      </td>
      <td>
        <FigureBox
          line={line}
          name="discount"
          label={t('documents.line.discount')}
          onEntered={enter}
        />
      </td>
      <td>
        <strong>{formatMoney(lineAmount(line))}</strong>
      </td>
      <td>
        <RowButton
          icon={IoOptionsOutline}
          label={t('entry.lineDetails')}
          onClick={() => onOpen(line)}
        />
        <RowButton
          icon={IoClose}
          label={t('common.remove')}
          onClick={() => change((bill) => withoutLine(bill, key))}
        />
      </td>
    </tr>
  );
});
