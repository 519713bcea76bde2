import { router } from 'expo-router';

import { confirm, type MenuRowProps, showToast } from '@/components';
import { goBack } from '@/navigation/go-back';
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
  isPurchase,
  isReadyToIssue,
  startConversion,
} from '@bahi/core/documents';
import { type Document } from '@bahi/core/records';

import { openEditor } from '../links';
import { useIssue } from './useIssue';

import type { Saved } from '@bahi/core/books';

/** One tap, unless the new bill needs to know how it is paid or which batch it is. */
function useConvert({ id }: Saved<Document>): () => Promise<void> {
  const books = useBooks();
  const issue = useIssue();

  return async () => {
    const bill = await startConversion(books, id);
    if (!(await isReadyToIssue(books, bill))) openEditor({ convertId: id });
    else if (await issue(bill)) router.push(`/document/${bill.id}`);
  };
}

function useCancel(document: Saved<Document>): () => Promise<void> {
  const t = useText();
  const books = useBooks();
  const cancel = useBooksAction(cancelDocument);

  return async () => {
    if (await confirm(await cancelQuestion(books, t, document))) await cancel(document.id);
  };
}

function useDelete(document: Saved<Document>): () => Promise<void> {
  const t = useText();
  const books = useBooks();
  const remove = useBooksAction(deleteDocument);

  return async () => {
    if (!(await confirm(await deleteQuestion(books, t, document)))) return;
    await remove(document.id);
    showToast(t('common.deleted'));
    goBack();
  };
}

export function useDocumentActions(
  document: Saved<Document>,
): Record<DocumentAction, MenuRowProps> {
  const t = useText();
  const { id } = document;
  const buying = isPurchase(document);
  const payment = { direction: buying ? 'out' : 'in', partyId: document.party?.id, billId: id };

  return {
    pay: {
      icon: 'cash-outline',
      label: actionLabel(t, 'pay', document),
      onPress: () => router.push({ pathname: '/edit-payment', params: payment }),
    },
    convert: {
      icon: 'swap-horizontal',
      label: actionLabel(t, 'convert', document),
      onPress: useConvert(document),
    },
    edit: {
      icon: 'create-outline',
      label: actionLabel(t, 'edit', document),
      onPress: () => openEditor({ id }),
    },
    return: {
      icon: 'return-down-back-outline',
      label: actionLabel(t, 'return', document),
      onPress: () => openEditor({ returnId: id }),
    },
    duplicate: {
      icon: 'copy-outline',
      label: actionLabel(t, 'duplicate', document),
      onPress: () => openEditor({ copyId: id }),
    },
    repeat: {
      icon: 'repeat',
      label: actionLabel(t, 'repeat', document),
      onPress: () => router.push(`/edit-recurring?templateId=${id}`),
    },
    history: {
      icon: 'time-outline',
      label: actionLabel(t, 'history', document),
      onPress: () => router.push(`/history/${id}`),
    },
    cancel: {
      icon: 'close-circle-outline',
      tone: 'bad',
      label: actionLabel(t, 'cancel', document),
      onPress: useCancel(document),
    },
    delete: {
      icon: 'trash-outline',
      tone: 'bad',
      label: actionLabel(t, 'delete', document),
      onPress: useDelete(document),
    },
  };
}
