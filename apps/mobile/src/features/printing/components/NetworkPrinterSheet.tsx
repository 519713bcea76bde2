import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet, TextField } from '@/components';
import { useText } from '@/providers/text';
import { networkPrinterFormSchema, type PrinterDevice } from '@bahi/core/printing';

import type { ReactNode } from 'react';

interface NetworkPrinterSheetProps {
  onPick: (device: PrinterDevice) => void;
  onClose: () => void;
}

export function NetworkPrinterSheet({ onPick, onClose }: NetworkPrinterSheetProps): ReactNode {
  const t = useText();
  const form = useForm({
    resolver: zodResolver(networkPrinterFormSchema),
    defaultValues: { address: '' },
  });

  return (
    <FormSheet
      title={t('printing.printer.ways.network')}
      form={form}
      doneLabel={t('common.save')}
      onDone={onPick}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="address"
        keyboardType="decimal-pad"
        label={t('printing.printer.ipAddress')}
        hint={t('printing.printer.ipAddressHint')}
        placeholder="192.168.1.50"
        autoFocus
      />
    </FormSheet>
  );
}
