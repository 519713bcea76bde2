import { type ReactElement, type ReactNode, useState } from 'react';

import { Section } from '@/components';
import { useText } from '@/providers/text';
import {
  type BillLine,
  takesFromStock,
  taxSplitOf,
  withChangedLine,
  withoutLine,
} from '@bahi/core/documents';
import { dotted } from '@bahi/core/text';

import { AddItems } from './AddItems';
import { GoodsLine } from './GoodsLine';
import { LineList, type LinesProps } from './LineList';
import { LineSheet } from './LineSheet';
import {
  useGodownOptions,
  useItemIdsLackingBatch,
  useLastRates,
} from '../../hooks/useEditorQueries';
import { useOpenLine } from '../../hooks/useOpenLine';

/** Past this many lines the button at the end is out of sight, so the heading gets one too. */
const LONG_BILL = 3;

export function GoodsList({ bill, change, priced, above, below }: LinesProps): ReactNode {
  const t = useText();
  const lastRates = useLastRates(bill, bill.lines);
  const lackingBatch = useItemIdsLackingBatch(bill);
  const godowns = useGodownOptions();
  const { opened, open, close } = useOpenLine();
  const [picking, setPicking] = useState(false);
  const isTaxed = taxSplitOf(bill) !== 'none';
  const count = bill.lines.length;

  function godownName(id: string | null): string | undefined {
    return godowns.find(({ value }) => value === id)?.label;
  }

  function renderLine(line: BillLine, index: number): ReactElement {
    return (
      <GoodsLine
        billId={bill.id}
        line={line}
        date={bill.date}
        gstRate={isTaxed ? (priced?.[index] ?? line).gstRate : 0}
        godown={line.godownId === bill.godownId ? undefined : godownName(line.godownId)}
        lastRate={lastRates?.get(line.itemId ?? '')}
        lacksBatch={!line.batch && lackingBatch.includes(line.itemId ?? '')}
        takesStock={takesFromStock(bill)}
        change={change}
        onOpen={open}
      />
    );
  }

  const heading = count > 0 ? t('documents.editor.lines', { count }) : t('common.tabs.items');
  const addItem = { label: t('items.add'), onPress: () => setPicking(true) };
  return (
    <>
      <LineList
        lines={bill.lines}
        renderLine={renderLine}
        above={
          <>
            {above}
            <Section
              title={dotted(heading, godownName(bill.godownId))}
              action={count > LONG_BILL ? addItem : undefined}
            />
          </>
        }
        below={
          <>
            <AddItems bill={bill} change={change} picking={picking} onPicking={setPicking} />
            {below}
          </>
        }
      />
      {opened && (
        <LineSheet
          {...opened}
          bill={bill}
          onDone={(line) => change((bill) => withChangedLine(bill, opened.line.key, line))}
          onRemove={() => change((bill) => withoutLine(bill, opened.line.key))}
          onClose={close}
        />
      )}
    </>
  );
}
