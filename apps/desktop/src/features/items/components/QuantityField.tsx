import { Text } from '@mantine/core';

import { type Bound, TextField } from '@/components';
import { useText } from '@/providers/text';
import { unitLabel } from '@bahi/i18n';

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

export function QuantityField<Values extends FieldValues, Output>({
  unit,
  ...field
}: Bound<Values, Output> & { unit: string; label: string; description?: string }): ReactNode {
  const t = useText();
  const suffix = (
    <Text size="sm" c="dimmed" ml="auto" pr="sm" truncate>
      {unitLabel(t, unit)}
    </Text>
  );
  return (
    <TextField
      {...field}
      rightSection={suffix}
      rightSectionWidth={84}
      rightSectionPointerEvents="none"
    />
  );
}
