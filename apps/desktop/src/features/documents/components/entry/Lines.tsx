import { IoReturnDownBackOutline } from 'react-icons/io5';

import { Notice } from '@/components';
import { useText } from '@/providers/text';
import {
  type BillLine,
  type Editing,
  takesFromStock,
  taxSplitOf,
  withAllReturned,
} from '@bahi/core/documents';
import { DOCUMENT_RULES } from '@bahi/core/records';

import { useGodownOptions, useItemFacts } from '../../hooks/useEntryQueries';
import { ShortcutButton } from '../ShortcutButton';
import { AddItem } from './AddItem';
import { GoodsRow } from './GoodsRow';
import classes from './Lines.module.css';
import { ReturnRows } from './ReturnRows';

import type { OpenLine } from '../../hooks/useOpenLine';
import type { ReactNode } from 'react';

interface LinesProps extends Editing {
  /** The same lines with their figures, while the bill can be priced. */
  priced: BillLine[] | undefined;
  onOpen: OpenLine;
}

function GoodsRows({ bill, change, priced, onOpen }: LinesProps): ReactNode {
  const facts = useItemFacts(bill);
  const godowns = useGodownOptions();
  const isTaxed = taxSplitOf(bill) !== 'none';

  return bill.lines.map((line, index) => (
    <GoodsRow
      key={line.key}
      billId={bill.id}
      takesStock={takesFromStock(bill)}
      line={line}
      date={bill.date}
      gstRate={isTaxed ? (priced?.[index] ?? line).gstRate : 0}
      godown={godowns.find(({ value }) => value === line.godownId)?.label}
      facts={facts[line.itemId ?? '']}
      change={change}
      onOpen={onOpen}
    />
  ));
}

export function Lines(props: LinesProps): ReactNode {
  const t = useText();
  const { bill, change, onOpen } = props;
  const count = bill.lines.length;
  const isLooseReturn = DOCUMENT_RULES[bill.kind].isReturn && !bill.returnable;

  return (
    <div className={classes.lines}>
      <table aria-label={t('common.tabs.items')}>
        <thead>
          <tr>
            <th>{count > 0 ? t('documents.editor.lines', { count }) : t('common.tabs.items')}</th>
            <th style={{ width: 76 }}>{t('common.quantity')}</th>
            <th style={{ width: 92 }} className={classes.unit}>
              {t('items.fields.unit')}
            </th>
            <th style={{ width: 92 }}>{t('documents.line.rate')}</th>
            <th style={{ width: 84 }}>{t('documents.line.discount')} %</th>
            <th style={{ width: 104 }}>{t('common.amount')}</th>
            <th style={{ width: 64 }} aria-label={t('common.more')} />
          </tr>
        </thead>
        <tbody>
          {bill.returnable ? (
            <ReturnRows bill={bill} change={change} onOpen={onOpen} />
          ) : (
            <GoodsRows {...props} />
          )}
        </tbody>
      </table>
      <div className={classes.foot}>
        {bill.returnable ? (
          <ShortcutButton
            keys="Alt+A"
            variant="light"
            w="fit-content"
            icon={IoReturnDownBackOutline}
            label={t('documents.editor.returnAll')}
            onClick={() => change(withAllReturned)}
          />
        ) : (
          <AddItem bill={bill} change={change} onOpen={onOpen} />
        )}
        {isLooseReturn && count === 0 && <Notice message={t('documents.editor.returnHint')} />}
      </div>
    </div>
  );
}
