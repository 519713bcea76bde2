import { IoCreateOutline, IoPrintOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';

import { Notice } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { settings } from '@/services/storage';
import { listUnfinished } from '@bahi/core/documents';

import { useCopiesToSend } from '../hooks/useBills';
import { usePrintBill } from '../hooks/usePaper';
import { entryLink } from '../links';

import type { ReactNode } from 'react';

/** Bills that were left unfinished here, and those whose buyer holds a provisional number. */
export function BillNotices(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const print = usePrintBill();
  const unfinished = listUnfinished(useBooks(), settings);
  const copies = useCopiesToSend();

  return (
    <>
      {unfinished.map(({ key, request, kind, partyName }) => (
        <Notice
          key={key}
          tone="warning"
          icon={IoCreateOutline}
          message={t('documents.editor.unfinished', {
            name: partyName || t(`common.kinds.${kind}`),
          })}
          action={{ label: t('common.leave.stay'), onClick: () => navigate(entryLink(request)) }}
        />
      ))}
      {copies.map(({ id, number, partyName }) => (
        <Notice
          key={id}
          icon={IoPrintOutline}
          message={t('backup.sendCopy', { party: partyName, number })}
          action={{ label: t('common.print'), onClick: () => print(id, 'A4') }}
        />
      ))}
    </>
  );
}
