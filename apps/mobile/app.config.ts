import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import privacyManifests from './privacy-manifest';

import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#1563C7';

/** Both stores want a higher one with every upload. */
const BUILD_NUMBER = 1;

const LOCALE_FOLDER = path.join(__dirname, '../../packages/i18n/src/locales');
const LANGUAGES = readdirSync(LOCALE_FOLDER)
  .filter((file) => file.endsWith('.json'))
  .map((file) => path.basename(file, '.json'));

type Translate = (key: string) => string;

function textsIn(language: string): Translate {
  const texts = JSON.parse(readFileSync(path.join(LOCALE_FOLDER, `${language}.json`), 'utf8'));
  return (key) => key.split('.').reduce((group, name) => group[name], texts);
}

/** What an iPhone says when it asks for a permission. */
function permissionReasons(t: Translate): Record<string, string> {
  return {
    NSBluetoothAlwaysUsageDescription: t('permissions.bluetooth'),
    NSCameraUsageDescription: t('permissions.camera'),
    NSContactsUsageDescription: t('permissions.contacts'),
    NSFaceIDUsageDescription: t('permissions.face'),
    NSLocalNetworkUsageDescription: t('permissions.localNetwork'),
    // The share sheet's "Save Image" needs this.
    NSPhotoLibraryAddUsageDescription: t('permissions.savePhoto'),
    NSPhotoLibraryUsageDescription: t('permissions.choosePhoto'),
  };
}

function systemTexts(t: Translate): Record<'android' | 'ios', Record<string, string>> {
  return {
    android: { app_name: t('common.appName') },
    ios: { CFBundleDisplayName: t('common.appName'), ...permissionReasons(t) },
  };
}

const config: ExpoConfig = {
  name: 'Pakki Bahi',
  slug: 'pakki-bahi',
  version: '1.0.0',
  scheme: 'pakkibahi',
  platforms: ['android', 'ios'],
  // On its side, a phone has no room for a form between the header and the keyboard.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, systemTexts(textsIn(code))])),
  ios: {
    bundleIdentifier: 'app.pakkibahi',
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    // The only encryption is the system's own: HTTPS and the keychain.
    config: { usesNonExemptEncryption: false },
    privacyManifests,
    infoPlist: {
      ...permissionReasons(textsIn('en')),
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['whatsapp'],
    },
  },
  android: {
    package: 'app.pakkibahi',
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    // The server is the backup. The rules of expo-secure-store keep the books out of transfers too.
    allowBackup: false,
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Listed first so that it runs last, after the libraries have added theirs.
    './plugins/least-permissions',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-contacts',
    'expo-local-authentication',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    ['react-native-ble-plx', { neverForLocation: true }],
    'expo-background-task',
    // No language of ours runs right to left, so a phone set to Urdu must not mirror the screens.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    'expo-secure-store',
    './plugins/shop-hardware',
    './plugins/whatsapp-query',
  ],
};

export default config;
