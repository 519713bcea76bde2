import { Linking, Platform } from 'react-native';

import { findPairedDevices, openClassicLink } from './bluetooth-classic';
import { findBleDevices, openBleLink } from './bluetooth-le';
import { type Link, type OnReply, portOver } from './link';
import { openNetworkLink, RAW_PRINTING_PORT } from './network';
import { readyBle, readyClassic } from './radio';
import { findUsbPrinters, usbLink } from './usb';

import type { Printers } from '../types';
import type { PrinterDevice } from '@bahi/core/printing';

async function openLink({ link, address }: PrinterDevice, onReply: OnReply): Promise<Link> {
  switch (link) {
    case 'bluetoothLe':
      return openBleLink(await readyBle('connect'), address, onReply);
    case 'bluetoothClassic':
      return openClassicLink(await readyClassic(), address, onReply);
    case 'usb':
      return usbLink(address);
    case 'network': {
      const { default: tcp } = await import('react-native-tcp-socket');
      return openNetworkLink(tcp, { host: address, port: RAW_PRINTING_PORT }, onReply);
    }
  }
}

export const printers: Printers = {
  // iOS lets only certified accessories use Bluetooth Classic or a cable.
  links:
    Platform.OS === 'android'
      ? ['bluetoothClassic', 'bluetoothLe', 'usb', 'network']
      : ['bluetoothLe', 'network'],

  async find(link) {
    if (link === 'bluetoothLe') return findBleDevices(await readyBle('scan'));
    if (link === 'bluetoothClassic') return findPairedDevices(await readyClassic());
    return findUsbPrinters();
  },

  openPairing: () => Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS'),

  port: (device) => portOver((onReply) => openLink(device, onReply)),
};
