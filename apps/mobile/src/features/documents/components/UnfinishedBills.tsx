import { Notice } from '@/components';
import { useText } from '@/providers/text';

import { useUnfinishedBills } from '../hooks/useUnfinished';
import { openEditor } from '../links';

import type { ReactNode } from 'react';

/** Leads back to each bill that was being written when the app was closed. */
export function UnfinishedBills(): ReactNode {
  const t = useText();
  return useUnfinishedBills().map(({ key, request, kind, partyName }) => (
    <Notice
      key={key}
      tone="warning"
      icon="create-outline"
      message={t('documents.editor.unfinished', { name: partyName || t(`common.kinds.${kind}`) })}
      onPress={() => openEditor(request)}
    />
  ));
}
