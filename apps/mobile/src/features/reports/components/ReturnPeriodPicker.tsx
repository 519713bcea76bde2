import { IconButton, Row, Segments, Text } from '@/components';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { layout, space } from '@/theme';
import { periodAfter, periodBefore, RETURN_SPANS, returnPeriod, spanOf } from '@bahi/core/reports';
import { monthsName } from '@bahi/i18n';

import type { Period } from '@bahi/core/dates';
import type { ReactNode } from 'react';

interface ReturnPeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function ReturnPeriodPicker({ period, onChange }: ReturnPeriodPickerProps): ReactNode {
  const t = useText();
  const today = useToday();
  const spans = RETURN_SPANS.map((value) => ({ value, label: t(`reports.gstr1.${value}`) }));

  return (
    <>
      <Segments
        options={spans}
        value={spanOf(period)}
        onChange={(span) => onChange(returnPeriod(span, period.to < today ? period.to : today))}
      />
      <Row gap="none" style={{ marginHorizontal: -space.md }}>
        <IconButton
          icon="chevron-back"
          label={t('reports.gstr1.earlier')}
          onPress={() => onChange(periodBefore(period))}
        />
        <Text variant="strong" align="center" style={layout.fill}>
          {monthsName(t, period)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('reports.gstr1.later')}
          disabled={period.to >= today}
          onPress={() => onChange(periodAfter(period))}
        />
      </Row>
    </>
  );
}
