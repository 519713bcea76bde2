import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '@/start';

import type { Services } from '@/services/types';

/** The dev server runs beside the bundler, unless another address is given. */
function serverBeside(bundlerHost: string): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${bundlerHost}:4000`;
}

// Each set of services is loaded only where it can run: native modules throw in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
function devServices(): Services {
  if (Platform.OS === 'web') {
    const browser: typeof import('./stand-ins') = require('./stand-ins');
    return browser.createStandIns(serverBeside(window.location.hostname));
  }
  const phone: typeof import('@/services/phone') = require('@/services/phone');
  return phone.createPhoneServices(
    serverBeside(Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'),
  );
}

startApp(devServices());
