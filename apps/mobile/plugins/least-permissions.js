const {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const LOCATION = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];

/** Only up to Android 11 does looking for Bluetooth printers need location. */
function withLocationOnOldAndroidOnly(config) {
  return withAndroidManifest(config, (android) => {
    for (const name of LOCATION) {
      android.modResults.manifest['uses-permission'].push({
        $: { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
      });
    }
    return android;
  });
}

/** Our notifications are local, so the app needs no push entitlement. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });
}

/** The background check is a processing task, so the older fetch mode goes unused. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (ios) => {
    ios.modResults.UIBackgroundModes = ['processing'];
    return ios;
  });
}

module.exports = function withLeastPermissions(config) {
  return withoutBackgroundFetch(withoutPush(withLocationOnOldAndroidOnly(config)));
};
