import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#1563C7';
const CAMERA_REASON = 'Pakki Bahi uses the camera to scan barcodes.';
const LANGUAGES = ['en', 'as', 'bn', 'gu', 'hi', 'kn', 'ml', 'mr', 'or', 'pa', 'ta', 'te'];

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
  ios: {
    bundleIdentifier: 'app.pakkibahi',
    supportsTablet: true,
    infoPlist: {
      LSApplicationQueriesSchemes: ['whatsapp'],
      NSLocalNetworkUsageDescription: 'Pakki Bahi prints receipts on printers in your network.',
      // The share sheet's "Save Image" needs this.
      NSPhotoLibraryAddUsageDescription: 'Pakki Bahi saves the picture of a bill when you ask.',
    },
  },
  android: {
    package: 'app.pakkibahi',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    // A copy restored by Android would share this phone's device id. The server is the backup.
    allowBackup: false,
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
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
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Pakki Bahi puts the logo and signature you choose on your bills.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-contacts',
      { contactsPermission: 'Pakki Bahi fills in the name and number of the contact you choose.' },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Pakki Bahi unlocks your books with Face ID.' },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: BRAND_BLUE }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Pakki Bahi uses Bluetooth to print receipts.',
      },
    ],
    'expo-background-task',
    // No language of ours runs right to left, so a phone set to Urdu must not mirror the screens.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    'expo-secure-store',
    './plugins/shop-hardware',
    './plugins/whatsapp-query',
  ],
};

export default config;
