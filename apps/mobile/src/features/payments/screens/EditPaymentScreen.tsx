import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { LoadedScreen } from '@/components';
import { useEditedId } from '@/navigation/useRouteId';

import { PaymentForm } from '../components/PaymentForm';
import { usePaymentFormValues } from '../hooks/usePayment';

import type { ReactNode } from 'react';

const idParam = z.uuid().optional().catch(undefined);
const params = z.object({
  direction: z.enum(['in', 'out']).catch('in'),
  partyId: idParam,
  billId: idParam,
});

export function EditPaymentScreen(): ReactNode {
  const id = useEditedId();
  const query = usePaymentFormValues(id, params.parse(useLocalSearchParams()));
  return (
    <LoadedScreen query={query}>{(values) => <PaymentForm id={id} values={values} />}</LoadedScreen>
  );
}
