import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getAppInfo } from './appInfo';
import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { Camera } from './Camera';
import { cameraPermission } from './cameraPermission';
import { imagePicker } from './imagePicker';
import { getPreferredLanguages, getRegionCode, getTimeZone } from './localization';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { Pager } from './Pager';
import { photoFiles } from './photoFiles';
import { createPushChannel } from './pushChannel';
import { RemoteImage } from './RemoteImage';
import { secureStorage } from './secureStorage';
import { createSplashScreen } from './splashScreen';
import { systemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

/** Creates the app's interface to the phone. Call it once, at module scope. */
export function createDevice(apiUrl) {
  return {
    apiUrl,
    appInfo: getAppInfo(),
    createUuid: randomUUID,
    getPreferredLanguages,
    getRegionCode,
    clock: { getNowMs: Date.now, getMonotonicMs: () => performance.now(), getTimeZone },
    keyValueStorage: AsyncStorage,
    secureStorage,
    network: createNetwork(apiUrl),
    appState,
    notifications: createNotifications(),
    photoFiles,
    imagePicker,
    cameraPermission,
    createPushChannel,
    backgroundTask,
    systemSettings,
    splashScreen: createSplashScreen(),
    components: { Pager, Camera, TimePicker, RemoteImage },
  };
}
