import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DateField, FieldRow, FormDialog, LoadedDialog, MoneyField, TextField } from '@/components';
import { useCashAccountId } from '@/features/employees/hooks/useCashAccountId';
import { AccountField } from '@/features/banking/components/AccountField';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  payEveryone,
  type Payroll,
  type PayRow,
  paySalary,
  type SalaryForm,
  salaryFormSchema,
  salaryFormValues,
} from '@bahi/core/payroll';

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
  cashId,
  onClose,
}: PayDialogProps & { cashId: string }): ReactNode {
  const t = useText();
  const books = useBooks();
  const pay = useBooksAction(async (books, payment: SalaryForm) => {
    if (row) await paySalary(books, month, row.employee.id, payment);
    else await payEveryone(books, month, payment);
  });
  const form = useForm({
    resolver: zodResolver(salaryFormSchema),
    defaultValues: salaryFormValues(books, (row ?? totals).due, cashId),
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
      <MoneyField
        control={control}
        name="amount"
        label={t('common.amount')}
        readOnly={!row}
        data-autofocus
        onFocus={(event) => event.target.select()}
      />
      <FieldRow>
        <AccountField control={control} name="accountId" />
        <DateField control={control} name="date" label={t('common.date')} />
      </FieldRow>
      <TextField control={control} name="note" label={t('common.note')} />
    </FormDialog>
  );
}

export function PayDialog(props: PayDialogProps): ReactNode {
  return (
    <LoadedDialog query={useCashAccountId()} onClose={props.onClose}>
      {(cashId) => <PayForm {...props} cashId={cashId} />}
    </LoadedDialog>
  );
}
