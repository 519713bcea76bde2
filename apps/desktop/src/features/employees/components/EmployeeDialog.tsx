import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  MoneyField,
  SegmentsField,
  SelectField,
  TextField,
} from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { today } from '@bahi/core/dates';
import {
  employeeFormSchema,
  employeeFormValues,
  newEmployeeFormValues,
  saveEmployee,
} from '@bahi/core/payroll';
import { type Employee, WAGE_PERIODS } from '@bahi/core/records';

import { weekdayName, WEEKDAYS } from '../wording';
import { RaiseFields } from './RaiseFields';

import type { Saved } from '@bahi/core/books';
import type { ReactNode } from 'react';

interface EmployeeDialogProps {
  /** Without one, the employee is new. */
  employee?: Saved<Employee>;
  onClose: () => void;
}

export function EmployeeDialog({ employee, onClose }: EmployeeDialogProps): ReactNode {
  const t = useText();
  const { clock } = useBooks();
  const save = useBooksAction(saveEmployee);
  const form = useForm({
    resolver: zodResolver(employeeFormSchema),
    defaultValues: employee ? employeeFormValues(employee) : newEmployeeFormValues(today(clock)),
  });
  const { control } = form;

  return (
    <FormDialog
      title={employee?.name ?? t('payroll.addEmployee')}
      size={800}
      form={form}
      onSave={(values) => save(values, employee?.id)}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="name" label={t('common.name')} data-autofocus />
        <TextField control={control} name="job" label={t('payroll.job')} />
        <TextField control={control} name="phone" type="tel" label={t('common.phone')} />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="joinedOn" label={t('payroll.joinedOn')} />
        <DateField control={control} name="leftOn" label={t('payroll.leftOn')} />
        <SelectField
          control={control}
          name="weeklyOff"
          label={t('payroll.days.weeklyOff')}
          options={[null, ...WEEKDAYS.keys()].map((value) => ({
            value,
            label: weekdayName(t, value),
          }))}
        />
      </FieldRow>
      <SegmentsField
        control={control}
        name="paidPer"
        label={t('payroll.wage')}
        options={WAGE_PERIODS.map((value) => ({ value, label: t(`payroll.wages.${value}`) }))}
      />
      <FieldRow>
        <MoneyField control={control} name="wage" label={t('payroll.firstWage')} />
        <MoneyField
          control={control}
          name="overtimeRate"
          label={t('payroll.overtimeRate')}
          placeholder={t('payroll.usualOvertime')}
        />
        <TextField
          control={control}
          name="leaveAllowance"
          inputMode="numeric"
          label={t('payroll.leaveAllowance')}
        />
      </FieldRow>
      <RaiseFields control={control} />
    </FormDialog>
  );
}
