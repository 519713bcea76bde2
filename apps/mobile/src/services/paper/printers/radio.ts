import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { Problem } from '@bahi/core/problems';

import type { BleManager, State } from 'react-native-ble-plx';
import type BluetoothClassic from 'react-native-bluetooth-classic';

// Each Bluetooth library is loaded here, on first use, and handed on once it is allowed and on.

type Purpose = 'scan' | 'connect';

const ANDROID_12 = 31;
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

function permissionsFor(purpose: Purpose): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version >= ANDROID_12) {
    return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  }
  return purpose === 'scan' ? [LOCATION] : [];
}

let lastRequest: Promise<unknown> = Promise.resolve();

async function askPermission(purpose: Purpose): Promise<void> {
  const permissions = permissionsFor(purpose);
  if (permissions.length === 0) return;

  // Android turns down a request made while another is on the screen.
  const request = lastRequest.then(() => PermissionsAndroid.requestMultiple(permissions));
  lastRequest = Promise.allSettled([request]);
  const answers = Object.values(await request);
  if (answers.every((answer) => answer === 'granted')) return;
  if (permissions.includes(LOCATION)) throw new Problem('printing.locationNeeded');
  throw new Problem('printing.bluetoothRefused');
}

/** On iOS the state stays unknown until the person has answered the permission prompt. */
function knownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const changes = manager.onStateChange((state) => {
      if (state === 'Unknown' || state === 'Resetting') return;
      changes.remove();
      resolve(state);
    }, true);
  });
}

let bleManager: BleManager | undefined;

export async function readyBle(purpose: Purpose): Promise<BleManager> {
  await askPermission(purpose);
  const ble = await import('react-native-ble-plx');
  bleManager ??= new ble.BleManager();

  const state = await knownState(bleManager);
  if (state === 'Unauthorized') throw new Problem('printing.bluetoothRefused');
  if (state !== 'PoweredOn') throw new Problem('printing.bluetoothOff');
  return bleManager;
}

/** Android only. */
export async function readyClassic(): Promise<typeof BluetoothClassic> {
  await askPermission('connect');
  const { default: classic } = await import('react-native-bluetooth-classic');
  if (!(await classic.isBluetoothEnabled())) throw new Problem('printing.bluetoothOff');
  return classic;
}
