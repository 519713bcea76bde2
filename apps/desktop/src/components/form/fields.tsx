import {
  Input,
  Stack,
  Switch,
  Textarea,
  type TextareaProps,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { useText } from '@/providers/text';
import { isGstin, stateOfGstin, tidyGstin } from '@bahi/core/gst';
import { stateOptions } from '@bahi/i18n';

import { DateInput, type DateInputProps } from './DateInput';
import { errorText } from './refusal';
import { type Option, Segments, Select, type SelectProps } from './Select';

import type { ReactNode } from 'react';

// Controls that are each bound to a field of a react-hook-form form.

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'name' | 'value' | 'onChange' | 'error'>;

/** What a control needs of its field, with its error in words. */
export function useField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): ControllerRenderProps<Values> & { error?: string } {
  const {
    field,
    fieldState: { error },
  } = useController(bound);
  return { ...field, error: error && errorText(error) };
}

type TextFieldProps = Unbound<TextInputProps> & { onTyped?: (text: string) => void };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onTyped,
  ...props
}: Bound<Values, Output> & TextFieldProps): ReactNode {
  const field = useField({ control, name });

  function type(text: string): void {
    field.onChange(text);
    onTyped?.(text);
  }

  return <TextInput {...field} {...props} onChange={(event) => type(event.target.value)} />;
}

export function MoneyField<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & TextFieldProps,
): ReactNode {
  return (
    <TextField inputMode="decimal" leftSection="₹" leftSectionPointerEvents="none" {...props} />
  );
}

export function LinesField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<TextareaProps>): ReactNode {
  return <Textarea rows={2} {...useField({ control, name })} {...props} />;
}

export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  onChosen,
  ...props
}: Bound<Values, Output> &
  Unbound<SelectProps<Value>> & { onChosen?: (value: Value) => void }): ReactNode {
  const field = useField({ control, name });

  function choose(value: Value): void {
    field.onChange(value);
    onChosen?.(value);
  }

  return <Select<Value> {...field} {...props} onChange={choose} />;
}

export function SegmentsField<Values extends FieldValues, Output, Value>({
  label,
  options,
  onChosen,
  ...bound
}: Bound<Values, Output> & {
  label?: string;
  options: readonly Option<Value>[];
  onChosen?: (value: Value) => void;
}): ReactNode {
  const { value, onChange, error } = useField(bound);

  function choose(chosen: Value): void {
    onChange(chosen);
    onChosen?.(chosen);
  }

  return (
    <Input.Wrapper label={label} labelElement="div" error={error}>
      <Stack>
        <Segments<Value> label={label} options={options} value={value} onChange={choose} />
      </Stack>
    </Input.Wrapper>
  );
}

/** An empty field is null. What is not a date is kept as typed, for the schema to refuse. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Unbound<DateInputProps>): ReactNode {
  const field = useField({ control, name });
  return <DateInput {...field} {...props} onUnreadable={(text) => field.onChange(text || null)} />;
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & { label: string; description?: string; disabled?: boolean }): ReactNode {
  const { value, ...field } = useField({ control, name });
  return <Switch {...field} {...props} checked={value} />;
}

export function StateField<Values extends FieldValues, Output>(
  bound: Bound<Values, Output>,
): ReactNode {
  const t = useText();
  return <SelectField {...bound} label={t('common.state')} options={stateOptions(t)} />;
}

/** Calls `onState` with the GSTIN's state as soon as a right one has been typed. */
export function GstinField<Values extends FieldValues, Output>({
  onState,
  ...props
}: Bound<Values, Output> & {
  description?: string;
  onState: (stateCode: string) => void;
}): ReactNode {
  const t = useText();

  function fillInState(text: string): void {
    const gstin = tidyGstin(text);
    if (isGstin(gstin)) onState(stateOfGstin(gstin));
  }

  return (
    <TextField {...props} label={t('common.gstin')} spellCheck={false} onTyped={fillInState} />
  );
}
