import {
  Button,
  Card,
  Chips,
  Column,
  Divider,
  IconButton,
  IconTile,
  Row,
  Text,
  Toggle,
} from '@/components';
import { useText } from '@/providers/text';
import { type PrinterDevice, ROLL_SIZES, testPageRows } from '@bahi/core/printing';

import { usePrinterSetup } from '../hooks/usePrinterSetup';
import { useThermalPrinter } from '../hooks/useThermalPrinter';
import { WAY_OF_LINK } from '../printer-ways';

import type { ReactNode } from 'react';

const WIDTH_OPTIONS = ROLL_SIZES.map((size) => ({ value: size, label: size }));
const SWITCHES = ['afterEachSale', 'cut', 'drawer'] as const;

/** The printer in use, with its settings. */
export function PrinterCard({ device }: { device: PrinterDevice }): ReactNode {
  const t = useText();
  const thermal = useThermalPrinter();
  const [setup, update] = usePrinterSetup();

  return (
    <Card>
      <Row>
        <IconTile icon="print" tone="good" />
        <Column gap="none" fill>
          <Text variant="strong">{device.name}</Text>
          <Text variant="small" tone="secondary">
            {t(`printing.printer.ways.${WAY_OF_LINK[device.link]}`)}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('common.remove')}
          onPress={() => update({ device: null })}
        />
      </Row>
      <Divider />
      <Column gap="xs">
        <Chips
          label={t('printing.printer.width')}
          options={WIDTH_OPTIONS}
          value={setup.paper}
          onChange={(paper) => update({ paper })}
        />
        {SWITCHES.map((name) => (
          <Toggle
            key={name}
            label={t(`printing.printer.${name}`)}
            value={setup[name]}
            onChange={(isOn) => update({ [name]: isOn })}
          />
        ))}
      </Column>
      <Button
        icon="receipt-outline"
        label={t('printing.printer.test')}
        onPress={async () => thermal?.print(await testPageRows(setup.paper, t))}
      />
    </Card>
  );
}
