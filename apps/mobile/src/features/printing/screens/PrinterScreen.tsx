import { type ReactNode, useState } from 'react';

import { EmptyState, Menu, MenuRow, Screen } from '@/components';
import { useServices } from '@/providers/services';
import { useText } from '@/providers/text';

import { FindPrinterSheet } from '../components/FindPrinterSheet';
import { NetworkPrinterSheet } from '../components/NetworkPrinterSheet';
import { PrinterCard } from '../components/PrinterCard';
import { usePrinterSetup } from '../hooks/usePrinterSetup';
import { PRINTER_ICONS, type PrinterWay, WAY_OF_LINK } from '../printer-ways';

import type { PrinterDevice } from '@bahi/core/printing';

export function PrinterScreen(): ReactNode {
  const t = useText();
  const { printers } = useServices();
  const [{ device }, update] = usePrinterSetup();
  const [adding, setAdding] = useState<PrinterWay | null>(null);
  const ways = [...new Set(printers.links.map((link) => WAY_OF_LINK[link]))];

  function close(): void {
    setAdding(null);
  }

  function pick(picked: PrinterDevice): void {
    update({ device: picked });
    close();
  }

  return (
    <Screen title={t('printing.printer.title')}>
      {device ? (
        <PrinterCard device={device} />
      ) : (
        <EmptyState
          icon="print-outline"
          title={t('printing.printer.none')}
          message={t('printing.printer.noneHint')}
        />
      )}
      <Menu title={t(device ? 'printing.printer.change' : 'printing.printer.add')}>
        {ways.map((way) => (
          <MenuRow
            key={way}
            icon={PRINTER_ICONS[way]}
            label={t(`printing.printer.ways.${way}`)}
            onPress={() => setAdding(way)}
          />
        ))}
      </Menu>
      {adding === 'network' && <NetworkPrinterSheet onPick={pick} onClose={close} />}
      {adding && adding !== 'network' && (
        <FindPrinterSheet way={adding} onPick={pick} onClose={close} />
      )}
    </Screen>
  );
}
