import { router } from 'expo-router';

import { confirm, type MenuRowProps, showToast } from '@/components';
import { goBack } from '@/navigation/go-back';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  cancelDocument,
  deleteDocument,
  type DocumentAction,
  guardCancel,
  guardDelete,
  isPurchase,
  isReadyToIssue,
  issueBill,
  startConversion,
  takesFromStock,
} from '@bahi/core/documents';
import { formatRupees } from '@bahi/core/money';
import { type Document, moneyWith, numberText } from '@bahi/core/records';

import { openDocument, openEditor } from '../links';
import { useConfirmWarnings } from './useConfirmWarnings';

import type { Saved } from '@bahi/core/books';

/** One tap, unless the new bill needs to know how it is paid or which batch it is. */
function useConvert({ id }: Saved<Document>): () => Promise<void> {
  const books = useBooks();
  const issue = useBooksAction(issueBill);
  const confirmWarnings = useConfirmWarnings();

  return async () => {
    const bill = await startConversion(books, id);
    if (!(await isReadyToIssue(books, bill))) openEditor({ convertId: id });
    else if (await confirmWarnings(bill)) openDocument(await issue(bill));
  };
}

function useCancel(document: Saved<Document>): () => Promise<void> {
  const t = useText();
  const books = useBooks();
  const cancel = useBooksAction(cancelDocument);

  return async () => {
    await guardCancel(books, document.id);
    const lines = [t('documents.cancel.message'), t('documents.cancel.final')];
    if (moneyWith(document) > 0) {
      const way = takesFromStock(document) ? 'handBack' : 'takeBack';
      lines.unshift(t(`documents.cancel.${way}`, { amount: formatRupees(moneyWith(document)) }));
    }
    const agreed = await confirm({
      title: t('documents.cancel.title', { number: numberText(document.number) }),
      message: lines.join('\n\n'),
      confirmLabel: t('documents.actions.cancel'),
      cancelLabel: t('documents.cancel.keep'),
      danger: true,
    });
    if (agreed) await cancel(document.id);
  };
}

function useDelete(document: Saved<Document>): () => Promise<void> {
  const t = useText();
  const books = useBooks();
  const remove = useBooksAction(deleteDocument);

  return async () => {
    await guardDelete(books, document);
    const agreed = await confirm({
      title: document.number
        ? t('documents.cancel.deleteTitle', { number: numberText(document.number) })
        : t('documents.cancel.deleteDraftTitle'),
      message: t('documents.cancel.final'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('documents.cancel.keep'),
      danger: true,
    });
    if (!agreed) return;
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
      label: t(buying ? 'documents.actions.pay' : 'documents.actions.takePayment'),
      onPress: () => router.push({ pathname: '/edit-payment', params: payment }),
    },
    convert: {
      icon: 'swap-horizontal',
      label: t(buying ? 'documents.actions.toPurchaseBill' : 'documents.actions.toInvoice'),
      onPress: useConvert(document),
    },
    edit: { icon: 'create-outline', label: t('common.edit'), onPress: () => openEditor({ id }) },
    return: {
      icon: 'return-down-back-outline',
      label: t('documents.actions.return'),
      onPress: () => openEditor({ returnId: id }),
    },
    duplicate: {
      icon: 'copy-outline',
      label: t('documents.actions.duplicate'),
      onPress: () => openEditor({ copyId: id }),
    },
    repeat: {
      icon: 'repeat',
      label: t('documents.actions.repeat'),
      onPress: () => router.push(`/edit-recurring?templateId=${id}`),
    },
    history: {
      icon: 'time-outline',
      label: t('documents.actions.history'),
      onPress: () => router.push(`/history/${id}`),
    },
    cancel: {
      icon: 'close-circle-outline',
      tone: 'bad',
      label: t('documents.actions.cancel'),
      onPress: useCancel(document),
    },
    delete: {
      icon: 'trash-outline',
      tone: 'bad',
      label: t('common.delete'),
      onPress: useDelete(document),
    },
  };
}
