import { Column, DateInput, Pair, Segments } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import {
  presetOf,
  presetPeriod,
  presetsOf,
  type ReportChoice,
  REPORTS,
  withEnd,
} from '@bahi/core/reports';

import type { Day, Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

interface ReportDatesProps extends ReportChoice {
  /** Adds fields for any dates under the presets. */
  choosing: boolean;
  onChange: (period: Period) => void;
}

export function ReportDates({ name, period, choosing, onChange }: ReportDatesProps): ReactNode {
  const t = useText();
  const today = useToday();
  const options = presetsOf(name).map((value) => ({ value, label: t(`reports.presets.${value}`) }));

  const { asOn } = REPORTS[name];
  const moveFrom = (day: Day): void => onChange(withEnd(period, 'from', day));
  const moveTo = (day: Day): void => onChange(withEnd(period, 'to', day));

  return (
    <Column gap="sm" style={[layout.gutter, { paddingBottom: space.sm }]}>
      <Segments
        options={options}
        value={presetOf(name, period, today)}
        onChange={(preset) => onChange(presetPeriod(preset, today))}
      />
      {choosing && (
        <Pair>
          {!asOn && <DateInput label={t('common.from')} value={period.from} onChange={moveFrom} />}
          <DateInput
            label={asOn ? t('common.date') : t('common.to')}
            value={period.to}
            onChange={moveTo}
          />
        </Pair>
      )}
    </Column>
  );
}
