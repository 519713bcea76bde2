import { type ReactNode, useState } from 'react';

import { useText } from '@/providers/text';
import {
  type Bill,
  type BillLine,
  type Editing,
  unlistedLine,
  withoutLine,
} from '@bahi/core/documents';
import { partyTypeOf } from '@bahi/core/documents';
import { Problem } from '@bahi/core/problems';
import { DOCUMENT_RULES } from '@bahi/core/records';

import { BOXES, finishTyping, focusBox, focusedLineKey } from '../../focus';
import { type Shortcut, ShortcutButton } from '../ShortcutButton';
import classes from './BillEntry.module.css';
import { DetailsDialog } from './DetailsDialog';
import { DiscountDialog } from './TotalDialogs';

import type { OpenLine } from '../../hooks/useOpenLine';

const DIALOGS = { discount: DiscountDialog, details: DetailsDialog };

interface KeyBarProps extends Editing {
  typedBill: () => Bill;
  onOpen: OpenLine;
}

/** The line that has the focus, or else the last. */
function lineAtHand({ lines, returnable }: Bill): BillLine {
  const key = focusedLineKey();
  const line =
    [...lines, ...(returnable?.left ?? [])].find((each) => each.key === key) ?? lines.at(-1);
  if (!line) throw new Problem('common.noLines');
  return line;
}

/** The entry screen's shortcuts, each also a button. */
export function KeyBar({ bill, change, typedBill, onOpen }: KeyBarProps): ReactNode {
  const t = useText();
  const [dialog, setDialog] = useState<keyof typeof DIALOGS>();
  const OpenDialog = dialog && DIALOGS[dialog];
  const isFree = !bill.returnable;

  function show(name: keyof typeof DIALOGS): void {
    finishTyping();
    setDialog(name);
  }

  function removeLine(): void {
    const { key } = lineAtHand(bill);
    focusBox(BOXES.item);
    change((bill) => withoutLine(bill, key));
  }

  const shortcuts: (Shortcut | false)[] = [
    isFree && { keys: 'F3', label: t('printing.paper.item'), onClick: () => focusBox(BOXES.item) },
    isFree && {
      keys: 'F4',
      label: t(`documents.${partyTypeOf(bill)}`),
      onClick: () => focusBox(BOXES.party),
    },
    { keys: 'F6', label: t('common.date'), onClick: () => focusBox(BOXES.date) },
    isFree && { keys: 'F7', label: t('documents.line.discount'), onClick: () => show('discount') },
    !!DOCUMENT_RULES[bill.kind].posts && {
      keys: 'F8',
      label: t('documents.payment'),
      onClick: () => focusBox(BOXES.payment),
    },
    { keys: 'F9', label: t('common.moreDetails'), onClick: () => show('details') },
    isFree && {
      keys: 'Alt+C',
      label: t('documents.editor.unlisted'),
      onClick: () => onOpen(unlistedLine(typedBill())),
    },
    {
      keys: 'Alt+I',
      label: t('entry.lineDetails'),
      onClick: () => onOpen(lineAtHand(typedBill())),
    },
    isFree && { keys: 'Ctrl+D', label: t('common.remove'), onClick: removeLine },
  ];

  return (
    <>
      {/* A click leaves the focus on its line, so that it does just what the key does. */}
      <div className={classes.keys} onMouseDown={(event) => event.preventDefault()}>
        {shortcuts.map(
          (shortcut) =>
            shortcut && (
              <ShortcutButton
                key={shortcut.keys}
                className={classes.key}
                variant="subtle"
                tone="neutral"
                size="compact-sm"
                fz="xs"
                fw={500}
                px={6}
                {...shortcut}
              />
            ),
        )}
      </div>
      {OpenDialog && (
        <OpenDialog bill={bill} change={change} onClose={() => setDialog(undefined)} />
      )}
    </>
  );
}
