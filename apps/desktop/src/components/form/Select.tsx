import {
  Select as MantineSelect,
  type SelectProps as MantineSelectProps,
  SegmentedControl,
} from '@mantine/core';

import { useText } from '@/providers/text';

import type { ReactNode, Ref } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export type SelectProps<Value> = Choice<Value> &
  Omit<MantineSelectProps, 'data' | 'value' | 'onChange'> & { ref?: Ref<HTMLInputElement> };

/** Our values may be numbers or null. Mantine is given them as text. */
function asText<Value>({ options, value, onChange }: Choice<Value>): {
  data: Option<string>[];
  value: string;
  onChange: (text: string | null) => void;
} {
  return {
    data: options.map((option) => ({ value: String(option.value), label: option.label })),
    value: String(value),
    onChange(text) {
      const chosen = options.find((option) => String(option.value) === text);
      if (chosen) onChange(chosen.value);
    },
  };
}

/** Type a few letters and press Enter, or use the arrow keys. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectProps<Value>): ReactNode {
  const t = useText();
  return (
    <MantineSelect
      searchable
      selectFirstOptionOnChange
      allowDeselect={false}
      checkIconPosition="right"
      nothingFoundMessage={t('common.noMatch')}
      openOnFocus={false}
      onFocus={(event) => event.target.select()}
      {...asText({ options, value, onChange })}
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
