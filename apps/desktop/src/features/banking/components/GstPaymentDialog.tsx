import { zodResolver } from '@hookform/resolvers/zod';
import { Input } from '@mantine/core';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';

import {
  Card,
  DateField,
  errorText,
  FieldRow,
  FigureRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  TextField,
} from '@/components';
import { useBusiness } from '@/features/account/hooks/useBusiness';
import { DeleteButton } from '@/features/payments/components/DeleteButton';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useText } from '@/providers/text';
import {
  gstFormSchema,
  type GstFormValues,
  gstFormValues,
  gstInMoneyAsTyped,
  TAX_HEADS,
} from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';
import { formatMoney } from '@bahi/core/money';
import { type GstPayment, schemesOf } from '@bahi/core/records';

import { AccountField } from './AccountField';

import type { RecordDialogProps } from '@/navigation/useOpenRecord';
import type { ReactNode } from 'react';

interface HeadsProps {
  control: Control<GstFormValues, unknown, GstPayment>;
  name: 'outputTax' | 'creditUsed';
}

function Heads({ control, name }: HeadsProps): ReactNode {
  const t = useText();
  const fault = useFormState({ control }).errors[name];
  const message = (fault?.root ?? fault)?.message;

  return (
    <Card title={t(`banking.gst.${name}`)} py="xs">
      <FieldRow>
        {TAX_HEADS.map((head) => (
          <MoneyField
            key={head}
            control={control}
            name={`${name}.${head}`}
            label={t(`banking.gst.heads.${head}`)}
            data-autofocus
          />
        ))}
      </FieldRow>
      {message && <Input.Error>{errorText({ message })}</Input.Error>}
    </Card>
  );
}

function GstPaymentForm({
  id,
  values,
  onClose,
}: RecordDialogProps & { values: GstFormValues }): ReactNode {
  const t = useText();
  const business = useBusiness().data;
  const save = useBooksAction(saveRecord<'gstPayment'>);
  const form = useForm({ resolver: zodResolver(gstFormSchema), defaultValues: values });
  const { control } = form;
  const [outputTax, creditUsed, charges] = useWatch({
    control,
    name: ['outputTax', 'creditUsed', 'charges'],
  });

  return (
    <FormDialog
      title={t('parties.entries.gstPayment')}
      size={720}
      form={form}
      onSave={(payment) => save('gstPayment', payment, id)}
      onClose={onClose}
      footer={<DeleteButton id={id} onDeleted={onClose} />}
    >
      {(!business || schemesOf(business).includes('regular')) && (
        <>
          <Heads control={control} name="outputTax" />
          <Heads control={control} name="creditUsed" />
        </>
      )}
      <FieldRow>
        <MoneyField control={control} name="charges" label={t('banking.gst.charges')} />
        <AccountField control={control} name="accountId" />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="date" label={t('common.date')} />
        <TextField control={control} name="note" label={t('common.note')} />
      </FieldRow>
      <FigureRow
        strong
        label={t('banking.gst.inMoney')}
        value={formatMoney(gstInMoneyAsTyped({ outputTax, creditUsed, charges }))}
      />
    </FormDialog>
  );
}

export function GstPaymentDialog({ id, onClose }: RecordDialogProps): ReactNode {
  const query = useBooksQuery(['gstPaymentForm', id], (books) => gstFormValues(books, id));
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <GstPaymentForm id={id} values={values} onClose={onClose} />}
    </LoadedDialog>
  );
}
