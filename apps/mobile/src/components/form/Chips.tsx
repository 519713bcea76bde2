import { Chip } from '../Chip';
import { Labelled, type LabelProps } from './Labelled';
import { Row } from '../layout/Stacks';

import type { ChoiceProps } from './option';
import type { ReactNode } from 'react';

export type ChipsProps<Value> = LabelProps & ChoiceProps<Value>;

/** A few options, all in sight, chosen in one tap. */
export function Chips<Value>({
  options,
  value,
  onChange,
  ...labels
}: ChipsProps<Value>): ReactNode {
  return (
    <Labelled {...labels}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
