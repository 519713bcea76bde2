import { useNavigate } from 'react-router';

import { Button, DataTable } from '@/components';
import { useCopiesToSend } from '@/features/documents/hooks/useBills';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { dismissCopyToSend } from '@bahi/core/sync';

import type { ReactNode } from 'react';

/** Bills that a buyer was given before their numbers were final. */
export function CopiesToSend(): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const dismiss = useBooksAction(dismissCopyToSend);
  const copies = useCopiesToSend();
  if (copies.length === 0) return null;

  return (
    <DataTable
      label={t('backup.copies')}
      rows={copies}
      keyOf={(copy) => copy.id}
      onOpen={(copy) => navigate(`/document/${copy.id}`)}
      columns={[
        {
          title: t('backup.copies'),
          cell: (copy) =>
            t('backup.firstIssued', { number: copy.number, provisional: copy.provisionalNumber }),
        },
        { title: t('reports.columns.party'), cell: (copy) => copy.partyName },
        {
          title: '',
          numeric: true,
          cell: (copy) => (
            <Button
              variant="subtle"
              size="compact-sm"
              label={t('backup.noNeed')}
              onClick={() => dismiss(copy.id)}
            />
          ),
        },
      ]}
    />
  );
}
