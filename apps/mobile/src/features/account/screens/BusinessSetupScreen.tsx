import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen, IconButton, showToast, Toggle } from '@/components';
import { useServices } from '@/providers/services';
import { useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import { writeSetting } from '@/stores/settings';
import {
  type BusinessForm,
  businessFormSchema,
  type BusinessFormValues,
  newBusinessFormValues,
  setUpBusiness,
} from '@bahi/core/business';
import { formatPhone } from '@bahi/core/text';

import { BusinessFields } from '../components/BusinessFields';
import { Failure } from '../components/Failure';
import { CATALOGUE_WANTED } from '../hooks/useCatalogueOffer';
import { useSignOut } from '../hooks/useSignOut';

/** Makes the first business or a further one. Its Home opens as soon as it is made. */
export function BusinessSetupScreen(): ReactNode {
  const t = useText();
  const { session, settings } = useServices();
  const signOut = useSignOut();
  const phone = useSessionState((state) => state.phone) ?? '';
  const isFirst = useSessionState((state) => state.business === null);
  const whyNoBusiness = useSessionState((state) => state.problem);
  const [wantsCatalogue, setWantsCatalogue] = useState(false);
  const form = useForm<BusinessFormValues, unknown, BusinessForm>({
    resolver: zodResolver(businessFormSchema),
    defaultValues: newBusinessFormValues(formatPhone(phone)),
  });

  function create(values: BusinessForm): Promise<void> {
    return session.addBusiness(async (books) => {
      await setUpBusiness(books, values, {
        cash: t('home.cash'),
        bank: t('home.bank'),
        godown: t('home.shop'),
      });
      if (wantsCatalogue) writeSetting(settings, CATALOGUE_WANTED, books.businessId);
    });
  }

  return (
    <FormScreen
      title={t(isFirst ? 'account.business.setUp' : 'account.business.add')}
      exit={isFirst ? 'none' : 'close'}
      actions={
        isFirst && (
          <IconButton
            icon="log-out-outline"
            label={t('account.signOut.action')}
            onPress={signOut}
          />
        )
      }
      form={form}
      saveLabel={t('account.business.create')}
      onSave={create}
      onSaved={() => showToast(t('common.saved'))}
    >
      <Failure error={whyNoBusiness} />
      <BusinessFields
        form={form}
        underShopType={
          <Toggle
            label={t('account.business.catalogue')}
            value={wantsCatalogue}
            onChange={setWantsCatalogue}
          />
        }
      />
    </FormScreen>
  );
}
