import { ActionIcon, TextInput, type TextInputProps, VisuallyHidden } from '@mantine/core';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { IoCalendarOutline } from 'react-icons/io5';

import { type Day, formatDay } from '@bahi/core/dates';
import { field } from '@bahi/core/records';

export interface DateInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: Day | null;
  onChange: (day: Day) => void;
  /** Called with what is typed while it is not a date. */
  onUnreadable?: (text: string) => void;
  ref?: Ref<HTMLInputElement>;
}

function readDay(text: string): Day | undefined {
  const day = text
    .trim()
    .split(/[/.-]/)
    .map((part) => part.padStart(2, '0'))
    .reverse()
    .join('-');
  return field.day.safeParse(day).data;
}

/** Typed day first. The browser's own field would put the month first on most computers. */
export function DateInput({ value, onChange, onUnreadable, ...props }: DateInputProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const calendar = useRef<HTMLInputElement>(null);
  const day = field.day.safeParse(value).data;

  function type(text: string): void {
    setTyped(text);
    const read = readDay(text);
    if (read) onChange(read);
    else onUnreadable?.(text);
  }

  const calendarButton = (
    <span aria-hidden>
      <VisuallyHidden>
        <input
          ref={calendar}
          type="date"
          tabIndex={-1}
          value={day ?? ''}
          onChange={({ target }) => (target.value ? onChange(target.value) : onUnreadable?.(''))}
        />
      </VisuallyHidden>
      <ActionIcon
        variant="subtle"
        color="neutral"
        display="flex"
        tabIndex={-1}
        disabled={props.disabled}
        onClick={() => calendar.current?.showPicker()}
      >
        <IoCalendarOutline size={16} />
      </ActionIcon>
    </span>
  );

  return (
    <TextInput
      {...props}
      value={typed ?? (day ? formatDay(day) : (value ?? ''))}
      rightSection={calendarButton}
      onChange={(event) => type(event.target.value)}
      onBlur={() => setTyped(null)}
    />
  );
}
