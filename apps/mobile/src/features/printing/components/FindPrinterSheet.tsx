import { Button, EmptyState, Menu, MenuRow, Notice, Sheet, Spinner } from '@/components';
import { useServices } from '@/providers/services';
import { i18n, useText } from '@/providers/text';
import { describeError } from '@bahi/i18n';

import { useFoundPrinters } from '../hooks/useFoundPrinters';
import { isBluetoothRefused, PRINTER_ICONS } from '../printer-ways';

import type { PrinterDevice } from '@bahi/core/printing';
import type { ReactNode } from 'react';

interface FindPrinterSheetProps {
  way: 'bluetooth' | 'usb';
  onPick: (device: PrinterDevice) => void;
  onClose: () => void;
}

export function FindPrinterSheet({ way, onPick, onClose }: FindPrinterSheetProps): ReactNode {
  const t = useText();
  const { printers, openSystemSettings } = useServices();
  const { devices, isSearching, error, searchAgain } = useFoundPrinters(
    way === 'usb' ? ['usb'] : ['bluetoothClassic', 'bluetoothLe'],
  );
  const canPair = way === 'bluetooth' && printers.links.includes('bluetoothClassic');

  const footer = (
    <>
      <Button
        variant="tinted"
        icon="refresh"
        label={t('printing.printer.searchAgain')}
        disabled={isSearching}
        onPress={searchAgain}
      />
      {canPair && (
        <Button variant="plain" label={t('printing.printer.pair')} onPress={printers.openPairing} />
      )}
    </>
  );

  return (
    <Sheet title={t(`printing.printer.ways.${way}`)} onClose={onClose} footer={footer}>
      {error && (
        <Notice
          tone="bad"
          message={describeError(i18n, error)}
          onPress={isBluetoothRefused(error) ? openSystemSettings : undefined}
        />
      )}
      {devices.length > 0 && (
        <Menu>
          {devices.map((device) => (
            <MenuRow
              key={device.link + device.address}
              icon={PRINTER_ICONS[way]}
              label={device.name}
              hint={device.link === 'bluetoothClassic' ? t('printing.printer.paired') : undefined}
              onPress={() => onPick(device)}
            />
          ))}
        </Menu>
      )}
      {isSearching && <Spinner />}
      {!isSearching && !error && devices.length === 0 && (
        <EmptyState
          icon="print-outline"
          title={t('printing.printer.nothingFound')}
          message={t('printing.printer.nothingFoundHint')}
        />
      )}
    </Sheet>
  );
}
