import { type ReactNode, useState } from 'react';

import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

import type { Action } from '../Button';
import type { LabelProps } from './Labelled';
import type { ChoiceProps } from './option';

export interface SelectProps<Value> extends LabelProps, ChoiceProps<Value> {
  placeholder?: string;
  addNew?: Action;
}

export function Select<Value>({
  label,
  hint,
  error,
  placeholder,
  ...choice
}: SelectProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <>
      <PickerButton
        label={label}
        hint={hint}
        error={error}
        placeholder={placeholder}
        text={chosen?.label}
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet title={label} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}
