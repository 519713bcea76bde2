const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Our permissions imply these, and the Play Store would hide the app from a phone without one. */
const OPTIONAL_HARDWARE = ['bluetooth', 'camera', 'camera.autofocus', 'location', 'wifi'];

module.exports = function withShopHardware(config) {
  return withAndroidManifest(config, (android) => {
    android.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));

    // A keyboard-type scanner that connects or sleeps would otherwise restart the screen.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults).$;
    const changes = new Set([...activity['android:configChanges'].split('|'), 'navigation']);
    activity['android:configChanges'] = [...changes].join('|');
    return android;
  });
};
