import { type ReactNode, useState } from 'react';

import { Button, Pair, Sheet, TextField } from '@/components';
import { useText } from '@/providers/text';
import { formatRupees, type Paise } from '@bahi/core/money';
import { dotted } from '@bahi/core/text';

import { UpiRequest } from './UpiRequest';

import type { Tender, TenderFormValues } from '@bahi/core/counter';
import type { Control } from 'react-hook-form';

interface SplitFieldsProps {
  control: Control<TenderFormValues, unknown, Tender>;
  upiPart: Paise;
}

/** The QR code has a sheet of its own, since the keyboard would cover it under these fields. */
export function SplitFields({ control, upiPart }: SplitFieldsProps): ReactNode {
  const t = useText();
  const [showsQr, setShowsQr] = useState(false);
  const closeQr = (): void => setShowsQr(false);

  return (
    <>
      <TextField control={control} name="cash" kind="money" label={t('counter.pay.cashGiven')} />
      <Pair>
        <TextField control={control} name="upi" kind="money" label={t('common.modes.upi')} />
        <TextField control={control} name="card" kind="money" label={t('common.modes.card')} />
      </Pair>
      {upiPart > 0 && (
        <Button
          variant="tinted"
          icon="qr-code-outline"
          label={dotted(t('printing.upiQr'), formatRupees(upiPart))}
          onPress={() => setShowsQr(true)}
        />
      )}
      {showsQr && (
        <Sheet
          title={t('printing.upiQr')}
          onClose={closeQr}
          footer={<Button label={t('common.done')} onPress={closeQr} />}
        >
          <UpiRequest amount={upiPart} />
        </Sheet>
      )}
    </>
  );
}
