import type { Translate } from './text';
import type { Question } from '@bahi/core/text';

export function leaveQuestion(t: Translate): Question {
  return {
    title: t('common.leave.title'),
    message: t('common.leave.message'),
    confirmLabel: t('common.leave.confirm'),
    cancelLabel: t('common.leave.stay'),
    danger: true,
  };
}

export function deleteEntryQuestion(t: Translate): Question {
  return {
    title: t('payments.deleteTitle'),
    message: t('payments.deleteMessage'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
}

/** Before a change that the server refused is thrown away. */
export function discardChangeQuestion(t: Translate): Question {
  return {
    title: t('backup.discardTitle'),
    message: t('backup.discardWarning'),
    confirmLabel: t('common.delete'),
    danger: true,
  };
}
