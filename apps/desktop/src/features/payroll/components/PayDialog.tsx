import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FigureRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  TextField,
} from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import { formatMoney } from '@bahi/core/money';
import {
  payEveryone,
  type Payroll,
  type PayRow,
  paySalary,
  type SalaryForm,
  salaryFormSchema,
  salaryFormValues,
  type SalaryFormValues,
} from '@bahi/core/payroll';
import { dotted } from '@bahi/core/text';
import { monthName } from '@bahi/i18n';

import type { ReactNode } from 'react';

interface PayDialogProps {
  payroll: Payroll;
  /** Without one, everyone is paid in full. */
  row?: PayRow;
  onClose: () => void;
}

function PayForm({
  payroll: { month, totals },
  row,
  values,
  onClose,
}: PayDialogProps & { values: SalaryFormValues }): ReactNode {
  const t = useText();
  const pay = useBooksAction(async (books, payment: SalaryForm) => {
    if (row) await paySalary(books, month, row.employee.id, payment);
    else await payEveryone(books, month, payment);
  });
  const form = useForm({
    resolver: zodResolver(salaryFormSchema),
    defaultValues: values,
  });
  const { control } = form;

  return (
    <FormDialog
      title={row?.employee.name ?? t('payroll.payEveryone')}
      saveLabel={t('documents.actions.pay')}
      form={form}
      onSave={pay}
      onClose={onClose}
    >
      <FigureRow
        strong
        label={dotted(t('payroll.salaryDue'), monthName(t, month))}
        value={formatMoney((row ?? totals).due)}
      />
      {row && (
        <MoneyField
          control={control}
          name="amount"
          label={t('common.amount')}
          data-autofocus
          onFocus={(event) => event.target.select()}
        />
      )}
      <FieldRow>
        <AccountField control={control} name="accountId" />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        data-autofocus={!row || undefined}
      />
    </FormDialog>
  );
}

export function PayDialog(props: PayDialogProps): ReactNode {
  const { due } = props.row ?? props.payroll.totals;
  const query = useBooksQuery(['salaryForm', due], (books) => salaryFormValues(books, due));
  return (
    <LoadedDialog query={query} onClose={props.onClose}>
      {(values) => <PayForm {...props} values={values} />}
    </LoadedDialog>
  );
}
