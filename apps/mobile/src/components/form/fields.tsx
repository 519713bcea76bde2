import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Chips, type ChipsProps } from './Chips';
import { DateInput, type DateInputProps } from './DateInput';
import { Input, type InputProps } from './Input';
import { errorText } from './refusal';
import { Select, type SelectProps } from './Select';
import { Toggle, type ToggleProps } from './Toggle';

import type { ReactNode } from 'react';

// The same controls, each bound to a field of a react-hook-form form.

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'onClear' | 'error'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Bound<Values, Output> & Unbound<InputProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function change(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }
  return (
    <Input
      {...props}
      ref={ref}
      value={value}
      onChangeText={change}
      onBlur={onBlur}
      error={errorText(fieldState.error)}
    />
  );
}

export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<SelectProps<Value>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={errorText(fieldState.error)}
    />
  );
}

export function ChipsField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<ChipsProps<Value>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Chips
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={errorText(fieldState.error)}
    />
  );
}

/** An optional date can be cleared, to null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: Bound<Values, Output> & Unbound<DateInputProps> & { optional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const clear = optional ? () => field.onChange(null) : undefined;
  return (
    <DateInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={clear}
      error={errorText(fieldState.error)}
    />
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<ToggleProps>): ReactNode {
  const { field } = useController({ control, name });
  return <Toggle {...props} value={field.value} onChange={field.onChange} />;
}
