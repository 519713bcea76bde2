import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  SegmentsField,
  TextField,
  ToggleField,
} from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  dayFormSchema,
  dayFormValues,
  isSingleDay,
  isWeeklyOff,
  saveDayForm,
} from '@bahi/core/payroll';
import { DAY_MARKS, DAY_STATUSES, type Employee, type WorkDay } from '@bahi/core/records';

import type { Saved } from '@bahi/core/books';
import type { ReactNode } from 'react';

export interface OpenedDay {
  employee: Saved<Employee>;
  day: WorkDay;
}

export function DayDialog({
  employee,
  day,
  onClose,
}: OpenedDay & { onClose: () => void }): ReactNode {
  const t = useText();
  const save = useBooksAction(saveDayForm);
  const form = useForm({ resolver: zodResolver(dayFormSchema), defaultValues: dayFormValues(day) });
  const { control } = form;
  const [from, to, forEveryone] = useWatch({ control, name: ['from', 'to', 'forEveryone'] });
  const statuses = isWeeklyOff(employee, day.date) ? DAY_STATUSES : DAY_MARKS;

  return (
    <FormDialog
      title={employee.name}
      size={760}
      form={form}
      onSave={(values) => save(employee.id, values)}
      onClose={onClose}
    >
      <SegmentsField
        control={control}
        name="status"
        options={statuses.map((value) => ({ value, label: t(`payroll.days.${value}`) }))}
      />
      <FieldRow>
        <DateField control={control} name="from" label={t('common.from')} />
        <DateField control={control} name="to" label={t('common.to')} />
        {isSingleDay({ from, to, forEveryone }) && (
          <TextField
            control={control}
            name="overtime"
            inputMode="decimal"
            label={t('payroll.figures.overtimeHours')}
            data-autofocus
          />
        )}
      </FieldRow>
      <ToggleField control={control} name="forEveryone" label={t('payroll.forEveryone')} />
    </FormDialog>
  );
}
