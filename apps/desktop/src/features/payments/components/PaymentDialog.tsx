import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  FormDialog,
  LoadedDialog,
  MoneyField,
  SelectField,
  showError,
  TextField,
  useField,
} from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { PartyLookup } from '@/features/parties/components/PartyLookup';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import { getRecord } from '@bahi/core/books';
import { shortBalanceText } from '@bahi/core/parties';
import {
  modeOptions,
  newPaymentFormValues,
  paymentFormSchema,
  type PaymentFormValues,
  paymentFormValues,
  type PaymentStart,
  readNamedDebts,
  savePayment,
  usualParty,
} from '@bahi/core/payments';

import { PaymentPlanView } from './PaymentPlanView';

import type { PaymentMode } from '@bahi/core/records';
import type { ReactNode } from 'react';

interface PaymentFormProps {
  /** Without one, the payment is new. */
  id?: string;
  onClose: () => void;
}

function PaymentForm({
  id,
  values,
  onClose,
}: PaymentFormProps & { values: PaymentFormValues }): ReactNode {
  const t = useText();
  const books = useBooks();
  const save = useBooksAction(savePayment);
  const form = useForm({ resolver: zodResolver(paymentFormSchema), defaultValues: values });
  const { control, setValue } = form;
  const {
    value: partyId,
    onChange: setPartyId,
    error: partyError,
  } = useField({ control, name: 'partyId' });
  const mode = useWatch({ control, name: 'mode' });
  const { direction } = values;

  const target = { direction, partyId: String(partyId), paymentId: id };
  const open = useBooksQuery(['openDebts', target], async () =>
    partyId ? readNamedDebts(books, target) : null,
  ).data;
  const isRefund = open && open.refundable !== null;
  const balance = open?.balance ? shortBalanceText(t, open.balance) : undefined;

  function changeParty(party: { id: string }): void {
    setPartyId(party.id);
    setValue('chosenIds', []);
    setValue('waived', '');
    form.setFocus('amount');
  }

  async function matchAccount(next: PaymentMode): Promise<void> {
    if (accountKindOf(next) !== accountKindOf(mode))
      setValue('accountId', await accountForMode(books, next));
  }

  return (
    <FormDialog
      title={t(isRefund ? 'payments.refund' : `payments.title.${direction}`)}
      size={800}
      form={form}
      onSave={(payment) => save(payment, id)}
      onClose={onClose}
    >
      <FieldRow>
        <PartyLookup
          label={t(`payments.party.${direction}`)}
          type={usualParty(direction)}
          chosen={open?.party.name}
          description={balance}
          error={partyError}
          data-autofocus={values.partyId === '' || undefined}
          onPick={changeParty}
        />
        <FieldRow>
          <MoneyField
            control={control}
            name="amount"
            label={t('common.amount')}
            data-autofocus
            onTyped={() => setValue('waived', '')}
          />
          <DateField control={control} name="date" label={t('common.date')} />
        </FieldRow>
      </FieldRow>
      <FieldRow>
        <FieldRow>
          <SelectField
            control={control}
            name="mode"
            label={t('payments.mode')}
            options={modeOptions(t)}
            onChosen={(next) => matchAccount(next).catch(showError)}
          />
          <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
        </FieldRow>
        <FieldRow>
          {(mode !== 'cash' || values.reference !== '') && (
            <TextField control={control} name="reference" label={t('payments.reference')} />
          )}
          <TextField control={control} name="note" label={t('common.note')} />
        </FieldRow>
      </FieldRow>
      {open && <PaymentPlanView form={form} open={open} />}
    </FormDialog>
  );
}

export function PaymentDialog({
  id,
  onClose,
  ...start
}: PaymentFormProps & PaymentStart): ReactNode {
  const query = useBooksQuery(['paymentForm', id, start], async (books) =>
    id
      ? paymentFormValues(await getRecord(books, 'payment', id))
      : newPaymentFormValues(books, start),
  );
  return (
    <LoadedDialog query={query} onClose={onClose}>
      {(values) => <PaymentForm id={id} values={values} onClose={onClose} />}
    </LoadedDialog>
  );
}
