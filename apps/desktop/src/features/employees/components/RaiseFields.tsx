import { Box, Group } from '@mantine/core';
import { type Control, useFieldArray } from 'react-hook-form';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';

import { Button, DateField, IconButton, MoneyField } from '@/components';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { today } from '@bahi/core/dates';

import type { EmployeeFormValues } from '@bahi/core/payroll';
import type { Employee } from '@bahi/core/records';
import type { ReactNode } from 'react';

export function RaiseFields({
  control,
}: {
  control: Control<EmployeeFormValues, unknown, Employee>;
}): ReactNode {
  const t = useText();
  const { clock } = useBooks();
  const { fields, append, remove } = useFieldArray({ control, name: 'raises' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Group key={id} gap="sm" align="flex-start" wrap="nowrap">
          <MoneyField
            control={control}
            name={`raises.${index}.wage`}
            label={t('payroll.newWage')}
            flex={1}
          />
          <DateField
            control={control}
            name={`raises.${index}.from`}
            label={t('common.from')}
            flex={1}
          />
          <IconButton
            icon={IoTrashOutline}
            label={t('common.remove')}
            mt={26}
            onClick={() => remove(index)}
          />
        </Group>
      ))}
      <Box>
        <Button
          variant="light"
          size="xs"
          icon={IoAdd}
          label={t('payroll.addRaise')}
          onClick={() => append({ wage: '', from: today(clock) })}
        />
      </Box>
    </>
  );
}
