import { type ReactNode, useMemo } from 'react';
import { IoCreateOutline } from 'react-icons/io5';
import { useLocation, useNavigate } from 'react-router';

import { confirm, Notice, Page } from '@/components';
import { useText } from '@/providers/text';
import { formatDay } from '@bahi/core/dates';
import { liveFigures, startAgainQuestion } from '@bahi/core/documents';

import { moveFocus } from '../../focus';
import { type Entry, useEditing } from '../../hooks/useEntry';
import { useSaving } from '../../hooks/useSaving';
import { NewBillMenu } from '../NewBillMenu';
import { ShortcutButton } from '../ShortcutButton';
import classes from './BillEntry.module.css';
import { BillHead } from './BillHead';
import { KeyBar } from './KeyBar';
import { LineDialog } from './LineDialog';
import { Lines } from './Lines';
import { SavePanel } from './SavePanel';
import { useOpenLine } from '../../hooks/useOpenLine';

/** The one entry screen for all ten kinds of document. Leaving it loses nothing. */
export function BillEntry({ entry }: { entry: Entry }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const { search } = useLocation();
  const { typedBill, ...editing } = useEditing(entry);
  const { bill } = editing;
  const figures = useMemo(() => liveFigures(bill), [bill]);
  const saving = useSaving(entry, bill, typedBill);
  const { opened, open, close } = useOpenLine();

  async function startAgain(): Promise<void> {
    if (!(await confirm(startAgainQuestion(t)))) return;
    entry.keeper.drop();
    await navigate({ search }, { replace: true });
  }

  const kind = t(`common.kinds.${bill.kind}`);
  const original = bill.returnable && bill.original;
  const against =
    original &&
    t('documents.editor.against', { number: original.number, date: formatDay(original.date) });
  const actions = (
    <>
      {(entry.resumed || bill !== entry.bill) && (
        <ShortcutButton
          keys="Alt+X"
          variant="subtle"
          label={t('documents.editor.startAgain')}
          onClick={startAgain}
        />
      )}
      <NewBillMenu variant="default" />
    </>
  );

  return (
    <Page title={`${kind} ${entry.number}`} subtitle={against} back="/bills" actions={actions}>
      {entry.resumed && (
        <Notice
          tone="warning"
          icon={IoCreateOutline}
          message={t('documents.editor.unfinished', { name: entry.bill.party?.name ?? kind })}
        />
      )}
      <div className={classes.entry} onKeyDownCapture={moveFocus}>
        <BillHead {...editing} />
        <Lines {...editing} priced={figures.totals?.lines} onOpen={open} />
        <SavePanel {...editing} {...saving} figures={figures} isIssued={entry.number !== ''} />
        <KeyBar {...editing} typedBill={typedBill} onOpen={open} />
      </div>
      {opened && <LineDialog {...editing} {...opened} onClose={close} />}
    </Page>
  );
}
