import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { LANGUAGES } from '@nosenote/domain';
import { Platform } from 'react-native';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  )
);
const nativeFiles = config._internal.modResults[Platform.OS];

if (Platform.OS === 'android') {
  const { manifest } = nativeFiles.manifest;
  const permissions = manifest['uses-permission'].map(element => element.$);
  const findPermission = name => permissions.find(item => item['android:name'].endsWith(name));
  const applicationAttributes = manifest.application[0].$;

  test('requests exact alarms, but no location, microphone or advertising permission', () => {
    const requestedNames = permissions
      .filter(permission => permission['tools:node'] !== 'remove')
      .map(permission => permission['android:name']);

    expect(requestedNames.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'AD_ID'])('removes %s if a library declares it', name => {
    expect(findPermission(name)['tools:node']).toBe('remove');
  });

  test('limits the storage permission to Android 9', () => {
    expect(findPermission('WRITE_EXTERNAL_STORAGE')['android:maxSdkVersion']).toBe('28');
  });

  test('disables backup', () => {
    expect(applicationAttributes['android:allowBackup']).toBe('false');
  });

  test('does not allow cleartext traffic', () => {
    expect(applicationAttributes['android:usesCleartextTraffic']).toBeUndefined();
  });
} else {
  const { entitlements, infoPlist } = nativeFiles;

  test('has the time-sensitive notification entitlement', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('has no location, microphone or tracking usage description', () => {
    const descriptionKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(descriptionKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('does not allow arbitrary HTTP loads', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('keeps the native layout left-to-right', () => {
    const rtlEntries = Object.entries(infoPlist).filter(([key]) => key.endsWith('RTL'));

    expect(rtlEntries).toEqual([['ExpoLocalization_supportsRTL', false]]);
  });

  test('declares no tracking in the privacy manifest', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  test('has permission texts in every language but Arabic', () => {
    const languages = Object.keys(config.locales).map(locale => locale.split('-')[0]);

    expect(languages.sort()).toEqual(LANGUAGES.filter(language => language !== 'ar'));
  });
}
