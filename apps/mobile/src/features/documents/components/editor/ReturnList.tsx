import { Section, Text } from '@/components';
import { useText } from '@/providers/text';
import {
  type BillLine,
  fullyReturned,
  rateText,
  withAllReturned,
  withReturnLine,
  withReturnStep,
} from '@bahi/core/documents';
import { stockLabel } from '@bahi/core/items';
import { baseQuantity } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';

import { LineCard } from './LineCard';
import { LineList, type LinesProps } from './LineList';
import { ReturnLineSheet } from './ReturnLineSheet';
import { useOpenLine } from '../../hooks/useOpenLine';

import type { ReactElement, ReactNode } from 'react';

/** What is left of the original bill, with a stepper on each line for how much comes back. */
export function ReturnList({ bill, change, above, below }: LinesProps): ReactNode {
  const t = useText();
  const { opened, open, close } = useOpenLine();
  const linesLeft = bill.returnable?.left ?? [];
  const full = fullyReturned(bill);
  const leftOfOpened = linesLeft.find(({ key }) => key === opened?.line.key);

  function renderLine(left: BillLine): ReactElement {
    const line = bill.lines.find(({ key }) => key === left.key);
    return (
      <LineCard
        line={line ?? { ...left, qty: 0 }}
        isFull={full.has(left.key)}
        onStep={(step) => change((bill) => withReturnStep(bill, left, step))}
        onOpen={() => open(line ?? left)}
      >
        <Text variant="small">{dotted(rateText(t, left), left.batch?.code, left.note)}</Text>
        <Text variant="small" tone="secondary">
          {t('documents.editor.canReturn', { quantity: stockLabel(t, left, left.qty) })}
        </Text>
      </LineCard>
    );
  }

  const returnAll = {
    label: t('documents.editor.returnAll'),
    onPress: () => change(withAllReturned),
  };
  return (
    <>
      <LineList
        lines={linesLeft}
        renderLine={renderLine}
        above={
          <>
            {above}
            <Section
              title={t('common.tabs.items')}
              action={full.size === linesLeft.length ? undefined : returnAll}
            />
          </>
        }
        below={below}
      />
      {opened && (
        <ReturnLineSheet
          {...opened}
          atMost={leftOfOpened && baseQuantity(leftOfOpened)}
          onDone={(line) => change((bill) => withReturnLine(bill, line))}
          onClose={close}
        />
      )}
    </>
  );
}
