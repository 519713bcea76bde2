import { type ReactNode, useState } from 'react';

import { Button, Card, Select, Text } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  exportForAccountant,
  periodText,
  type Preset,
  presetPeriod,
  PRESETS,
} from '@bahi/core/reports';

import { ExportStatus } from './ExportStatus';
import { useExport } from '../hooks/useExport';

export function AccountantCard(): ReactNode {
  const t = useText();
  const today = useToday();
  const exporter = useExport();
  const [preset, setPreset] = useState<Exclude<Preset, 'today'>>('lastMonth');
  const options = PRESETS.filter((value) => value !== 'today').map((value) => ({
    value,
    label: t(`reports.presets.${value}`),
    hint: periodText(presetPeriod(value, today)),
  }));

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('reports.export.accountantHint')}
      </Text>
      <Select
        label={t('reports.chooseDates')}
        options={options}
        value={preset}
        onChange={setPreset}
      />
      <ExportStatus exporter={exporter}>
        <Button
          icon="paper-plane-outline"
          label={t('reports.export.accountant')}
          onPress={() => exporter.shareFile(exportForAccountant, presetPeriod(preset, today))}
        />
      </ExportStatus>
    </Card>
  );
}
