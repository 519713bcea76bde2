import { toByteArray } from 'base64-js';

import { sendToPrinter } from '@bahi/core/printing';

import { openClassicLink } from './bluetooth-classic';
import { findBleDevices, openBleLink } from './bluetooth-le';
import { portOver } from './link';

const JOB = Uint8Array.from({ length: 250 }, (_, index) => index);
const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** Takes one write at a time, and fails once `dropsAfter` have gone through. */
function radio(dropsAfter = Infinity) {
  const link = { writes: [], isWriting: false, isOpen: true };
  link.write = async (base64) => {
    if (link.isWriting) throw new Error('Two writes were in flight');
    if (link.writes.length === dropsAfter) link.isOpen = false;
    if (!link.isOpen) throw new Error('The device was disconnected');
    link.isWriting = true;
    await Promise.resolve();
    link.writes.push([...toByteArray(base64)]);
    link.isWriting = false;
  };
  link.close = async () => {
    if (!link.isOpen) throw new Error('The device is not connected');
    link.isOpen = false;
  };
  return link;
}

describe('Bluetooth LE', () => {
  function portTo(link, { mtu = 23, id = '2af1', acknowledges = true } = {}) {
    const writing = acknowledges
      ? { isWritableWithResponse: true, writeWithResponse: link.write }
      : { isWritableWithoutResponse: true, writeWithoutResponse: link.write };
    const device = {
      mtu,
      discoverAllServicesAndCharacteristics: async () => device,
      services: async () => [{ characteristics: async () => [{ uuid: uuid(id), ...writing }] }],
      cancelConnection: link.close,
    };
    const manager = { connectToDevice: async () => device };
    return portOver((onReply) => openBleLink(manager, 'printer', onReply));
  }

  test('a search that needs Location switched on says so', async () => {
    const manager = {
      startDeviceScan: async (_services, _options, listener) => listener({ errorCode: 601 }, null),
      stopDeviceScan: async () => undefined,
    };

    await expect(findBleDevices(manager)).rejects.toThrow('printing.locationNeeded');
  });

  test.each([
    [{ mtu: 23 }, 20],
    [{ mtu: null }, 20],
    [{ mtu: 517 }, 100],
    [{ mtu: 103, acknowledges: false }, 100],
  ])('with %j a job arrives whole, in chunks of %i bytes', async (device, size) => {
    const link = radio();

    await sendToPrinter(portTo(link, device), JOB);

    expect(link.writes.flat()).toEqual([...JOB]);
    expect(Math.max(...link.writes.map(({ length }) => length))).toBe(size);
    expect(link.isOpen).toBe(false);
  });

  test('a link that drops halfway is reported as unreachable', async () => {
    const link = radio(3);

    await expect(sendToPrinter(portTo(link), JOB)).rejects.toThrow('printing.unreachable');
    expect(link.writes).toHaveLength(3);
  });

  test('a device that is no receipt printer is sent nothing and let go', async () => {
    const link = radio();

    await expect(sendToPrinter(portTo(link, { id: 'ae01' }), JOB)).rejects.toThrow(
      'printing.notAPrinter',
    );
    expect(link).toMatchObject({ writes: [], isOpen: false });
  });
});

describe('Bluetooth Classic', () => {
  const LONG_JOB = new Uint8Array(2500).fill(0xff);

  function portTo(link, reply = 'Eg==\n') {
    let hear;
    const device = {
      onDataReceived(listener) {
        hear = listener;
        return { remove() {} };
      },
      async write(data, encoding) {
        expect(encoding).toBe('base64');
        await link.write(data);
        hear({ data: reply });
      },
      disconnect: link.close,
    };
    const classic = { connectToDevice: async () => device };
    return portOver((onReply) => openClassicLink(classic, 'printer', onReply));
  }

  test('a job follows the paper query a kilobyte at a time', async () => {
    const link = radio();

    await sendToPrinter(portTo(link), LONG_JOB);

    expect(link.writes.map(({ length }) => length)).toEqual([3, 1024, 1024, 452]);
  });

  test('a link that drops halfway is reported as unreachable', async () => {
    await expect(sendToPrinter(portTo(radio(2)), LONG_JOB)).rejects.toThrow('printing.unreachable');
  });

  test('a printer that says it has no paper is believed', async () => {
    await expect(sendToPrinter(portTo(radio(), 'cg==\n'), LONG_JOB)).rejects.toThrow(
      'printing.outOfPaper',
    );
  });
});
