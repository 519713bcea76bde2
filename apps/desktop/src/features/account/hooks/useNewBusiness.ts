import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSession, useSessionState } from '@/providers/session';
import { useText } from '@/providers/text';
import {
  type BusinessForm,
  businessFormSchema,
  type BusinessFormValues,
  newBusinessFormValues,
  setUpBusiness,
} from '@bahi/core/business';

import type { BusinessFormHandle } from '../components/BusinessFields';

/** The form of a first or further business, which opens as soon as it is made. */
export function useNewBusiness(): {
  form: BusinessFormHandle;
  create: (values: BusinessForm) => Promise<void>;
} {
  const t = useText();
  const session = useSession();
  const { phone } = useSessionState();
  const form = useForm<BusinessFormValues, unknown, BusinessForm>({
    resolver: zodResolver(businessFormSchema),
    defaultValues: newBusinessFormValues(phone ?? ''),
  });
  const names = { cash: t('home.cash'), bank: t('home.bank'), godown: t('home.shop') };

  return {
    form,
    create: (values) => session.addBusiness((books) => setUpBusiness(books, values, names)),
  };
}
