const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  // Android 13 and later grant this one at installation.
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  {
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
    // react-native-notify-kit declares it for every version.
    'tools:node': 'replace',
  },
];

/** Without these permissions, Android may deliver an alarm late by 75% of its delay. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (androidManifest) => {
    const { manifest } = androidManifest.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      ({ $ }) => !PERMISSIONS.some((added) => added['android:name'] === $['android:name']),
    );
    manifest['uses-permission'] = [...otherPermissions, ...PERMISSIONS.map(($) => ({ $ }))];
    return androidManifest;
  });
};
