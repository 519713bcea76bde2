import { type ReactNode, useState } from 'react';

import { Column, DateInput, IconButton, Pair, Row, Segments } from '@/components';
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

/** The presets, and behind the calendar button any dates. */
export function ReportDates({
  name,
  period,
  onChange,
}: ReportChoice & { onChange: (period: Period) => void }): ReactNode {
  const t = useText();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const options = presetsOf(name).map((value) => ({ value, label: t(`reports.presets.${value}`) }));

  const { asOn } = REPORTS[name];
  const moveFrom = (day: Day): void => onChange(withEnd(period, 'from', day));
  const moveTo = (day: Day): void => onChange(withEnd(period, 'to', day));

  return (
    <Column gap="sm" style={[layout.gutter, { paddingBottom: space.sm }]}>
      <Row gap="sm">
        <Column fill>
          <Segments
            options={options}
            value={presetOf(name, period, today)}
            onChange={(preset) => onChange(presetPeriod(preset, today))}
          />
        </Column>
        <IconButton
          icon={choosing ? 'calendar' : 'calendar-outline'}
          tone="brand"
          label={t('reports.chooseDates')}
          onPress={() => setChoosing(!choosing)}
        />
      </Row>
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
