import { Group, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';

import { Button, Card, Select } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  exportForAccountant,
  periodText,
  type Preset,
  presetPeriod,
  PRESETS,
} from '@bahi/core/reports';

import { useExport } from '../hooks/useExport';

export function AccountantCard(): ReactNode {
  const t = useText();
  const { run, status } = useExport();
  const [preset, setPreset] = useState<Preset>('lastMonth');
  const period = presetPeriod(preset, useToday());
  const options = PRESETS.filter((value) => value !== 'today').map((value) => ({
    value,
    label: t(`reports.presets.${value}`),
  }));

  return (
    <Card title={t('reports.export.accountantHint')}>
      <Group gap="sm">
        <Select<Preset>
          aria-label={t('reports.chooseDates')}
          searchable={false}
          options={options}
          value={preset}
          onChange={setPreset}
        />
        <Text size="sm" c="dimmed" flex={1}>
          {periodText(period)}
        </Text>
        <Button
          icon={IoDownloadOutline}
          label={t('reports.export.accountant')}
          onClick={() => run(exportForAccountant, period)}
        />
      </Group>
      {status}
    </Card>
  );
}
