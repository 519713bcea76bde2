import { type ReactNode, useState } from 'react';

import { useServices } from '@/providers/services';
import { useToday } from '@/providers/session';
import { type Day, formatDay } from '@bahi/core/dates';

import { PickerButton } from './PickerButton';

import type { LabelProps } from './Labelled';

export interface DateInputProps extends LabelProps {
  value: Day | null | undefined;
  placeholder?: string;
  onChange: (day: Day) => void;
  onClear?: () => void;
}

export function DateInput({ value, onChange, ...button }: DateInputProps): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [open, setOpen] = useState(false);

  function pick(day: Day): void {
    setOpen(false);
    onChange(day);
  }

  return (
    <>
      <PickerButton
        {...button}
        icon="calendar-outline"
        text={value ? formatDay(value) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          title={button.label}
          value={value ?? today}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
