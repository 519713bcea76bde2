import { SimpleGrid, Radio } from '@mantine/core';
import { type ReactNode, useState } from 'react';

import { useText } from '@/providers/text';
import {
  type Editing,
  type PayOption,
  payOptionOf,
  payOptions,
  withFullPayment,
  withMoney,
} from '@bahi/core/documents';

import { PaidNowDialog } from './TotalDialogs';
import { BOXES } from '../../focus';
import { usePayWays } from '../../hooks/useEntryQueries';

import type { Paise } from '@bahi/core/money';

/** How the bill is paid. Only a party's khata can hold what is not paid now. */
export function PayChoices({ bill, change, total }: Editing & { total: Paise }): ReactNode {
  const t = useText();
  const ways = usePayWays();
  const [asking, setAsking] = useState(false);
  const chosen = payOptionOf(bill);

  function choose(choice: PayOption): void {
    if (choice === 'other') setAsking(true);
    else if (choice === 'khata') change((bill) => withMoney(bill, []));
    else if (ways) change((bill) => withFullPayment(bill, ways[choice]));
  }

  return (
    <>
      <Radio.Group label={t('documents.payment')} value={chosen} mb="xs">
        <SimpleGrid id={BOXES.payment} data-stop cols={2} spacing="xs" verticalSpacing="sm" mt={4}>
          {payOptions(t, bill).map(({ value, label }) => (
            // An arrow key clicks too, and a click on the part payment opens it again.
            <Radio
              key={value}
              value={value}
              label={label}
              iconColor="var(--onFill)"
              disabled={value === 'khata' && !bill.party}
              onClick={() => choose(value)}
            />
          ))}
        </SimpleGrid>
      </Radio.Group>
      {asking && (
        <PaidNowDialog bill={bill} change={change} total={total} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
