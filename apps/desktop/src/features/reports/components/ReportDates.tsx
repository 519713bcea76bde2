import { DateInput, Select } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  presetOf,
  presetPeriod,
  presetsOf,
  type ReportChoice,
  REPORTS,
  withEnd,
} from '@bahi/core/reports';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

export function ReportDates({
  name,
  period,
  onChange,
}: ReportChoice & { onChange: (period: Period) => void }): ReactNode {
  const t = useText();
  const today = useToday();
  const ends: (keyof Period)[] = REPORTS[name].asOn ? ['to'] : ['from', 'to'];

  return (
    <>
      <Select
        aria-label={t('reports.chooseDates')}
        placeholder={t('reports.chooseDates')}
        searchable={false}
        maxDropdownHeight={300}
        options={presetsOf(name).map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={presetOf(name, period, today)}
        onChange={(preset) => onChange(presetPeriod(preset, today))}
      />
      {ends.map((end) => (
        <DateInput
          key={end}
          w={136}
          aria-label={t(`common.${end}`)}
          value={period[end]}
          onChange={(day) => onChange(withEnd(period, end, day))}
        />
      ))}
    </>
  );
}
