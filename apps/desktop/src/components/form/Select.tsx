import {
  Select as MantineSelect,
  type SelectProps as MantineSelectProps,
  SegmentedControl,
} from '@mantine/core';

import { useText } from '@/providers/text';

import type { KeyboardEvent, ReactNode, Ref } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Follows the label, and can be searched for too. */
  hint?: string;
}

export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export type SelectProps<Value> = Choice<Value> &
  Omit<MantineSelectProps, 'data' | 'value' | 'onChange'> & { ref?: Ref<HTMLInputElement> };

/** Our values may be numbers, blank or null, and Mantine takes the last two for no choice at all. */
const keyOf = (value: unknown): string => `=${value}`;

function asText<Value>({ options, value, onChange }: Choice<Value>): {
  data: Option<string>[];
  value: string;
  onChange: (text: string | null) => void;
} {
  return {
    data: options.map(({ value, label, hint }) => ({
      value: keyOf(value),
      label: hint ? `${label} · ${hint}` : label,
    })),
    value: keyOf(value),
    onChange(text) {
      const chosen = options.find((option) => keyOf(option.value) === text);
      if (chosen) onChange(chosen.value);
    },
  };
}

/** Type a few letters and press Enter or Tab, or use the arrow keys. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectProps<Value>): ReactNode {
  const t = useText();
  const list = asText({ options, value, onChange });

  function chooseOnTab({ key, currentTarget }: KeyboardEvent<HTMLInputElement>): void {
    const chosen = list.data.find((option) => option.value === list.value);
    const typed = currentTarget.value.trim().toLowerCase();
    if (key !== 'Tab' || typed === '' || currentTarget.value === chosen?.label) return;
    list.onChange(
      list.data.find(({ label }) => label.toLowerCase().includes(typed))?.value ?? null,
    );
  }

  return (
    <MantineSelect
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      checkIconPosition="right"
      nothingFoundMessage={t('common.noMatch')}
      openOnFocus={false}
      onFocus={(event) => event.target.select()}
      onKeyDownCapture={chooseOnTab}
      {...list}
      {...props}
    />
  );
}

/** A few choices side by side, as for a filter. */
export function Segments<Value>({
  label,
  ...choice
}: Choice<Value> & { label?: string }): ReactNode {
  return <SegmentedControl aria-label={label} withItemsBorders={false} {...asText(choice)} />;
}
