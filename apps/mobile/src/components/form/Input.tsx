import { Text } from '../Text';
import { Labelled, type LabelProps } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';

import type { ReactNode } from 'react';

const DECIMAL: TextBoxProps = { keyboardType: 'decimal-pad', selectTextOnFocus: true };

/** Each kind of text gets the keypad that it needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  lines: { multiline: true },
  money: { ...DECIMAL, before: <Text tone="secondary">₹</Text> },
  percent: { ...DECIMAL, after: <Text tone="secondary">%</Text> },
  quantity: DECIMAL,
  digits: { keyboardType: 'number-pad' },
  phone: { keyboardType: 'phone-pad' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  handle: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextBoxProps>;

export interface InputProps extends TextBoxProps, LabelProps {
  kind?: keyof typeof KINDS;
  /** Shown at the end of the box, such as a unit. */
  suffix?: string;
}

export function Input({
  label,
  hint,
  error,
  kind = 'text',
  suffix,
  ...box
}: InputProps): ReactNode {
  const ending = suffix ? { after: <Text tone="secondary">{suffix}</Text> } : {};
  return (
    <Labelled label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        {...KINDS[kind]}
        {...ending}
        {...box}
      />
    </Labelled>
  );
}
