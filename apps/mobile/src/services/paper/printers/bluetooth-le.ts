import { fromByteArray, toByteArray } from 'base64-js';

import { Problem } from '@bahi/core/problems';

import { inChunks, type Link, type OnReply } from './link';
import { pause } from '../../pause';

import type { PrinterDevice } from '@bahi/core/printing';
import type { BleError, BleManager, Characteristic, Device } from 'react-native-ble-plx';

const SCAN_MS = 4000;
const CONNECT_TIMEOUT_MS = 8000;
/** Larger writes overrun cheap printers, even where the link could carry them. */
const LARGEST_CHUNK = 100;
const PACKET_HEADER = 3;
/** Every link carries this much. Android may report no MTU at all, whatever the types say. */
const SMALLEST_MTU = 23;
const UNACKNOWLEDGED_GAP_MS = 20;
/** Unacknowledged writes may still be queued in the phone, and closing would throw them away. */
const DRAIN_MS = 500;

/** How the ids of the characteristics that receipt printers listen on begin. */
const PRINTER_INPUTS = ['00002af1-', '49535343-8841-', 'bef8d6c9-', '0000ff02-', '0000ffe1-'];

/** The library's code for a scan that Android 11 or older refuses while Location is off. */
const LOCATION_IS_OFF = 601;

function scanFailure(error: BleError): Error {
  return error.errorCode === LOCATION_IS_OFF ? new Problem('printing.locationNeeded') : error;
}

/** Many printers advertise no service, so every device with a name is listed. */
export async function findBleDevices(manager: BleManager): Promise<PrinterDevice[]> {
  const found = new Map<string, PrinterDevice>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const scanned = new Promise((resolve, reject) => {
    timer = setTimeout(resolve, SCAN_MS);
    manager
      .startDeviceScan(null, null, (error, device) => {
        if (error) reject(scanFailure(error));
        const name = device?.name ?? device?.localName;
        if (device && name) found.set(device.id, { link: 'bluetoothLe', address: device.id, name });
      })
      .catch(reject);
  });
  try {
    await scanned;
  } finally {
    clearTimeout(timer);
    await manager.stopDeviceScan();
  }
  return [...found.values()];
}

async function characteristicsOf(device: Device): Promise<Characteristic[]> {
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

function printerInput(characteristics: Characteristic[]): Characteristic {
  const writable = characteristics.filter(
    (each) => each.isWritableWithResponse || each.isWritableWithoutResponse,
  );
  const [input] = PRINTER_INPUTS.flatMap((id) =>
    writable.filter(({ uuid }) => uuid.startsWith(id)),
  );
  if (!input) throw new Problem('printing.notAPrinter');
  return input;
}

async function writeChunk(input: Characteristic, chunk: Uint8Array): Promise<void> {
  if (input.isWritableWithResponse) {
    await input.writeWithResponse(fromByteArray(chunk));
  } else {
    await input.writeWithoutResponse(fromByteArray(chunk));
    await pause(UNACKNOWLEDGED_GAP_MS);
  }
}

async function linkTo(device: Device, onReply: OnReply): Promise<Link> {
  const characteristics = await characteristicsOf(device);
  const input = printerInput(characteristics);
  const output = characteristics.find(
    (each) => each.serviceUUID === input.serviceUUID && each.isNotifiable,
  );
  // The monitor ends with the connection. If that drops early, the next write says so.
  output?.monitor((_error, changed) => changed?.value && onReply(toByteArray(changed.value)));

  return {
    twoWay: output !== undefined,
    async write(bytes) {
      const size = Math.min((device.mtu || SMALLEST_MTU) - PACKET_HEADER, LARGEST_CHUNK);
      for (const chunk of inChunks(bytes, size)) await writeChunk(input, chunk);
    },
    async close() {
      if (!input.isWritableWithResponse) await pause(DRAIN_MS);
      await device.cancelConnection();
    },
  };
}

export async function openBleLink(
  manager: BleManager,
  address: string,
  onReply: OnReply,
): Promise<Link> {
  const device = await manager.connectToDevice(address, {
    requestMTU: LARGEST_CHUNK + PACKET_HEADER,
    timeout: CONNECT_TIMEOUT_MS,
  });
  try {
    return await linkTo(await device.discoverAllServicesAndCharacteristics(), onReply);
  } catch (error) {
    await device.cancelConnection();
    throw error;
  }
}
