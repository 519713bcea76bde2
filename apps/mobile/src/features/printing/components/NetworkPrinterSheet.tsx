import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button, Sheet, TextField } from '@/components';
import { useText } from '@/providers/text';
import { networkPrinterFormSchema, type PrinterDevice } from '@bahi/core/printing';

import type { ReactNode } from 'react';

interface NetworkPrinterSheetProps {
  onPick: (device: PrinterDevice) => void;
  onClose: () => void;
}

export function NetworkPrinterSheet({ onPick, onClose }: NetworkPrinterSheetProps): ReactNode {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(networkPrinterFormSchema),
    defaultValues: { address: '' },
  });

  return (
    <Sheet
      title={t('printing.printer.ways.network')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit(onPick)} />}
    >
      <TextField
        control={control}
        name="address"
        keyboardType="decimal-pad"
        label={t('printing.printer.ipAddress')}
        hint={t('printing.printer.ipAddressHint')}
        placeholder="192.168.1.50"
      />
    </Sheet>
  );
}
