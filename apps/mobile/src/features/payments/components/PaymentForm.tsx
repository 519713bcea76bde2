import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { Chips, errorText, FormScreen, PickerButton, TextField } from '@/components';
import { AccountField } from '@/features/banking/components/AccountField';
import { AmountAndDate } from '@/features/banking/components/AmountAndDate';
import { PartyPicker } from '@/features/parties/components/PartyPicker';
import { useBooksAction } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import { accountForMode, accountKindOf } from '@bahi/core/banking';
import { shortBalanceText } from '@bahi/core/parties';
import {
  modeOptions,
  paymentFormSchema,
  type PaymentFormValues,
  planAsTyped,
  savePayment,
  usualParty,
} from '@bahi/core/payments';

import { AmountShortcuts } from './AmountShortcuts';
import { DebtChoices } from './DebtChoices';
import { useOpenDebts } from '../hooks/usePayment';

import type { PaymentMode } from '@bahi/core/records';

function openReceipt(id: string): void {
  router.replace(`/payment/${id}`);
}

export function PaymentForm({ id, values }: { id?: string; values: PaymentFormValues }): ReactNode {
  const t = useText();
  const books = useBooks();
  const save = useBooksAction(savePayment);
  const form = useForm({ resolver: zodResolver(paymentFormSchema), defaultValues: values });
  const { control } = form;
  const party = useController({ control, name: 'partyId' });
  const [amount, waived, chosenIds, mode] = useWatch({
    control,
    name: ['amount', 'waived', 'chosenIds', 'mode'],
  });
  const [picking, setPicking] = useState(values.partyId === '');

  const { direction } = values;
  const open = useOpenDebts({ direction, partyId: party.field.value, paymentId: id }).data;
  const plan = open && planAsTyped(open, { amount, waived, chosenIds });
  const balance = open?.balance ? shortBalanceText(t, open.balance) : undefined;

  function changeParty(partyId: string): void {
    party.field.onChange(partyId);
    form.setValue('chosenIds', []);
    form.setValue('waived', '');
  }

  async function changeMode(next: PaymentMode): Promise<void> {
    if (accountKindOf(next) !== accountKindOf(mode)) {
      form.setValue('accountId', await accountForMode(books, next));
    }
    form.setValue('mode', next, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(`payments.title.${direction}`)}
      subtitle={open && open.refundable !== null ? t('payments.refund') : undefined}
      form={form}
      onSave={(payment) => save(payment, id)}
      onSaved={id ? undefined : openReceipt}
    >
      <PickerButton
        label={t(`payments.party.${direction}`)}
        text={open?.party.name}
        hint={balance}
        error={errorText(party.fieldState.error)}
        onPress={() => setPicking(true)}
      />
      <AmountAndDate
        control={control}
        name="amount"
        dateName="date"
        onChangeText={() => form.setValue('waived', '')}
      />
      {plan && <AmountShortcuts form={form} plan={plan} />}
      <Chips
        label={t('payments.mode')}
        options={modeOptions(t)}
        value={mode}
        onChange={changeMode}
      />
      <AccountField control={control} name="accountId" kind={accountKindOf(mode)} />
      {(mode !== 'cash' || values.reference !== '') && (
        <TextField control={control} name="reference" kind="code" label={t('payments.reference')} />
      )}
      {plan && open.debts.length > 0 && (
        <DebtChoices
          debts={open.debts}
          plan={plan}
          chosenIds={chosenIds}
          onChange={(ids) => form.setValue('chosenIds', ids, { shouldDirty: true })}
        />
      )}
      <TextField control={control} name="note" label={t('common.note')} />
      {picking && (
        <PartyPicker
          type={usualParty(direction)}
          onPick={(picked) => changeParty(picked.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </FormScreen>
  );
}
