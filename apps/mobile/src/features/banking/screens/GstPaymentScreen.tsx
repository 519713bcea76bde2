import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { type Control, useForm, useFormState, useWatch } from 'react-hook-form';

import {
  DateField,
  DateInput,
  errorText,
  FigureRow,
  LoadedScreen,
  Notice,
  Pair,
  Section,
  showError,
  TextField,
} from '@/components';
import { useEditedId } from '@/navigation/useRouteId';
import { useBusiness } from '@/providers/business';
import { useBooksAction } from '@/providers/queries';
import { useBooks, useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  gstFormSchema,
  type GstFormValues,
  gstInMoneyAsTyped,
  gstOwedUpTo,
  lastMonthEnd,
  TAX_HEADS,
} from '@bahi/core/banking';
import { saveRecord } from '@bahi/core/books';
import { formatMoney } from '@bahi/core/money';
import { schemesOf } from '@bahi/core/records';

import { AccountField } from '../components/AccountField';
import { EntryForm } from '../components/EntryForm';
import { useGstFormValues } from '../hooks/useFormValues';

import type { Day } from '@bahi/core/dates';
import type { GstPayment } from '@bahi/core/records';

type GstControl = Control<GstFormValues, unknown, GstPayment>;

function Heads({
  control,
  name,
}: {
  control: GstControl;
  name: 'outputTax' | 'creditUsed';
}): ReactNode {
  const t = useText();
  const title = t(`banking.gst.${name}`);
  const fault = useFormState({ control }).errors[name];
  const ofAllHeads = fault?.root ?? fault;
  const error = ofAllHeads?.message && errorText(ofAllHeads);
  const [igst, ...halves] = TAX_HEADS.map((head) => (
    <TextField
      key={head}
      control={control}
      name={`${name}.${head}`}
      kind="money"
      label={t(`banking.gst.heads.${head}`)}
      accessibilityHint={title}
    />
  ));

  return (
    <Section title={title}>
      {igst}
      <Pair>{halves}</Pair>
      {!!error && <Notice tone="bad" icon="alert-circle-outline" message={error} />}
    </Section>
  );
}

function PaidInMoney({ control }: { control: GstControl }): ReactNode {
  const t = useText();
  const [outputTax, creditUsed, charges] = useWatch({
    control,
    name: ['outputTax', 'creditUsed', 'charges'],
  });
  const amount = gstInMoneyAsTyped({ outputTax, creditUsed, charges });
  return <FigureRow strong label={t('banking.gst.inMoney')} value={formatMoney(amount)} />;
}

function GstForm({ id, values }: { id?: string; values: GstFormValues }): ReactNode {
  const t = useText();
  const books = useBooks();
  const business = useBusiness().data;
  const hasChargedTax = !business || schemesOf(business).includes('regular');
  const form = useForm({ resolver: zodResolver(gstFormSchema), defaultValues: values });
  const { control } = form;
  const save = useBooksAction(saveRecord<'gstPayment'>);
  const [upTo, setUpTo] = useState(lastMonthEnd(useToday()));

  async function fillUpTo(day: Day): Promise<void> {
    const { outputTax, creditUsed } = await gstOwedUpTo(books, day);
    setUpTo(day);
    form.setValue('outputTax', outputTax);
    form.setValue('creditUsed', creditUsed);
  }

  return (
    <EntryForm
      id={id}
      title={t('parties.entries.gstPayment')}
      form={form}
      summary={<PaidInMoney control={control} />}
      onSave={(payment) => save('gstPayment', payment, id)}
    >
      {hasChargedTax && (
        <>
          {!id && (
            <DateInput
              label={t('banking.gst.upTo')}
              hint={t('banking.gst.hint')}
              value={upTo}
              onChange={(day) => fillUpTo(day).catch(showError)}
            />
          )}
          <Heads control={control} name="outputTax" />
          <Heads control={control} name="creditUsed" />
        </>
      )}
      <TextField control={control} name="charges" kind="money" label={t('banking.gst.charges')} />
      <AccountField control={control} name="accountId" />
      <DateField control={control} name="date" label={t('common.date')} />
      <TextField control={control} name="note" label={t('common.note')} />
    </EntryForm>
  );
}

export function GstPaymentScreen(): ReactNode {
  const id = useEditedId();
  const query = useGstFormValues(id);
  return (
    <LoadedScreen query={query}>{(values) => <GstForm id={id} values={values} />}</LoadedScreen>
  );
}
