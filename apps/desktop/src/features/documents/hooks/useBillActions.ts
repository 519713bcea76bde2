import {
  IoCashOutline,
  IoCloseCircleOutline,
  IoCopyOutline,
  IoCreateOutline,
  IoReturnDownBackOutline,
  IoSwapHorizontal,
  IoTimeOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { confirm, showToast } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  actionLabel,
  cancelDocument,
  cancelQuestion,
  deleteDocument,
  deleteQuestion,
  type DocumentAction,
  isReadyToIssue,
  startConversion,
} from '@bahi/core/documents';

import { billLink, entryLink } from '../links';
import { useIssue } from './useIssue';

import type { BillInView } from './useBills';
import type { Shortcut } from '../components/ShortcutButton';

/** What this person can do with a bill, but for repeating it, which is set up on the phone. */
export function useBillActions(
  { document, standing }: BillInView,
  onPay: () => void,
): (Shortcut & { name: DocumentAction })[] {
  const t = useText();
  const books = useBooks();
  const navigate = useNavigate();
  const issue = useIssue();
  const cancel = useBooksAction(cancelDocument);
  const remove = useBooksAction(deleteDocument);
  const { id } = document;

  /** One key, unless the new bill needs to know how it is paid or which batch it is. */
  async function convert(): Promise<void> {
    const bill = await startConversion(books, id);
    if (!(await isReadyToIssue(books, bill))) return navigate(entryLink({ convertId: id }));
    const issued = await issue(bill);
    if (issued) await navigate(billLink(issued));
  }

  async function askToCancel(): Promise<void> {
    if (await confirm(await cancelQuestion(books, t, document))) await cancel(id);
  }

  async function askToDelete(): Promise<void> {
    if (!(await confirm(await deleteQuestion(books, t, document)))) return;
    await remove(id);
    showToast(t('common.deleted'));
    await navigate('/bills', { replace: true });
  }

  const actions: Record<Exclude<DocumentAction, 'repeat'>, Omit<Shortcut, 'label'>> = {
    pay: { keys: 'Alt+M', icon: IoCashOutline, onClick: onPay },
    convert: { keys: 'Alt+C', icon: IoSwapHorizontal, onClick: convert },
    edit: { keys: 'Alt+E', icon: IoCreateOutline, onClick: () => navigate(entryLink({ id })) },
    return: {
      keys: 'Alt+R',
      icon: IoReturnDownBackOutline,
      onClick: () => navigate(entryLink({ returnId: id })),
    },
    duplicate: {
      keys: 'Alt+K',
      icon: IoCopyOutline,
      onClick: () => navigate(entryLink({ copyId: id })),
    },
    history: { keys: 'Alt+H', icon: IoTimeOutline, onClick: () => navigate(`/history/${id}`) },
    cancel: { keys: 'Alt+X', icon: IoCloseCircleOutline, tone: 'bad', onClick: askToCancel },
    delete: { keys: 'Alt+D', icon: IoTrashOutline, tone: 'bad', onClick: askToDelete },
  };
  return standing.actions
    .filter((name) => name !== 'repeat')
    .map((name) => ({ name, label: actionLabel(t, name, document), ...actions[name] }));
}
