import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '@/components';
import { useText } from '@/providers/text';
import { useTheme } from '@/theme';
import { fromLocalDate, toLocalDate } from '@bahi/core/dates';

import type { DatePickerProps } from './types';

function AndroidDialog({ value, onPick, onClose }: DatePickerProps): ReactNode {
  const picked = useEffectEvent((date: Date) => onPick(fromLocalDate(date)));
  const dismissed = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => picked(date),
      onDismiss: () => dismissed(),
    });
  }, [value]);
  return null;
}

/** The iOS calendar reports a date whenever the month wheel turns, so the choice waits for Done. */
function IosCalendar({ title, value, onPick, onClose }: DatePickerProps): ReactNode {
  const t = useText();
  const { colors, isDark } = useTheme();
  const [day, setDay] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onPick(day)} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalDate(day)}
        onValueChange={(_event, date) => setDay(fromLocalDate(date))}
        accentColor={colors.brand}
        themeVariant={isDark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosCalendar;
