import { type ReactNode, useState } from 'react';

import { ActionSheet, Button, type MenuRowProps, Row } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  canBeFiledOn,
  exportForAccountant,
  exportGstr1Json,
  exportGstr1Workbook,
  type ReturnReview,
} from '@bahi/core/reports';

import { ExportStatus } from './ExportStatus';
import { useExport } from '../hooks/useExport';
import { useFiling } from '../hooks/useFiling';

export function ReturnActions({ period, filed }: ReturnReview): ReactNode {
  const t = useText();
  const today = useToday();
  const exporter = useExport();
  const filing = useFiling();
  const [sharing, setSharing] = useState(false);
  const ways: MenuRowProps[] = [
    {
      icon: 'cloud-upload-outline',
      label: t('reports.export.json'),
      onPress: () => exporter.shareFile(exportGstr1Json, period),
    },
    {
      icon: 'grid-outline',
      label: t('reports.export.offlineTool'),
      onPress: () => exporter.shareFile(exportGstr1Workbook, period),
    },
    {
      icon: 'paper-plane-outline',
      label: t('reports.export.accountant'),
      hint: t('reports.export.accountantHint'),
      onPress: () => exporter.shareFile(exportForAccountant, period),
    },
  ];

  return (
    <ExportStatus exporter={exporter}>
      <Row align="stretch">
        {filed && (
          <Button
            fill
            variant="tinted"
            label={t('reports.gstr1.reopen')}
            onPress={() => filing.reopen(filed)}
          />
        )}
        {!filed && canBeFiledOn(today, period) && (
          <Button
            fill
            variant="tinted"
            label={t('reports.gstr1.markFiled')}
            onPress={() => filing.file(period)}
          />
        )}
        <Button
          fill
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => setSharing(true)}
        />
      </Row>
      {sharing && (
        <ActionSheet
          title={t('reports.titles.gstr1')}
          actions={ways}
          onClose={() => setSharing(false)}
        />
      )}
    </ExportStatus>
  );
}
