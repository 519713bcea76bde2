import { zodResolver } from '@hookform/resolvers/zod';
import { Stack, useMantineColorScheme } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { IoCreateOutline } from 'react-icons/io5';

import {
  Button,
  Card,
  FieldRow,
  FigureRow,
  FormDialog,
  LinesField,
  Loaded,
  Page,
  Select,
} from '@/components';
import { useBooksAction, useBooksQuery } from '@/providers/queries';
import { useBooks } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  businessFormSchema,
  businessFormValues,
  type BusinessFormValues,
  saveBusinessForm,
} from '@bahi/core/business';
import { formatPhone } from '@bahi/core/text';
import { stateLabel } from '@bahi/i18n';

import { BusinessFields } from '../components/BusinessFields';
import { LanguageSelect } from '../components/LanguageSelect';
import { SignOutButton } from '../components/SignOutButton';

function BusinessDialog({
  values,
  onClose,
}: {
  values: BusinessFormValues;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const form = useForm({ resolver: zodResolver(businessFormSchema), defaultValues: values });
  const save = useBooksAction(saveBusinessForm);

  return (
    <FormDialog
      title={t('account.business.details')}
      size={760}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <BusinessFields form={form} />
      <FieldRow>
        <LinesField
          control={form.control}
          name="bankDetails"
          label={t('account.business.bankDetails')}
        />
        <LinesField control={form.control} name="terms" label={t('account.business.terms')} />
      </FieldRow>
    </FormDialog>
  );
}

function BusinessCard(): ReactNode {
  const t = useText();
  const query = useBooksQuery(['business', 'form'], businessFormValues);
  const [editing, setEditing] = useState(false);

  return (
    <Card
      title={t('account.business.details')}
      actions={
        <Button
          variant="default"
          icon={IoCreateOutline}
          label={t('common.edit')}
          onClick={() => setEditing(true)}
        />
      }
    >
      <Loaded query={query}>
        {(values) => (
          <>
            <FigureRow label={t('common.name')} value={values.name} />
            {values.gstin && <FigureRow label={t('common.gstin')} value={values.gstin} />}
            <FigureRow label={t('common.state')} value={stateLabel(t, values.stateCode)} />
            {values.address && <FigureRow label={t('common.address')} value={values.address} />}
            {values.upiId && <FigureRow label={t('account.business.upiId')} value={values.upiId} />}
            {editing && <BusinessDialog values={values} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useText();
  const { user } = useBooks();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const themes = [
    { value: 'auto', label: t('settings.themes.system') },
    { value: 'light', label: t('settings.themes.light') },
    { value: 'dark', label: t('settings.themes.dark') },
  ] as const;

  return (
    <Page title={t('settings.title')}>
      <Stack gap="sm" maw={720}>
        {user.role === 'owner' && <BusinessCard />}
        <Card title={t('desktop.thisComputer')}>
          <FieldRow>
            <LanguageSelect />
            <Select
              label={t('settings.theme')}
              searchable={false}
              options={themes}
              value={colorScheme}
              onChange={setColorScheme}
            />
          </FieldRow>
        </Card>
        <Card title={t('settings.account')} actions={<SignOutButton />}>
          <FigureRow label={t('account.signIn.mobile')} value={formatPhone(user.phone)} />
        </Card>
      </Stack>
    </Page>
  );
}
