import { nativeApplicationVersion } from 'expo-application';
import { manufacturer, modelName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

export function getAppInfo() {
  return {
    platform: Platform.OS,
    osVersion,
    // Android's battery restrictions differ by manufacturer, which `modelName` does not include.
    model: [manufacturer, modelName].filter(Boolean).join(' ') || null,
    appVersion: nativeApplicationVersion,
  };
}
