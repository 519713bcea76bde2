import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Button, Column, confirm, Notice, Screen, showToast, useLeaveGuard } from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  type Keeper,
  liveFigures,
  type OpenedBill,
  saveDraft,
  startAgainQuestion,
} from '@bahi/core/documents';

import { DateChip } from './DateChip';
import { DetailsRow } from './DetailsRow';
import { GoodsList } from './GoodsList';
import { OtherBillField } from './OtherBillField';
import { PartyBlock } from './PartyBlock';
import { ReturnList } from './ReturnList';
import { SaveBar } from './SaveBar';
import { TotalsCard } from './TotalsCard';
import { useEditedBill } from '../../hooks/useEditedBill';
import { useIssue } from '../../hooks/useIssue';

interface BillEditorProps {
  opened: OpenedBill;
  keeper: Keeper;
  onStartAgain: () => void;
}

/** The one editor for all ten kinds of document. */
export function BillEditor({ opened, keeper, onStartAgain }: BillEditorProps): ReactNode {
  const t = useText();
  const editing = useEditedBill(opened.bill, keeper);
  const { bill } = editing;
  const figures = useMemo(() => liveFigures(bill), [bill]);
  const isIssued = opened.number !== '';
  const issue = useIssue({ isEdit: isIssued });
  const keepAsDraft = useBooksAction(saveDraft);
  const markSaved = useLeaveGuard(opened.resumed || bill !== opened.bill, keeper.drop);

  function finish(): void {
    keeper.drop();
    markSaved();
  }

  async function save(): Promise<void> {
    if (!(await issue(bill))) return;
    finish();
    // The preview of a saved document may already be open underneath.
    if (bill.openedFrom === undefined) router.replace(`/document/${bill.id}`);
    else router.dismissTo(`/document/${bill.id}`);
  }

  async function saveAsDraft(): Promise<void> {
    await keepAsDraft(bill);
    finish();
    showToast(t('common.saved'));
    goBack();
  }

  async function startAgain(): Promise<void> {
    if (!(await confirm(startAgainQuestion(t)))) return;
    keeper.drop();
    onStartAgain();
  }

  const above = (
    <>
      {opened.resumed && (
        <Notice tone="warning" message={t('documents.editor.resumed')} onPress={startAgain} />
      )}
      {!bill.returnable && <PartyBlock {...editing} />}
      <OtherBillField {...editing} />
    </>
  );
  const below = bill.lines.length > 0 && (
    <Column>
      <TotalsCard {...editing} totals={figures.totals} />
      <DetailsRow {...editing} />
      {!isIssued && (
        <Button variant="plain" label={t('documents.editor.saveDraft')} onPress={saveAsDraft} />
      )}
    </Column>
  );
  const Lines = bill.returnable ? ReturnList : GoodsList;

  return (
    <Screen
      title={t(`common.kinds.${bill.kind}`)}
      subtitle={opened.number}
      exit="close"
      actions={<DateChip {...editing} />}
      scroll={false}
      footer={<SaveBar {...editing} figures={figures} onSave={save} />}
    >
      <Lines {...editing} priced={figures.totals?.lines} above={above} below={below} />
    </Screen>
  );
}
