import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';

import { Chips, DateField, FormScreen, ListCard, LoadedScreen } from '@/components';
import { useBooksAction } from '@/providers/queries';
import { useToday } from '@/providers/session';
import { useText } from '@/providers/text';
import { formatRupees } from '@bahi/core/money';
import { FREQUENCIES, numberText, type Schedule } from '@bahi/core/records';
import {
  recurringFormSchema,
  type RecurringSetup,
  saveRecurring,
  suggestedDate,
} from '@bahi/core/recurring';

import { PauseAndStop } from '../components/PauseAndStop';
import { useRecurringSetup } from '../hooks/useRecurring';

import type { ReactNode } from 'react';

function SetupForm({
  templateId,
  template,
  recurring,
  values,
}: RecurringSetup & { templateId: string }): ReactNode {
  const t = useText();
  const today = useToday();
  const save = useBooksAction(saveRecurring);
  const form = useForm({ resolver: zodResolver(recurringFormSchema), defaultValues: values });
  const [frequency, nextDate] = useWatch({
    control: form.control,
    name: ['frequency', 'nextDate'],
  });

  function changeFrequency(chosen: Schedule['frequency']): void {
    form.setValue('frequency', chosen, { shouldDirty: true });
    if (nextDate === suggestedDate(template, frequency, today)) {
      form.setValue('nextDate', suggestedDate(template, chosen, today));
    }
  }

  return (
    <FormScreen
      title={t('recurring.setUp')}
      form={form}
      onSave={(typed) => save(templateId, typed)}
    >
      <ListCard
        title={template.party?.name ?? ''}
        subtitle={numberText(template.number)}
        value={formatRupees(template.grandTotal)}
      />
      <Chips
        label={t('recurring.frequency')}
        options={FREQUENCIES.map((value) => ({
          value,
          label: t(`recurring.frequencies.${value}`),
        }))}
        value={frequency}
        onChange={changeFrequency}
      />
      <DateField
        control={form.control}
        name="nextDate"
        label={t('recurring.nextDate')}
        hint={t('recurring.explained')}
      />
      <DateField
        control={form.control}
        name="endDate"
        label={t('recurring.endDate')}
        placeholder={t('recurring.noEnd')}
        optional
      />
      {recurring && <PauseAndStop schedule={recurring.schedule} />}
    </FormScreen>
  );
}

export function RecurringSetupScreen(): ReactNode {
  const templateId = String(useLocalSearchParams().templateId);
  return (
    <LoadedScreen query={useRecurringSetup(templateId)}>
      {(setup) => <SetupForm templateId={templateId} {...setup} />}
    </LoadedScreen>
  );
}
