import { IoOptionsOutline } from 'react-icons/io5';

import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  type BillLine,
  type Editing,
  lineAmount,
  withoutLine,
  withReturnLine,
  withReturnStep,
} from '@bahi/core/documents';
import { findItemByBarcode, stockLabel } from '@bahi/core/items';
import { formatMoney, formatPercent } from '@bahi/core/money';
import { Problem } from '@bahi/core/problems';
import { baseQuantity } from '@bahi/core/records';
import { dotted } from '@bahi/core/text';
import { unitLabel } from '@bahi/i18n';

import { FigureBox, NameCell, Remark, RowButton } from './LineParts';
import classes from './Lines.module.css';
import { takeInTyping } from '../../focus';
import { useScanner } from '../../hooks/useScanner';

import type { OpenLine } from '../../hooks/useOpenLine';
import type { ReactNode } from 'react';

/** What is left of the original bill, with a box on each line for how much comes back. */
export function ReturnRows({ bill, change, onOpen }: Editing & { onOpen: OpenLine }): ReactNode {
  const t = useText();
  const books = useBooks();
  const linesLeft = bill.returnable?.left ?? [];
  const comingBack = (left: BillLine): BillLine =>
    bill.lines.find(({ key }) => key === left.key) ?? { ...left, qty: 0 };

  useScanner(async (code) => {
    takeInTyping();
    const item = await findItemByBarcode(books, code);
    const left = linesLeft.find(
      (line) => line.itemId === item?.id && baseQuantity(comingBack(line)) < baseQuantity(line),
    );
    if (!left) throw new Problem('documents.tooManyBack');
    change((bill) => withReturnStep(bill, left, 1));
  });

  return linesLeft.map((left, index) => {
    const line = comingBack(left);
    const quantity = stockLabel(t, left, left.qty);
    return (
      <tr key={left.key} data-line={left.key}>
        <NameCell name={left.name}>
          <Remark>
            {dotted(t('documents.editor.canReturn', { quantity }), left.batch?.code, line.note)}
          </Remark>
        </NameCell>
        <td>
          <FigureBox
            autoFocus={index === 0}
            line={line}
            name="qty"
            label={t('common.quantity')}
            rules={{ atMost: baseQuantity(left) }}
            onEntered={(entered) => change((bill) => withReturnLine(bill, entered))}
            onNothing={() => change((bill) => withoutLine(bill, left.key))}
          />
        </td>
        <td className={classes.unit}>{unitLabel(t, line.unit)}</td>
        <td>{formatMoney(line.rate)}</td>
        <td>{line.discount > 0 && formatPercent(line.discount)}</td>
        <td>
          <strong>{line.qty > 0 && formatMoney(lineAmount(line))}</strong>
        </td>
        <td>
          <RowButton
            icon={IoOptionsOutline}
            label={t('entry.lineDetails')}
            onClick={() => onOpen(line.qty > 0 ? line : left)}
          />
        </td>
      </tr>
    );
  });
}
