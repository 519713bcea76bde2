import { fromByteArray, toByteArray } from 'base64-js';

import { inChunks, type Link, type OnReply } from './link';
import { pause } from '../../pause';

import type { PrinterDevice } from '@bahi/core/printing';
import type BluetoothClassic from 'react-native-bluetooth-classic';

type Classic = typeof BluetoothClassic;

const CHUNK_BYTES = 1024;
/** A write returns once the phone has queued it, so the pace has to be kept here. */
const BYTES_PER_MS = 16;
const DRAIN_MS = 500;

export async function findPairedDevices(classic: Classic): Promise<PrinterDevice[]> {
  const paired = await classic.getBondedDevices();
  return paired
    .filter((device) => device.type !== 'LOW_ENERGY')
    .map(({ address, name }) => ({ link: 'bluetoothClassic', address, name }));
}

export async function openClassicLink(
  classic: Classic,
  address: string,
  onReply: OnReply,
): Promise<Link> {
  // Any other type of connection holds a reply back until a newline follows it.
  const device = await classic.connectToDevice(address, { connectionType: 'binary' });
  // Android ends its base64 with a newline.
  const replies = device.onDataReceived(({ data }) =>
    onReply(toByteArray(data.replace(/\s/g, ''))),
  );

  return {
    twoWay: true,
    async write(bytes) {
      for (const chunk of inChunks(bytes, CHUNK_BYTES)) {
        await device.write(fromByteArray(chunk), 'base64');
        await pause(chunk.length / BYTES_PER_MS);
      }
    },
    async close() {
      await pause(DRAIN_MS);
      replies.remove();
      await device.disconnect();
    },
  };
}
