import { Button, Column, ProgressBar, Row, Text } from '@/components';
import { useText } from '@/providers/text';

import type { ExportProgress } from '@bahi/core/reports';
import type { ReactNode } from 'react';

interface ExportStatusProps {
  exporter: { progress: ExportProgress | null; cancel: () => void };
  /** The buttons that start an export. */
  children: ReactNode;
}

/** Takes the place of its buttons while an export runs. */
export function ExportStatus({
  exporter: { progress, cancel },
  children,
}: ExportStatusProps): ReactNode {
  const t = useText();
  if (!progress) return children;
  return (
    // Without its own key, Cancel would inherit the busy state of the button that it replaces.
    <Row key="progress">
      <Column gap="xs" fill>
        <Text variant="smallStrong">{t('reports.export.preparing')}</Text>
        <ProgressBar label={t('reports.export.preparing')} {...progress} />
      </Column>
      <Button label={t('common.cancel')} variant="plain" onPress={cancel} />
    </Row>
  );
}
