import { Button, ListCard, Row } from '@/components';
import { useShareCopy } from '@/features/printing/hooks/useShareCopy';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import { type CopyToSend, dismissCopyToSend } from '@bahi/core/sync';

import type { ReactNode } from 'react';

export function CopyCard({ copy }: { copy: CopyToSend }): ReactNode {
  const t = useText();
  const share = useShareCopy();
  const dismiss = useBooksAction(dismissCopyToSend);

  return (
    <ListCard
      title={copy.partyName}
      subtitle={t('backup.firstIssued', {
        number: copy.number,
        provisional: copy.provisionalNumber,
      })}
    >
      <Row>
        <Button fill variant="plain" label={t('backup.noNeed')} onPress={() => dismiss(copy.id)} />
        <Button
          fill
          variant="tinted"
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => share(copy.id)}
        />
      </Row>
    </ListCard>
  );
}
