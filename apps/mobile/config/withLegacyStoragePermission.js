const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Limits WRITE_EXTERNAL_STORAGE to Android 9 and older, where expo-image-picker's camera needs it. */
module.exports = function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, manifestConfig => {
    const { manifest } = manifestConfig.modResults;
    const otherPermissions = manifest['uses-permission'].filter(
      permission => permission.$['android:name'] !== PERMISSION_NAME
    );
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return manifestConfig;
  });
};
