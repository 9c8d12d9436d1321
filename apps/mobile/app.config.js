const permissionTexts = require('./config/permissionTexts.json');
const { privacyManifest } = require('./config/privacyManifest');
const { version } = require('./package.json');

const APPLICATION_ID = 'org.nosenote.app';
const BUILD_NUMBER = 1;

module.exports = {
  name: 'Nosenote',
  slug: 'nosenote',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Arabic is left out, because an Arabic localization would make UIKit mirror the native views.
  locales: permissionTexts,

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ...permissionTexts.en.ios,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: privacyManifest,
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would copy the scheduled prompts and the response queue to a second phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#F7AD53',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },

  plugins: [
    './config/withLegacyStoragePermission',
    'expo-background-task',
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // Any value of `forcesRTL`, even false, enables native mirroring again on an Arabic iPhone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9A4A00' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#FEDFCE',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#2D1B0E' },
      },
    ],
  ],
};
