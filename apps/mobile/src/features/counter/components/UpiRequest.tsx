import { Column, Notice, Text } from '@/components';
import { UpiQr } from '@/features/printing/components/UpiQr';
import { useBusiness } from '@/providers/business';
import { useText } from '@/providers/text';
import { formatRupees, type Paise } from '@bahi/core/money';
import { upiLink } from '@bahi/core/printing';

import type { ReactNode } from 'react';

/** The code that the customer scans. The app is never told whether they paid. */
export function UpiRequest({ amount }: { amount: Paise }): ReactNode {
  const t = useText();
  const business = useBusiness().data;
  if (!business) return null;

  const { upiId, name } = business;
  if (upiId === '') return <Notice tone="neutral" message={t('counter.pay.noUpiId')} />;
  return (
    <Column gap="xs">
      <Column align="center">
        <UpiQr link={upiLink({ upiId, payee: name, amount })} />
      </Column>
      <Text variant="strong" align="center">
        {formatRupees(amount)} · {upiId}
      </Text>
      <Text variant="small" tone="secondary" align="center">
        {t('counter.pay.checkUpi')}
      </Text>
    </Column>
  );
}
